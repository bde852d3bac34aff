// PDFium draws whatever it can of CCITT fax data, and never reports an error.
import sharp from "sharp";
import { fitSize } from "../../page-geometry.ts";
import { drawAlone, type EncodedImage } from "./trial-page.ts";

const DEFAULT_COLUMN_COUNT = 1728;

const TIFF_HEADER = Buffer.from("49492a0008000000", "hex");
const TIFF_ENTRY_BYTES = 12;
const TIFF_LONG_TYPE = 4;
const TIFF_STRIP_OFFSET = 128;

/** In each fax code, these bits decode to rows that are not blank. */
const PADDING = Buffer.alloc(4096, "2f78a5", "hex");
const COMPARISON_SIDE = 512;

function createGroup4Tiff({ data, height, filter }: EncodedImage): Buffer {
  const entries = Object.values({
    imageWidth: [256, filter.parameters.getNumber("Columns")?.value ?? DEFAULT_COLUMN_COUNT],
    imageLength: [257, height],
    compression: [259, 4],
    photometricInterpretation: [262, 0],
    stripOffsets: [273, TIFF_STRIP_OFFSET],
    stripByteCounts: [279, data.length],
  });
  const directory = Buffer.alloc(TIFF_STRIP_OFFSET - TIFF_HEADER.length);
  const entriesStart = directory.writeUInt16LE(entries.length);
  for (const [index, [tag = 0, value = 0]] of entries.entries()) {
    const position = entriesStart + index * TIFF_ENTRY_BYTES;
    directory.writeUInt16LE(tag, position);
    directory.writeUInt16LE(TIFF_LONG_TYPE, position + 2);
    directory.writeUInt32LE(1, position + 4);
    directory.writeUInt32LE(value, position + 8);
  }
  return Buffer.concat([TIFF_HEADER, directory, data]);
}

/** libtiff reports each invalid code and short row. */
async function checkGroup4(image: EncodedImage): Promise<void> {
  await sharp(createGroup4Tiff(image), {
    failOn: "warning",
    limitInputPixels: false,
    unlimited: true,
  })
    .extract({ left: 0, top: 0, width: 1, height: image.height })
    .raw()
    .toBuffer();
}

/** The decoder stops at the last row, so padding can change only an image that is cut off. */
async function checkLength(image: EncodedImage): Promise<void> {
  const paddedImage = { ...image, data: Buffer.concat([image.data, PADDING]) };
  const size = fitSize(image, COMPARISON_SIDE);
  if (Buffer.compare(await drawAlone(image, size), await drawAlone(paddedImage, size)) !== 0) {
    throw new Error("The fax data ends before its last row");
  }
}

export function checkFax(image: EncodedImage): Promise<void> {
  const { parameters } = image.filter;
  const isGroup4 = (parameters.getNumber("K")?.value ?? 0) < 0;
  const hasTiffForm = isGroup4 && !parameters.getBool("EncodedByteAlign")?.value;
  return hasTiffForm ? checkGroup4(image) : checkLength(image);
}
