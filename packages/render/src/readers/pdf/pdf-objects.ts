import { PdfArray, PdfDict, type PDF, type PdfObject, type PdfRef } from "@libpdf/core";
import { RenderError } from "../../render-error.ts";

export type Resolver = (reference: PdfRef) => PdfObject | null;

export interface PageContent {
  page: PdfDict;
  /** The page with every form, image and pattern that it can reach. */
  objects: PdfDict[];
  graphicsStates: PdfDict[];
  resolve: Resolver;
}

export function listDictionaries(container: PdfObject | undefined, resolve: Resolver): PdfDict[] {
  let values: (PdfObject | undefined)[] = [];
  if (container instanceof PdfDict) {
    values = Array.from(container.keys(), (key) => container.get(key, resolve));
  } else if (container instanceof PdfArray) {
    values = Array.from(container, (_, index) => container.at(index, resolve));
  }
  return values.filter((value) => value instanceof PdfDict);
}

export function collectPageContent(document: PDF, pageNumber: number): PageContent {
  const page = document.getPage(pageNumber - 1)?.dict;
  if (!page) throw new RenderError("damaged", `The page tree has no page ${pageNumber}`);
  const resolve: Resolver = (reference) => document.getObject(reference);
  const objects = new Set([page]);
  const states = new Set<PdfDict>();
  const visitedResources = new Set<PdfDict>();
  // A Set's iterator also visits the entries that are added during the loop.
  for (const object of objects) {
    const resources = object.getDict("Resources", resolve);
    const parent = object.getDict("Parent", resolve);
    if (!resources && parent) objects.add(parent);
    if (!resources || visitedResources.has(resources)) continue;
    visitedResources.add(resources);
    const listResources = (kind: string): PdfDict[] =>
      listDictionaries(resources.get(kind, resolve), resolve);
    for (const state of listResources("ExtGState")) states.add(state);
    for (const child of ["XObject", "Pattern"].flatMap(listResources)) objects.add(child);
  }
  return { page, objects: [...objects], graphicsStates: [...states], resolve };
}
