import { buffer } from "node:stream/consumers";
import type { Point } from "@cropmark/contract/geometry/schemas";
import PdfDocument from "pdfkit";
import { COLORS, TEXT_STYLES, type TextStyle } from "./styles.ts";
import { type Line, wrapParagraph } from "./text/lines.ts";
import { analyzeText } from "./text/words.ts";

/** A4, in points. */
export const PAGE = { width: 595.28, height: 841.89, margin: 48, bottom: 780 };
export const CONTENT_WIDTH = PAGE.width - 2 * PAGE.margin;

const LINE_HEIGHT = 1.45;
const BASELINE_OFFSET = 1.08;

/** The content area from `indent` to the right margin. */
export interface Column {
  indent: number;
}

/** Flows content down the pages. PDFKit's own text flow has no font fallback or bidi support. */
export class Layout {
  readonly document: PDFKit.PDFDocument;
  /** Where the next content starts on the current page. */
  y = PAGE.margin;
  pageCount = 1;
  private readonly title: string;
  private readonly finishedPages: Buffer[] = [];

  constructor(info: PDFKit.DocumentInfo & { Title: string }) {
    this.title = info.Title;
    this.document = new PdfDocument({
      size: [PAGE.width, PAGE.height],
      margin: 0,
      lang: "en",
      info,
    });
  }

  /** Starts a new page unless `height` still fits on this one. */
  reserveHeight(height: number): void {
    if (this.y + height <= PAGE.bottom) return;
    this.drawFooter(`Page ${this.pageCount}`);
    this.document.addPage();
    // Unread, each page would hold on to a zlib buffer of ten times its size.
    this.finishedPages.push(this.document.read());
    this.pageCount++;
    this.y = PAGE.margin;
  }

  /** Only the last footer has the total, because keeping finished pages in memory is costly. */
  async endDocument(): Promise<Buffer> {
    this.drawFooter(`Page ${this.pageCount} of ${this.pageCount}`);
    this.document.end();
    return Buffer.concat([...this.finishedPages, await buffer(this.document)]);
  }

  addSpace(height: number): void {
    this.y += height;
  }

  addRule(): void {
    this.document
      .moveTo(PAGE.margin, this.y)
      .lineTo(PAGE.margin + CONTENT_WIDTH, this.y)
      .lineWidth(0.5)
      .stroke(COLORS.rule);
  }

  addText(text: string, style: TextStyle, { indent }: Column = { indent: 0 }): void {
    const width = CONTENT_WIDTH - indent;
    const lineHeight = style.size * LINE_HEIGHT;
    for (const line of this.wrapText(text, style, width)) {
      this.reserveHeight(lineHeight);
      this.drawLine(line, style, { x: PAGE.margin + indent, y: this.y, width });
      this.y += lineHeight;
    }
  }

  /** Draws `left`, which must fit in `minHeight`, and flows `right` beside it. */
  addRow({ minHeight, left, right }: { minHeight: number; left(): void; right(): void }): void {
    this.reserveHeight(minHeight);
    const { y: top, pageCount } = this;
    left();
    this.y = top;
    right();
    if (this.pageCount === pageCount) this.y = Math.max(this.y, top + minHeight);
  }

  /** Draws one line outside the flow, centred vertically on `y`. A longer text gets an ellipsis. */
  drawLabel(text: string, style: TextStyle, { x, y, width }: Point & { width: number }): void {
    const [line, nextLine] = this.wrapText(text, style, width);
    if (!line) return;
    this.drawLine(line, style, { x, y: y - (style.size * LINE_HEIGHT) / 2, width });
    if (!nextLine) return;
    const ellipsisX = line.isRightToLeft ? x + width - line.width - style.size : x + line.width;
    this.drawLabel("…", style, { x: ellipsisX, y, width: style.size });
  }

  private drawFooter(pageLabel: string): void {
    const position = { x: PAGE.margin, y: PAGE.bottom + 26 };
    const style = TEXT_STYLES.caption;
    this.drawLabel(this.title, style, { ...position, width: CONTENT_WIDTH - 100 });
    this.drawLabel(pageLabel, { ...style, align: "right" }, { ...position, width: CONTENT_WIDTH });
  }

  private wrapText(text: string, style: TextStyle, maxWidth: number): Line[] {
    return analyzeText(text, style).flatMap((paragraph) =>
      wrapParagraph(paragraph, {
        maxWidth,
        measureRun: (run) => this.document.font(run.fontPath, style.size).widthOfString(run.text),
      }),
    );
  }

  private drawLine(line: Line, style: TextStyle, box: Point & { width: number }): void {
    const freeWidth = box.width - line.width;
    const offsets = { left: 0, center: freeWidth / 2, right: freeWidth };
    let x = box.x + offsets[style.align ?? (line.isRightToLeft ? "right" : "left")];
    this.document.fillColor(style.color);
    for (const run of line.runs) {
      this.document
        .font(run.fontPath, style.size)
        .text(run.text, x, box.y + style.size * BASELINE_OFFSET, {
          lineBreak: false,
          baseline: "alphabetic",
        });
      x += run.width;
    }
  }
}
