// librsvg ignores an embedded picture's profile, and omits any but a correctly labelled PNG or JPEG.
import type { Element } from "@xmldom/xmldom";
import { encodeImage } from "../../images/encode-image.ts";
import { getWholePageRegion } from "../page-geometry.ts";
import { createRasterPage } from "../raster/raster-page.ts";
import { openSharpImage, openSharpSource } from "../raster/sharp-source.ts";
import { findElements, findHref, isDisplayed } from "./svg-document.ts";

const RASTER_URL_PREFIX_PATTERN = /^\s*data:(?!image\/svg)[^,]*;base64,(?=.)/is;

/** Gives an upright sRGB picture in PNG or JPEG. */
async function convertImage(bytes: Buffer): Promise<Buffer> {
  const { format, icc, space, orientation = 1 } = await openSharpImage(bytes).metadata();
  if (["png", "jpeg"].includes(format) && !icc && space !== "cmyk" && orientation === 1) {
    // This throws for damaged data, which librsvg would leave out without an error.
    await openSharpImage(bytes).resize(1, 1, { fit: "fill" }).raw().toBuffer();
    return bytes;
  }
  const page = createRasterPage(await openSharpSource(bytes));
  return encodeImage(await page.renderRegion(getWholePageRegion(page.info)).finally(page.close));
}

export async function convertEmbeddedImages(root: Element): Promise<void> {
  for (const image of findElements(root, "image").filter(isDisplayed)) {
    const href = findHref(image);
    if (!href || !RASTER_URL_PREFIX_PATTERN.test(href.value)) continue;
    const bytes = await convertImage(
      Buffer.from(href.value.replace(RASTER_URL_PREFIX_PATTERN, ""), "base64"),
    );
    const { format } = await openSharpImage(bytes).metadata();
    image.setAttribute(href.name, `data:image/${format};base64,${bytes.toString("base64")}`);
  }
}
