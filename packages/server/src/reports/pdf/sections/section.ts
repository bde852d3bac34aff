import type { AnnotationRow } from "../../../feedback/tables.ts";
import type { AssetRow, VersionRow } from "../../../files/tables.ts";
import type { ReportContent } from "../content.ts";
import { drawFigure, type EmbeddedPage, FIGURE_SIZE } from "../figures.ts";
import type { Column, Layout } from "../layout.ts";
import { TEXT_STYLES } from "../styles.ts";

export const BESIDE_FIGURE: Column = { indent: FIGURE_SIZE.width + 14 };

const ROW_PADDING = 9;

/** What each section of the report draws with. */
export interface ReportContext {
  layout: Layout;
  content: ReportContent;
  formatInstant(instant: string): string;
  findPage(versionId: string, pageNumber: number): EmbeddedPage | undefined;
}

export function formatVersionName(
  asset: AssetRow | undefined,
  version: VersionRow | undefined,
): string {
  return `${asset?.title} v${version?.number}`;
}

/** Keeps the title on the same page as the first row below it. */
export function addSectionTitle(layout: Layout, title: string): void {
  layout.addSpace(22);
  layout.reserveHeight(FIGURE_SIZE.height + 70);
  layout.document.outline.addItem(title);
  layout.addText(title, TEXT_STYLES.section);
  layout.addSpace(6);
}

/** A ruled row. `addContent` flows its text, and may continue on the next page. */
export function addRuledRow(layout: Layout, addContent: () => void, minHeight = 42): void {
  layout.reserveHeight(ROW_PADDING + minHeight + 1);
  layout.addRule();
  layout.addSpace(ROW_PADDING);
  addContent();
  layout.addSpace(ROW_PADDING);
}

interface FigureRow {
  page: EmbeddedPage | undefined;
  annotation?: AnnotationRow;
  /** Flows text in the `BESIDE_FIGURE` column. */
  addContent(): void;
}

export function addFigureRow(layout: Layout, { page, annotation, addContent }: FigureRow): void {
  const row = {
    minHeight: FIGURE_SIZE.height,
    left: () => drawFigure(layout, page, annotation),
    right: addContent,
  };
  addRuledRow(layout, () => layout.addRow(row), FIGURE_SIZE.height);
}
