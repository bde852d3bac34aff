import { readFileSync, statSync } from "node:fs";
import { getFontPath, type FontFamily } from "../../fonts.ts";
import { allocateStruct, pdfium, runtime } from "./pdfium.ts";

// Constants of fpdf_sysfontinfo.h.
const SYMBOL_CHARSET = 2;
const FIXED_PITCH_FLAG = 0x01;
const ROMAN_FAMILY_FLAG = 0x10;
const FAMILIES_BY_CHARSET: Record<number, FontFamily> = {
  128: "Noto Sans SC",
  129: "Noto Sans KR",
  134: "Noto Sans SC",
  136: "Noto Sans SC",
  177: "Noto Sans Hebrew",
  178: "Noto Sans Arabic",
};

const MIN_BOLD_WEIGHT = 600;

/** A font's handle is its index here plus one, because 0 means no font. */
const fontPaths: string[] = [];

function selectTextFamily(faceName: string, pitchFamily: number): FontFamily {
  if (pitchFamily & FIXED_PITCH_FLAG || faceName.startsWith("Courier")) return "Cousine";
  return pitchFamily & ROMAN_FAMILY_FLAG || faceName.startsWith("Times") ? "Tinos" : "Arimo";
}

/** FPDF_SYSFONTINFO.MapFont */
function mapFont(...parameters: number[]): number {
  const [, weight = 0, italic = 0, charset = 0, pitchFamily = 0, facePointer = 0] = parameters;
  // PDFium has its own Symbol and ZapfDingbats.
  if (charset === SYMBOL_CHARSET) return 0;
  const isBold = weight >= MIN_BOLD_WEIGHT;
  const scriptFamily = FAMILIES_BY_CHARSET[charset];
  // The name can be in any encoding, and only its ASCII start matters.
  const faceName = String.fromCharCode(...runtime.HEAPU8.subarray(facePointer, facePointer + 8));
  const textFamily = selectTextFamily(faceName, pitchFamily);
  const fontPath = scriptFamily
    ? getFontPath(scriptFamily, { isBold })
    : getFontPath(textFamily, { isBold, isItalic: italic !== 0 });
  if (!fontPaths.includes(fontPath)) fontPaths.push(fontPath);
  return fontPaths.indexOf(fontPath) + 1;
}

/** FPDF_SYSFONTINFO.GetFontData. Table 0 is the whole file, and a null buffer asks for its size. */
function getFontData(...parameters: number[]): number {
  const [, fontHandle = 0, table = 0, bufferPointer = 0] = parameters;
  const fontPath = fontPaths[fontHandle - 1];
  if (fontPath === undefined || table !== 0) return 0;
  if (bufferPointer !== 0) runtime.HEAPU8.set(readFileSync(fontPath), bufferPointer);
  return statSync(fontPath).size;
}

/** FPDF_SYSFONTINFO.GetFaceName. PDFium caches faces under this name across documents. */
function getFaceName(...parameters: number[]): number {
  const [, fontHandle = 0, bufferPointer = 0, bufferSize = 0] = parameters;
  const faceName = `Substitute${fontHandle}`;
  runtime.stringToUTF8(faceName, bufferPointer, bufferSize);
  return faceName.length + 1;
}

/** Without these fonts PDFium silently omits non-embedded text outside the Latin alphabet. */
export function registerSubstituteFonts(): void {
  const fontInfo = {
    version: 1,
    Release: 0,
    EnumFonts: 0,
    MapFont: runtime.addFunction(mapFont, "iiiiiiii"),
    GetFont: 0,
    GetFontData: runtime.addFunction(getFontData, "iiiiii"),
    GetFaceName: runtime.addFunction(getFaceName, "iiiii"),
    GetFontCharset: 0,
    DeleteFont: 0,
  };
  pdfium.FPDF_SetSystemFontInfo(allocateStruct(Object.values(fontInfo)));
}
