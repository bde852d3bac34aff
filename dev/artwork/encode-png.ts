import { readFile } from "node:fs/promises";
import { createRequire } from "node:module";
import { initWasm, Resvg } from "@resvg/resvg-wasm";
import { once } from "es-toolkit";
import escapeHtml from "escape-html";
import { FONT_WEIGHTS, getFontPath, type Drawing, type Shape } from "./drawing.ts";

const loadResvg = once(() =>
  initWasm(readFile(createRequire(import.meta.url).resolve("@resvg/resvg-wasm/index_bg.wasm"))),
);

function renderShape(shape: Shape): string {
  if ("text" in shape) {
    const { at, size, color, weight, anchor, letterSpacing, text } = shape;
    return `<text x="${at[0]}" y="${at[1]}" fill="${color}" font-size="${size}" font-weight="${weight}"
      text-anchor="${anchor}" letter-spacing="${letterSpacing}">${escapeHtml(text)}</text>`;
  }
  const { path, paint } = shape;
  return typeof paint === "string"
    ? `<path d="${path}" fill="${paint}"/>`
    : `<path d="${path}" fill="none" stroke="${paint.stroke}" stroke-width="${paint.width}"/>`;
}

export async function encodePng(
  { width, height, background, shapes }: Drawing,
  { pixelsPerPoint = 3 }: { pixelsPerPoint?: number } = {},
): Promise<Buffer> {
  await loadResvg();
  const fontBuffers = await Promise.all(
    FONT_WEIGHTS.map((weight) => readFile(getFontPath(weight))),
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"
    font-family="Noto Sans" stroke-linecap="round" stroke-linejoin="round">
    ${shapes.map(renderShape).join("")}</svg>`;
  const fitTo = { mode: "zoom", value: pixelsPerPoint } as const;
  return Buffer.from(new Resvg(svg, { background, fitTo, font: { fontBuffers } }).render().asPng());
}
