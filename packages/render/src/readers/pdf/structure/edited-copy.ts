import { readFile } from "node:fs/promises";
import { PDF } from "@libpdf/core";
import { writeScratchFile } from "../../../pool/scratch-file.ts";
import type { PageAddress } from "../../reader.ts";
import { collectPageContent, type PageContent } from "./pdf-objects.ts";

/** Rewrites a construct that a renderer gets wrong as an equivalent one. */
export type PageEdit = (content: PageContent) => void;

/** Gives the path of a scratch copy of the PDF, which the caller removes. */
export async function writeEditedCopy(address: PageAddress, edits: PageEdit[]): Promise<string> {
  const document = await PDF.load(await readFile(address.filePath));
  const content = collectPageContent(document, address.pageNumber);
  for (const edit of edits) edit(content);
  return writeScratchFile(await document.save({ incremental: true }));
}
