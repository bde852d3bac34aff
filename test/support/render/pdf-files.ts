import { PDFDocument, PDFName } from "@cantoo/pdf-lib";
import { isGhostscriptAvailable } from "@cropmark/render/readers/pdf/press/ghostscript";
import { memoize } from "es-toolkit";

/** Press view tests skip without Ghostscript, except in CI, where they must run. */
export const shouldTestPressView = Boolean(process.env.CI) || (await isGhostscriptAvailable("gs"));

/** A PDF stream with the dictionary `entries`. */
export class PdfStreamSource {
  constructor(
    readonly content: Uint8Array | string,
    readonly entries = {},
  ) {}
}

/** A dictionary that is written once, however often it is referred to. */
export class PdfIndirectSource {
  constructor(readonly entries: object) {}
}

/**
 * A PDF from plain objects, in which a string is a name. Each page is a page dictionary plus its
 * `content` operators, and measures 100 × 100 pt unless it has a MediaBox.
 */
export async function buildPdf({ pages, catalog = {}, encryption = undefined }) {
  const document = await PDFDocument.create();
  const { context } = document;
  const registerOnce = memoize((source) => context.register(convert(source.entries)));

  function convertEntries(entries) {
    return Object.fromEntries(Object.entries(entries).map(([key, value]) => [key, convert(value)]));
  }
  function convert(value) {
    if (value instanceof PdfIndirectSource) return registerOnce(value);
    if (value instanceof PdfStreamSource) {
      return context.register(context.stream(value.content, convertEntries(value.entries)));
    }
    if (Array.isArray(value)) return context.obj(value.map(convert));
    return context.obj(value?.constructor === Object ? convertEntries(value) : value);
  }
  function assignEntries(dictionary, entries) {
    for (const [key, value] of Object.entries(entries)) {
      dictionary.set(PDFName.of(key), convert(value));
    }
  }

  for (const { content = "", ...entries } of pages) {
    const Contents = context.register(context.flateStream(content));
    assignEntries(document.addPage([100, 100]).node, { Contents, ...entries });
  }
  assignEntries(document.catalog, catalog);
  if (encryption) document.encrypt(encryption);
  return Buffer.from(await document.save({ updateFieldAppearances: false }));
}

/** A cyan page with a white square in its middle, which vanishes in print if it overprints. */
export function createWhiteOverprintPage({ isOverprinted = true } = {}) {
  return {
    content: "1 0 0 0 k 0 0 100 100 re f /Overprint gs 0 0 0 0 k 25 25 50 50 re f",
    Resources: { ExtGState: { Overprint: { OP: isOverprinted, op: isOverprinted, OPM: 1 } } },
  };
}

/** Nested forms that each draw the next one ten times. It takes many minutes to draw. */
export function createEndlessPage() {
  const content = "/Form Do ".repeat(10);
  const formEntries = { Subtype: "Form", BBox: [0, 0, 100, 100] };
  let Form = new PdfStreamSource("0 0 m 100 0 l 50 100 l f ".repeat(100), formEntries);
  for (let depth = 0; depth < 2; depth++) {
    Form = new PdfStreamSource(content, { ...formEntries, Resources: { XObject: { Form } } });
  }
  return { content, Resources: { XObject: { Form } } };
}
