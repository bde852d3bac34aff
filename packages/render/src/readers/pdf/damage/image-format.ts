import { PdfArray, PdfNull, PdfRef, PdfStream, type PdfObject } from "@libpdf/core";
import type { Size } from "../../reader.ts";
import { listValues, readName, type Resolver } from "../structure/pdf-objects.ts";

export interface ImageFormat extends Size {
  componentCount: number;
  /** The length of its samples once they are decoded. */
  byteCount: number;
}

/** The short names are those of inline images. */
const COMPONENT_COUNTS: Record<string, number> = {
  DeviceGray: 1,
  G: 1,
  CalGray: 1,
  Indexed: 1,
  I: 1,
  Separation: 1,
  DeviceRGB: 3,
  RGB: 3,
  CalRGB: 3,
  Lab: 3,
  DeviceCMYK: 4,
  CMYK: 4,
};

function hasMissingObject(value: PdfObject | undefined, resolve: Resolver): boolean {
  // A Set's iterator also visits the entries that are added during the loop.
  const values = new Set([value]);
  for (const item of values) {
    const object = item instanceof PdfRef ? resolve(item) : item;
    if (object === null) return true;
    if (object instanceof PdfArray) for (const child of object) values.add(child);
  }
  return false;
}

function getComponentCount(space: PdfObject, resolve: Resolver): number {
  const [family, operand] = space instanceof PdfArray ? listValues(space, resolve) : [space];
  const count = COMPONENT_COUNTS[readName(family)];
  if (count) return count;
  // These two are ICCBased and DeviceN.
  if (operand instanceof PdfStream) return operand.getNumber("N", resolve)?.value ?? 1;
  if (operand instanceof PdfArray) return operand.length;
  throw new Error(`The colour space "${readName(family)}" is unknown`);
}

/** Throws if the image's dictionary lacks something that drawing it needs. */
export function readImageFormat(image: PdfStream, resolve: Resolver): ImageFormat {
  for (const key of ["ColorSpace", "SMask", "Mask", "Filter", "DecodeParms"]) {
    if (hasMissingObject(image.get(key), resolve)) throw new Error(`${key} is not in the file`);
  }
  if (image.get("Filter", resolve) instanceof PdfNull) throw new Error("Filter is null");
  const [width = 0, height = 0, bitsPerComponent = 1] = ["Width", "Height", "BitsPerComponent"].map(
    (key) => image.getNumber(key, resolve)?.value,
  );
  if (!(width >= 1 && height >= 1)) throw new Error(`The image measures ${width}x${height}`);
  const space = image.get("ColorSpace", resolve);
  const isStencil = !space || image.getBool("ImageMask", resolve)?.value;
  const componentCount = isStencil ? 1 : getComponentCount(space, resolve);
  const rowBytes = Math.ceil((width * componentCount * (isStencil ? 1 : bitsPerComponent)) / 8);
  return { width, height, componentCount, byteCount: rowBytes * height };
}
