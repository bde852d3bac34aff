import type { Word } from "../../reader.ts";
import { allocateMemory, freeMemory, pdfium, runtime } from "./pdfium.ts";

/** In PDF user space, where y grows upwards. */
interface TextRun {
  text: string;
  left: number;
  right: number;
  bottom: number;
  top: number;
}

/** FPDF_PageToDevice gives integers, so points are mapped onto a fine grid. */
const GRID_SIZE = 1_000_000;

const MAX_CODE_POINT = 0x10ffff;
const SEPARATOR_PATTERN = /[\s\p{Cc}]/u;

/** These scripts use no spaces, so each character counts as a word. */
const IDEOGRAPH_PATTERN = /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}]/u;

function readCharacters(pageHandle: number, scratch: number): TextRun[] {
  const textPage = pdfium.FPDFText_LoadPage(pageHandle);
  const characters = Array.from({ length: pdfium.FPDFText_CountChars(textPage) }, (_, index) => {
    const codePoint = Math.min(pdfium.FPDFText_GetUnicode(textPage, index) >>> 0, MAX_CODE_POINT);
    pdfium.FPDFText_GetCharBox(textPage, index, scratch, scratch + 8, scratch + 16, scratch + 24);
    const [left = 0, right = 0, bottom = 0, top = 0] = runtime.HEAPF64.subarray(scratch / 8);
    return { text: String.fromCodePoint(codePoint), left, right, bottom, top };
  });
  pdfium.FPDFText_ClosePage(textPage);
  return characters;
}

function groupIntoWords(characters: TextRun[]): TextRun[] {
  const words: TextRun[] = [];
  let word: TextRun | undefined;
  for (const character of characters) {
    if (SEPARATOR_PATTERN.test(character.text)) {
      word = undefined;
    } else if (IDEOGRAPH_PATTERN.test(character.text)) {
      words.push(character);
      word = undefined;
    } else if (word) {
      word.text += character.text;
      word.left = Math.min(word.left, character.left);
      word.right = Math.max(word.right, character.right);
      word.bottom = Math.min(word.bottom, character.bottom);
      word.top = Math.max(word.top, character.top);
    } else {
      word = { ...character };
      words.push(word);
    }
  }
  return words;
}

/** The page's words in reading order. */
export function readPageWords(pageHandle: number): Word[] {
  const scratch = allocateMemory(32);

  function toDisplayPoint(userX: number, userY: number): { x: number; y: number } {
    const grid = [0, 0, GRID_SIZE, GRID_SIZE] as const;
    pdfium.FPDF_PageToDevice(pageHandle, ...grid, 0, userX, userY, scratch, scratch + 4);
    const [gridX = 0, gridY = 0] = runtime.HEAP32.subarray(scratch / 4);
    return { x: gridX / GRID_SIZE, y: gridY / GRID_SIZE };
  }

  const words = groupIntoWords(readCharacters(pageHandle, scratch)).map((run) => {
    const from = toDisplayPoint(run.left, run.top);
    const to = toDisplayPoint(run.right, run.bottom);
    const x = Math.max(Math.min(from.x, to.x), 0);
    const y = Math.max(Math.min(from.y, to.y), 0);
    const width = Math.min(Math.max(from.x, to.x), 1) - x;
    const height = Math.min(Math.max(from.y, to.y), 1) - y;
    return { text: run.text, box: { x, y, width, height } };
  });
  freeMemory(scratch);
  // Clamping leaves a negative extent for a word outside the CropBox.
  return words.filter(({ box }) => box.width >= 0 && box.height >= 0);
}
