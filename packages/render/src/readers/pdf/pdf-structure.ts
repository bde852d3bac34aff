// Reads the parts of a PDF's object graph that PDFium's API does not expose.
import {
  PDF,
  PdfArray,
  PdfDict,
  PdfName,
  PdfStream,
  type PdfObject,
  type PdfRef,
} from "@libpdf/core";
import { RenderError } from "../../render-error.ts";

export interface PageStructure {
  /** Points per user space unit. */
  userUnit: number;
  isFromIllustrator: boolean;
  /** The page uses overprint, a press output intent or CMYK blending. */
  needsPressView: boolean;
}

export interface PdfStructure {
  /** The CMYK profile of the output intent. */
  readPressProfile(): Uint8Array | undefined;
  readPage(pageNumber: number): PageStructure;
}

type Resolver = (reference: PdfRef) => PdfObject | null;

const CMYK_COMPONENT_COUNT = 4;
const OPAQUE_BLEND_MODES = new Set(["Normal", "Compatible"]);

function listDictionaries(container: PdfObject | undefined, resolve: Resolver): PdfDict[] {
  let values: (PdfObject | undefined)[] = [];
  if (container instanceof PdfDict) {
    values = Array.from(container.keys(), (key) => container.get(key, resolve));
  } else if (container instanceof PdfArray) {
    values = Array.from(container, (_, index) => container.at(index, resolve));
  }
  return values.filter((value) => value instanceof PdfDict);
}

function isCmykProfile(profile: PdfObject | undefined, resolve: Resolver): profile is PdfStream {
  return (
    profile instanceof PdfStream && profile.getNumber("N", resolve)?.value === CMYK_COMPONENT_COUNT
  );
}

/** An archival PDF also has an output intent, but an RGB one that says nothing about print. */
function isPressIntent(intent: PdfDict, resolve: Resolver): boolean {
  const profile = intent.get("DestOutputProfile", resolve);
  if (profile) return isCmykProfile(profile, resolve);
  return intent.getName("S", resolve)?.value === "GTS_PDFX";
}

function hasCmykGroup(content: PdfDict, resolve: Resolver): boolean {
  const colorSpace = content.getDict("Group", resolve)?.get("CS", resolve);
  if (colorSpace instanceof PdfName) return colorSpace.value === "DeviceCMYK";
  return colorSpace instanceof PdfArray && isCmykProfile(colorSpace.at(1, resolve), resolve);
}

function usesOverprint(state: PdfDict, resolve: Resolver): boolean {
  return ["OP", "op"].some((key) => state.getBool(key, resolve)?.value);
}

function usesTransparency(state: PdfDict, resolve: Resolver): boolean {
  const blendMode = state.getName("BM", resolve)?.value ?? "Normal";
  return (
    !OPAQUE_BLEND_MODES.has(blendMode) ||
    state.getDict("SMask", resolve) !== undefined ||
    ["CA", "ca"].some((key) => (state.getNumber(key, resolve)?.value ?? 1) < 1)
  );
}

/** The page with every form, image and pattern that it can reach, and their graphics states. */
function collectContent(page: PdfDict, resolve: Resolver): Record<"objects" | "states", PdfDict[]> {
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
  return { objects: [...objects], states: [...states] };
}

function usesPressFeatures(page: PdfDict, resolve: Resolver): boolean {
  const { objects, states } = collectContent(page, resolve);
  if (states.some((state) => usesOverprint(state, resolve))) return true;
  return (
    objects.some((object) => hasCmykGroup(object, resolve)) &&
    states.some((state) => usesTransparency(state, resolve))
  );
}

/** Objects are parsed on demand, so the cost follows the page and not the document. */
export async function openPdfStructure(bytes: Buffer): Promise<PdfStructure> {
  const document = await PDF.load(bytes);
  const resolve: Resolver = (reference) => document.getObject(reference);
  const intents = listDictionaries(document.getCatalog().get("OutputIntents", resolve), resolve);
  const pressIntent = intents.find((intent) => isPressIntent(intent, resolve));

  return {
    readPressProfile: () => {
      const profile = pressIntent?.get("DestOutputProfile", resolve);
      return isCmykProfile(profile, resolve) ? profile.getDecodedData() : undefined;
    },
    readPage: (pageNumber) => {
      const page = document.getPage(pageNumber - 1)?.dict;
      if (!page) throw new RenderError("damaged", `The page tree has no page ${pageNumber}`);
      return {
        userUnit: page.getNumber("UserUnit", resolve)?.value || 1,
        isFromIllustrator: page.getDict("PieceInfo", resolve)?.has("Illustrator") ?? false,
        needsPressView: pressIntent !== undefined || usesPressFeatures(page, resolve),
      };
    },
  };
}
