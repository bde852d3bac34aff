import { fromFile, type GeoTIFF, type GeoTIFFImage } from "geotiff";
import { checkPageCount } from "../../limits.ts";
import { RenderError } from "../../render-error.ts";
import type { DocumentReader } from "../reader.ts";
import { createRasterPage } from "./raster-page.ts";
import { openSharpImage, openSharpSource } from "./sharp-source.ts";
import { isMisreadBySharp, openDecodedTiffSource } from "./tiff-decoded-source.ts";

/** The NewSubfileType bits of a reduced-resolution copy and of a transparency mask. */
const AUXILIARY_IMAGE_FLAGS = 0b101;

async function isAuxiliaryImage(image: GeoTIFFImage): Promise<boolean> {
  const subfileType = await image.fileDirectory.loadValue("NewSubfileType");
  return (Number(subfileType) & AUXILIARY_IMAGE_FLAGS) !== 0;
}

async function listPageIndexes(tiff: GeoTIFF): Promise<number[]> {
  const pageIndexes = [0];
  const visitedOffsets = new Set<number>();
  let image = await tiff.getImage(0);
  for (let index = 1; image.fileDirectory.nextIFDByteOffset !== 0; index++) {
    const offset = image.fileDirectory.nextIFDByteOffset;
    if (visitedOffsets.has(offset)) {
      throw new RenderError("damaged", `The TIFF's directories form a cycle at byte ${offset}`);
    }
    visitedOffsets.add(offset);
    image = await tiff.getImage(index);
    if (!(await isAuxiliaryImage(image))) pageIndexes.push(index);
    checkPageCount(pageIndexes.length);
  }
  return pageIndexes;
}

export async function openTiff(filePath: string): Promise<DocumentReader> {
  const tiff = await fromFile(filePath);
  const pageIndexes = await listPageIndexes(tiff).catch(async (error: unknown) => {
    await tiff.close();
    throw error;
  });
  return {
    pageCount: pageIndexes.length,
    openPage: async (pageNumber) => {
      const pageIndex = pageIndexes[pageNumber - 1];
      const image = await tiff.getImage(pageIndex);
      const source = (await isMisreadBySharp(image))
        ? await openDecodedTiffSource(image, openSharpImage(filePath, pageIndex))
        : await openSharpSource(filePath, pageIndex);
      return createRasterPage(source);
    },
    close: () => void tiff.close(),
  };
}
