import { buffer } from "node:stream/consumers";
import PdfDocument from "pdfkit";
import { getFontPath, type Drawing, type PathShape, type TextShape } from "./drawing.ts";

const ANCHOR_OFFSETS = { start: 0, middle: 0.5, end: 1 };

function writePath(document: PDFKit.PDFDocument, { path, paint }: PathShape): void {
  if (typeof paint === "string") document.path(path).fill(paint);
  else document.lineWidth(paint.width).path(path).stroke(paint.stroke);
}

function writeText(document: PDFKit.PDFDocument, shape: TextShape): void {
  const [x, y] = shape.at;
  const options = { characterSpacing: shape.letterSpacing, lineBreak: false };
  document.font(getFontPath(shape.weight)).fontSize(shape.size).fillColor(shape.color);
  const left = x - document.widthOfString(shape.text, options) * ANCHOR_OFFSETS[shape.anchor];
  document.text(shape.text, left, y, { ...options, baseline: "alphabetic" });
}

export function encodePdf(pages: Drawing[]): Promise<Buffer> {
  const document = new PdfDocument({ autoFirstPage: false });
  for (const { width, height, background, shapes } of pages) {
    document.addPage({ size: [width, height], margin: 0 });
    document.lineCap("round").lineJoin("round").rect(0, 0, width, height).fill(background);
    for (const shape of shapes) {
      if ("path" in shape) writePath(document, shape);
      else writeText(document, shape);
    }
  }
  document.end();
  return buffer(document);
}
