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
  /** Each is an array that starts with its family's name. Nested spaces are listed too. */
  colorSpaces: PdfArray[];
  /** Includes every layer and layer membership. */
  optionalContent: PdfDict[];
  resolve: Resolver;
}

/** Where a colour space names its base or alternate space. */
const NESTED_SPACE_INDEXES: Record<string, number> = {
  Indexed: 1,
  Pattern: 1,
  Separation: 2,
  DeviceN: 2,
};

function isDictionary(object: PdfObject): object is PdfDict {
  return object instanceof PdfDict;
}

export function listValues(container: PdfObject | undefined, resolve: Resolver): PdfObject[] {
  if (container instanceof PdfDict) {
    return [...container.keys()].flatMap((key) => container.get(key, resolve) ?? []);
  }
  if (!(container instanceof PdfArray)) return [];
  return container.toArray().flatMap((_, index) => container.at(index, resolve) ?? []);
}

export function listDictionaries(container: PdfObject | undefined, resolve: Resolver): PdfDict[] {
  return listValues(container, resolve).filter(isDictionary);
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
    if (!(space instanceof PdfArray)) continue;
    const nestedIndex = NESTED_SPACE_INDEXES[readName(space.at(0, resolve))];
    if (nestedIndex) definitions.add(space.at(nestedIndex, resolve));
  }
  return [...definitions].filter((space) => space instanceof PdfArray);
}

export function collectPageContent(document: PDF, pageNumber: number): PageContent {
  const page = document.getPage(pageNumber - 1);
  if (!page) throw new RenderError("damaged", `The page tree has no page ${pageNumber}`);
  const resolve: Resolver = (reference) => document.getObject(reference);
  const objects = new Set([page.dict]);
  const resourceDictionaries = new Set<PdfDict>();
  // A Set's iterator also visits the entries that are added during the loop.
  for (const object of objects) {
    const shading = object.get("Shading", resolve);
    if (shading instanceof PdfDict) objects.add(shading);
    const resources = object.getDict("Resources", resolve);
    const parent = object.getDict("Parent", resolve);
    if (!resources && parent) objects.add(parent);
    if (!resources || resourceDictionaries.has(resources)) continue;
    resourceDictionaries.add(resources);
    for (const kind of ["XObject", "Pattern", "Shading"]) {
      for (const child of listDictionaries(resources.get(kind, resolve), resolve))
        objects.add(child);
    }
  }

  const listResources = (kind: string): PdfObject[] =>
    [...resourceDictionaries].flatMap((resources) =>
      listValues(resources.get(kind, resolve), resolve),
    );
  const listEntries = (key: string): PdfObject[] =>
    [...objects].flatMap((object) => object.get(key, resolve) ?? []);
  return {
    document,
    page,
    objects: [...objects],
    graphicsStates: listResources("ExtGState").filter(isDictionary),
    colorSpaces: listColorSpaces(
      new Set([...listResources("ColorSpace"), ...listEntries("ColorSpace")]),
      resolve,
    ),
    optionalContent: [...listResources("Properties"), ...listEntries("OC")].filter(isDictionary),
    resolve,
  };
}
