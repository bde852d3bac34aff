import { randomBytes } from "node:crypto";
import fc from "fast-check";
import sharp from "sharp";
import { expect, test } from "vitest";
import { createPdf, createPng } from "../../../test/support/artwork.ts";
import { addPngChunk } from "../../../test/support/render/raster-files.ts";
import { DETECTION_BYTE_COUNT, detectMimeType } from "./file-format.ts";

const SVG = '<svg xmlns="http://www.w3.org/2000/svg"/>';
const noise = sharp(randomBytes(300_000), { raw: { width: 500, height: 200, channels: 3 } });
const longMetadata = { type: "tEXt", data: Array(100_000).fill(65) };

test.each([
  [
    "a TIFF whose directory is at its end",
    await noise.tiff({ compression: "none" }).toBuffer(),
    "image/tiff",
  ],
  ["a PNG with long metadata", addPngChunk(await createPng(), longMetadata), "image/png"],
  [
    "a PDF after blank lines",
    Buffer.concat([Buffer.from("\r\n"), await createPdf()]),
    "application/pdf",
  ],
  [
    "an SVG after a prolog and a comment",
    `<?xml version="1.0"?><!-- <a> -->${SVG}`,
    "image/svg+xml",
  ],
  ["an SVG in UTF-16", Buffer.from(`\uFEFF${SVG}`, "utf16le"), "image/svg+xml"],
  ["a web page that holds an SVG", `<!DOCTYPE html><html>${SVG}</html>`, null],
  ["text that mentions an SVG", `Use ${SVG}`, null],
  ["an EPS", "%!PS-Adobe-3.0 EPSF-3.0\n%%Creator: Adobe Illustrator", null],
  ["nothing", "", null],
])("detects %s", async (_description, content, expectedMimeType) => {
  const head = Buffer.from(content).subarray(0, DETECTION_BYTE_COUNT);

  expect(await detectMimeType(head)).toBe(expectedMimeType);
});

test("gives an answer for any bytes after a known signature", async () => {
  const signature = fc.constantFrom("", "II*\0", "MM\0*", "PK\x03\x04", "\x89PNG\r\n\x1a\n", "ID3");

  await fc.assert(
    fc.asyncProperty(signature, fc.uint8Array({ maxLength: 64 }), async (prefix, bytes) => {
      const head = Buffer.concat([Buffer.from(prefix, "latin1"), bytes]);

      await expect(detectMimeType(head)).resolves.toBeDefined();
    }),
  );
});
