import { PDFDocument, rgb, StandardFonts } from "@cantoo/pdf-lib";
import sharp from "sharp";

/** A PNG of one colour. */
export function createPng({ width = 320, height = 240, color = "#2f6fde" } = {}) {
  return sharp({ create: { width, height, channels: 3, background: color } })
    .png()
    .toBuffer();
}

/** A PDF whose pages read "<text> 1", "<text> 2" and so on. Sizes are in points. */
export async function createPdf({ pageCount = 1, width = 300, height = 200, text = "Page" } = {}) {
  const document = await PDFDocument.create();
  const font = await document.embedFont(StandardFonts.Helvetica);
  for (let pageNumber = 1; pageNumber <= pageCount; pageNumber++) {
    const page = document.addPage([width, height]);
    page.drawRectangle({ width, height: height / 4, color: rgb(0.2, 0.4, 0.8) });
    page.drawText(`${text} ${pageNumber}`, { x: 20, y: height / 2, size: 24, font });
  }
  return Buffer.from(await document.save());
}
