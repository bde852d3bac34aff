import { readFileSync } from "node:fs";
import { initWasm, Resvg } from "@resvg/resvg-wasm";
import type { Element } from "@xmldom/xmldom";
import { findElements, parseSvg, readInlineStyle } from "./svg-document.ts";
import { listFontPaths } from "./svg-fonts.ts";
import { CSS_PIXELS_PER_INCH } from "./svg-size.ts";

await initWasm(readFileSync(new URL(import.meta.resolve("@resvg/resvg-wasm/index_bg.wasm"))));

/** resvg drops `mask-type`, which would turn Figma's alpha masks into luminance masks. */
function restoreAlphaMasks(root: Element, simplifiedRoot: Element): void {
  const alphaMasks = findElements(root, "mask").filter(
    (mask) => (readInlineStyle(mask, "mask-type") ?? mask.getAttribute("mask-type")) === "alpha",
  );
  const alphaMaskIds = new Set(alphaMasks.map((mask) => mask.getAttribute("id")));
  for (const mask of findElements(simplifiedRoot, "mask")) {
    if (alphaMaskIds.has(mask.getAttribute("id"))) mask.setAttribute("style", "mask-type:alpha");
  }
}

/** An equivalent SVG with text as outlines, and with CSS and `use` resolved into attributes. */
export function simplifySvg(root: Element): Element {
  const fontPaths = findElements(root, "text").length > 0 ? listFontPaths() : [];
  const fontBuffers = fontPaths.map((fontPath) => readFileSync(fontPath));
  const resvg = new Resvg(root.toString(), {
    dpi: CSS_PIXELS_PER_INCH,
    font: { fontBuffers, defaultFontFamily: "Arimo" },
  });
  const simplifiedRoot = parseSvg(resvg.toString());
  resvg.free();
  restoreAlphaMasks(root, simplifiedRoot);
  return simplifiedRoot;
}
