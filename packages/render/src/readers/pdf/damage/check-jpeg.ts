import sharp from "sharp";

const START_MARKER = Buffer.from("ffd8ff", "hex");
const END_MARKER = Buffer.from("ffd9", "hex");

/** libjpeg reads this far past the last coefficient of a baseline image. */
const READ_AHEAD_PADDING = Buffer.alloc(8);

const END_OF_DATA_MESSAGE = "premature end of JPEG image";

/** libjpeg's messages for quirks of complete images. */
const HARMLESS_MESSAGE_PATTERN =
  /extraneous bytes|DNL not supported|JFIF revision|Adobe color transform|Invalid SOS parameters/;

/** Decodes at an eighth of the size, which reads every coefficient but skips most other work. */
async function decodeJpeg(jpeg: Buffer): Promise<void> {
  await sharp(jpeg, { failOn: "warning", limitInputPixels: false, ignoreIcc: true })
    .resize(1, 1, { fit: "fill", kernel: "linear" })
    .raw()
    .toBuffer()
    .catch((error: Error) => {
      const messages = error.message.split("\n");
      if (!messages.every((message) => HARMLESS_MESSAGE_PATTERN.test(message))) throw error;
    });
}

export async function checkJpeg(data: Buffer): Promise<void> {
  const start = data.indexOf(START_MARKER);
  if (start < 0) throw new Error("The JPEG has no start marker");
  const jpeg = data.subarray(start);
  await decodeJpeg(jpeg).catch(async (error: Error) => {
    if (!error.message.includes(END_OF_DATA_MESSAGE)) throw error;
    // Some writers leave out the end marker of a complete image.
    const { isProgressive } = await sharp(jpeg, { limitInputPixels: false }).metadata();
    await decodeJpeg(Buffer.concat([jpeg, isProgressive ? END_MARKER : READ_AHEAD_PADDING]));
  });
}
