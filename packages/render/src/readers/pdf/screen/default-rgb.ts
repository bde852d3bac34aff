// PDFium applies DefaultRGB to images only, so fills, strokes and shadings must name the space.
import { PdfArray, PdfDict, PdfStream, type PdfObject } from "@libpdf/core";
import {
  createOperationPattern,
  listPageStreams,
  NAME_PATTERN,
  readOperators,
  writePageOperators,
} from "../structure/content-operators.ts";
import { readName, type PageContent, type Resolver } from "../structure/pdf-objects.ts";

const SRGB_DESCRIPTION = "sRGB IEC61966-2.1";

const RGB_OPERATION_PATTERN = createOperationPattern([
  String.raw`/DeviceRGB\s+(cs|CS)\b`,
  String.raw`((?:[-+.\d]+\s+){3})(rg|RG)\b`,
  String.raw`[-+.\d]+`,
  NAME_PATTERN,
]);

function getDefaultRgb(object: PdfDict, resolve: Resolver): PdfObject | undefined {
  const spaces = object.getDict("Resources", resolve)?.getDict("ColorSpace", resolve);
  return spaces?.get("DefaultRGB", resolve);
}

function differsFromSrgb(space: PdfObject | undefined, resolve: Resolver): boolean {
  if (!(space instanceof PdfArray)) return false;
  const profile = space.at(1, resolve);
  if (!(profile instanceof PdfStream)) return true;
  return !Buffer.from(profile.getDecodedData()).includes(SRGB_DESCRIPTION);
}

export function hasCustomDefaultRgb({ objects, resolve }: PageContent): boolean {
  return objects.some((object) => differsFromSrgb(getDefaultRgb(object, resolve), resolve));
}

function replaceDeviceRgb(operators: string): string {
  return operators.replaceAll(RGB_OPERATION_PATTERN, (text, ...groups: (string | undefined)[]) => {
    const [spaceOperator, components, colorOperator] = groups;
    if (spaceOperator) return `/DefaultRGB ${spaceOperator}`;
    if (colorOperator === "rg") return `/DefaultRGB cs ${components}scn`;
    if (colorOperator === "RG") return `/DefaultRGB CS ${components}SCN`;
    return text;
  });
}

/** A form or pattern without a DefaultRGB of its own takes the page's, as its images do. */
export function applyDefaultRgb(content: PageContent): void {
  const { page, objects, resolve } = content;
  const pageSpace = page.getResources().getDict("ColorSpace", resolve)?.get("DefaultRGB");
  if (pageSpace) {
    writePageOperators(content, replaceDeviceRgb(readOperators(listPageStreams(content), resolve)));
  }
  for (const object of objects) {
    const space = getDefaultRgb(object, resolve) ?? pageSpace;
    if (!space) continue;
    if (object.has("ShadingType") && readName(object.get("ColorSpace", resolve)) === "DeviceRGB") {
      object.set("ColorSpace", space);
    }
    if (!(object instanceof PdfStream) || !object.has("BBox")) continue;
    const resources = new PdfDict(object.getDict("Resources", resolve) ?? page.getResources());
    const spaces = new PdfDict(resources.getDict("ColorSpace", resolve));
    spaces.set("DefaultRGB", space);
    resources.set("ColorSpace", spaces);
    object.set("Resources", resources);
    object.setData(Buffer.from(replaceDeviceRgb(readOperators([object], resolve)), "latin1"));
  }
}
