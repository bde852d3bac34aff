import { readFile } from "node:fs/promises";
import { PDF } from "@libpdf/core";
import type { PageAddress } from "../../reader.ts";
import { collectPageContent, type PageContent } from "./pdf-objects.ts";

/** Rewrites a construct that a renderer gets wrong as an equivalent one. */
export type PageEdit = (content: PageContent) => void;

export async function createEditedCopy(
  address: PageAddress,
  edits: PageEdit[],
): Promise<Uint8Array> {
  const document = await PDF.load(await readFile(address.filePath));
  const content = collectPageContent(document, address.pageNumber);
  for (const edit of edits) edit(content);
  return document.save({ incremental: true });
}
