// Writes page 1 of every file under an input directory as <file name>.png, for review or scoring.
import { mkdir, readdir } from "node:fs/promises";
import path from "node:path";
import { RenderError } from "@cropmark/render/render-error";
import { createRenderer } from "@cropmark/render/renderer";
import sharp from "sharp";

const [inputDirectory, outputDirectory] = process.argv.slice(2);
if (!inputDirectory || !outputDirectory) {
  console.error("Usage: render-previews INPUT_DIRECTORY OUTPUT_DIRECTORY");
  process.exit(2);
}

const renderer = createRenderer();

/** Gives a one-line summary of the result. */
async function writePreview(filePath: string, outputPath: string): Promise<string> {
  try {
    const input = { filePath, pageNumber: 1 };
    const { preview, pageCount, info } = await renderer.renderPreview(input);
    await sharp(preview).png({ compressionLevel: 1 }).toFile(outputPath);
    const size = `${info.width.toFixed(2)}x${info.height.toFixed(2)}`;
    return `pages=${pageCount} size=${size} pressView=${info.pressView}`;
  } catch (error) {
    if (!(error instanceof RenderError)) throw error;
    return `failed=${error.code} ${error.message}`;
  }
}

await mkdir(outputDirectory, { recursive: true });
const entries = await readdir(inputDirectory, { recursive: true, withFileTypes: true });
for (const { name, parentPath } of entries.filter((entry) => entry.isFile())) {
  const outputPath = path.join(outputDirectory, `${name}.png`);
  console.log(`${name}: ${await writePreview(path.resolve(parentPath, name), outputPath)}`);
}
await renderer.close();
