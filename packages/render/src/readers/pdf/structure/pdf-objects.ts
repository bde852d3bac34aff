import {
  PdfArray,
  PdfDict,
  PdfName,
  PdfNumber,
  type PDF,
  type PdfObject,
  type PDFPage,
  type PdfRef,
} from "@libpdf/core";
import { RenderError } from "../../../render-error.ts";

export type Resolver = (reference: PdfRef) => PdfObject | null;

export interface PageContent {
  document: PDF;
  page: PDFPage;
  /** The page with every form, image, pattern and shading that it can reach. */
  objects: PdfDict[];
  graphicsStates: PdfDict[];
  /** Each is an array that starts with its family's name. Base spaces are listed too. */
  colorSpaces: PdfArray[];
  resolve: Resolver;
}

const FAMILIES_WITH_BASE = new Set(["Indexed", "Pattern"]);

export function listValues(container: PdfObject | undefined, resolve: Resolver): PdfObject[] {
  if (container instanceof PdfDict) {
    return [...container.keys()].flatMap((key) => container.get(key, resolve) ?? []);
  }
  if (!(container instanceof PdfArray)) return [];
  return container.toArray().flatMap((_, index) => container.at(index, resolve) ?? []);
}

export function listDictionaries(container: PdfObject | undefined, resolve: Resolver): PdfDict[] {
  return listValues(container, resolve).filter((value) => value instanceof PdfDict);
}

/** Gives an empty string for any object but a name. */
export function readName(object: PdfObject | undefined): string {
  return object instanceof PdfName ? object.value : "";
}

export function readNumbers(array: PdfArray | undefined): number[] {
  return Array.from(array ?? [], (item) => (item instanceof PdfNumber ? item.value : 0));
}

/** A page's `Contents` is one stream or an array of them. */
export function getContentStreams({ page, resolve }: PageContent): PdfArray {
  const stream = page.dict.get("Contents");
  return page.dict.getArray("Contents", resolve) ?? new PdfArray(stream && [stream]);
}

function listColorSpaces(definitions: Set<PdfObject | undefined>, resolve: Resolver): PdfArray[] {
  for (const space of definitions) {
    if (space instanceof PdfArray && FAMILIES_WITH_BASE.has(readName(space.at(0, resolve)))) {
      definitions.add(space.at(1, resolve));
    }
  }
  return [...definitions].filter((space) => space instanceof PdfArray);
}

export function collectPageContent(document: PDF, pageNumber: number): PageContent {
  const page = document.getPage(pageNumber - 1);
  if (!page) throw new RenderError("damaged", `The page tree has no page ${pageNumber}`);
  const resolve: Resolver = (reference) => document.getObject(reference);
  const objects = new Set([page.dict]);
  const states = new Set<PdfDict>();
  const spaces = new Set<PdfObject | undefined>();
  const visitedResources = new Set<PdfDict>();
  // A Set's iterator also visits the entries that are added during the loop.
  for (const object of objects) {
    spaces.add(object.get("ColorSpace", resolve));
    const shading = object.get("Shading", resolve);
    if (shading instanceof PdfDict) objects.add(shading);
    const resources = object.getDict("Resources", resolve);
    const parent = object.getDict("Parent", resolve);
    if (!resources && parent) objects.add(parent);
    if (!resources || visitedResources.has(resources)) continue;
    visitedResources.add(resources);
    const listResources = (kind: string): PdfDict[] =>
      listDictionaries(resources.get(kind, resolve), resolve);
    for (const state of listResources("ExtGState")) states.add(state);
    for (const child of ["XObject", "Pattern", "Shading"].flatMap(listResources))
      objects.add(child);
    for (const space of listValues(resources.get("ColorSpace", resolve), resolve))
      spaces.add(space);
  }
  const colorSpaces = listColorSpaces(spaces, resolve);
  return {
    document,
    page,
    objects: [...objects],
    graphicsStates: [...states],
    colorSpaces,
    resolve,
  };
}
