import { readdir, readFile, writeFile } from "node:fs/promises";
import path from "node:path";
import { promisify } from "node:util";
import { brotliCompress, gzip } from "node:zlib";

const WEB_DIRECTORY = "packages/app/dist";
const COMPRESSIBLE_FILE_PATTERN = /\.(css|html|js|json|svg|ttf|webmanifest)$/;

async function compressFile(filePath: string): Promise<void> {
  const content = await readFile(filePath);
  await writeFile(`${filePath}.br`, await promisify(brotliCompress)(content));
  await writeFile(`${filePath}.gz`, await promisify(gzip)(content, { level: 9 }));
}

const fileNames = await readdir(WEB_DIRECTORY, { recursive: true });
await Promise.all(
  fileNames
    .filter((fileName) => COMPRESSIBLE_FILE_PATTERN.test(fileName))
    .map((fileName) => compressFile(path.join(WEB_DIRECTORY, fileName))),
);
