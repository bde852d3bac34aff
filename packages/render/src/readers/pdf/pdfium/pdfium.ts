/// <reference types="emscripten" />
import { readFile } from "node:fs/promises";
import { init } from "@embedpdf/pdfium";
import { RenderError } from "../../../render-error.ts";

const wasmFile = await readFile(new URL(import.meta.resolve("@embedpdf/pdfium/pdfium.wasm")));

/** PDFium's C API. Handles and pointers are addresses in the memory of `runtime`. */
export const pdfium = await init({ wasmBinary: wasmFile.buffer });

/** Its heap views are replaced when memory grows, so read them anew after every call. */
export const runtime = pdfium.pdfium;

pdfium.PDFiumExt_Init();

export function allocateMemory(byteCount: number): number {
  const pointer = runtime.wasmExports.malloc(byteCount);
  if (!pointer) throw new RenderError("out_of_memory", `malloc(${byteCount}) failed in PDFium`);
  return pointer;
}

export function freeMemory(pointer: number): void {
  runtime.wasmExports.free(pointer);
}

/** Allocates a C struct whose fields are all 32 bits wide. */
export function allocateStruct(fields: number[]): number {
  const pointer = allocateMemory(4 * fields.length);
  runtime.HEAPU32.set(fields, pointer / 4);
  return pointer;
}
