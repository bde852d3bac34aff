// Reads the parts of a PDF's object graph that PDFium's API does not expose.
import { readFile } from "node:fs/promises";
import { PDF, PdfArray, PdfName, PdfStream, type PdfDict, type PdfObject } from "@libpdf/core";
import { listPageStreams } from "./content-operators.ts";
import {
  collectPageContent,
  listDictionaries,
  type PageContent,
  type Resolver,
} from "./pdf-objects.ts";
import { readObjectBytes, readSkippedBytes } from "./read-object-bytes.ts";

export interface PageStructure {
  content: PageContent;
  /** Points per user space unit. */
  userUnit: number;
  isFromIllustrator: boolean;
  /** The stored length of the drawing instructions of the page, its forms and its patterns. */
  operatorByteCount: number;
  /** The page uses overprint, a press output intent or CMYK blending. */
  needsPressView: boolean;
}

/** Gives `stream` with its data, which the structure leaves unread. */
export type StreamLoader = (stream: PdfStream) => PdfStream;

export interface PdfStructure {
  filePath: string;
  loadStream: StreamLoader;
  /** The CMYK profile of the output intent. */
  readPressProfile(): Uint8Array | undefined;
  readPage(pageNumber: number): PageStructure;
}

const CMYK_COMPONENT_COUNT = 4;
const OPAQUE_BLEND_MODES = new Set(["Normal", "Compatible"]);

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

export function usesTransparency(state: PdfDict, resolve: Resolver): boolean {
  const blendMode = state.getName("BM", resolve)?.value ?? "Normal";
  return (
    !OPAQUE_BLEND_MODES.has(blendMode) ||
    state.getDict("SMask", resolve) !== undefined ||
    ["CA", "ca"].some((key) => (state.getNumber(key, resolve)?.value ?? 1) < 1)
  );
}

function usesPressFeatures({ objects, graphicsStates, resolve }: PageContent): boolean {
  if (graphicsStates.some((state) => usesOverprint(state, resolve))) return true;
  if (!objects.some((object) => hasCmykGroup(object, resolve))) return false;
  return (
    objects.some((object) => object.has("SMask")) ||
    graphicsStates.some((state) => usesTransparency(state, resolve))
  );
}

function countOperatorBytes(content: PageContent): number {
  const forms = content.objects.filter((object) => object.has("BBox"));
  return [...listPageStreams(content), ...forms]
    .filter((object) => object instanceof PdfStream)
    .reduce((sum, stream) => sum + stream.data.length, 0);
}

/** Objects are parsed on demand, so the cost follows the page and not the document. */
export async function openPdfStructure(filePath: string): Promise<PdfStructure> {
  const sparseDocument = await PDF.load(readObjectBytes(filePath));
  // Streams are decrypted as they are parsed, so their data cannot be read later.
  const { isEncrypted } = sparseDocument;
  const document = isEncrypted ? await PDF.load(await readFile(filePath)) : sparseDocument;
  const resolve: Resolver = (reference) => document.getObject(reference);
  const intents = listDictionaries(document.getCatalog().get("OutputIntents", resolve), resolve);
  const pressIntent = intents.find((intent) => isPressIntent(intent, resolve));

  return {
    filePath,
    loadStream: (stream) =>
      isEncrypted ? stream : new PdfStream(stream, readSkippedBytes(filePath, stream.data)),
    readPressProfile: () => {
      const profile = pressIntent?.get("DestOutputProfile", resolve);
      return isCmykProfile(profile, resolve) ? profile.getDecodedData() : undefined;
    },
    readPage: (pageNumber) => {
      const content = collectPageContent(document, pageNumber);
      const page = content.page.dict;
      return {
        content,
        userUnit: page.getNumber("UserUnit", resolve)?.value || 1,
        isFromIllustrator: page.getDict("PieceInfo", resolve)?.has("Illustrator") ?? false,
        operatorByteCount: countOperatorBytes(content),
        needsPressView: pressIntent !== undefined || usesPressFeatures(content),
      };
    },
  };
}
