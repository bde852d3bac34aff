import { formatAnnotationLabel } from "@cropmark/contract/feedback/labels";
import { getBoundingBox, getBoxCenter } from "@cropmark/contract/geometry/boxes";
import { toFramePoint } from "@cropmark/contract/geometry/frames";
import { getLabelTextColor } from "@cropmark/contract/geometry/label-color";
import { getLabelCenter, getLabelPlacement } from "@cropmark/contract/geometry/labels";
import { getMarkBounds } from "@cropmark/contract/geometry/marks";
import { getOutlinePath } from "@cropmark/contract/geometry/outlines";
import type { Box, Mark, Size } from "@cropmark/contract/geometry/schemas";
import { clamp } from "es-toolkit";
import type { AnnotationRow } from "../../feedback/tables.ts";
import { type Layout, PAGE } from "./layout.ts";
import { COLORS, TEXT_STYLES } from "./styles.ts";

export const FIGURE_SIZE = { width: 150, height: 100 };

const LABEL_SIZE = 14;
/** Room around a mark for its label and some context. */
const MARK_MARGIN = 17;
const PAGE_MARGIN = 6;
/** A figure shows at least this fraction of the page's area, so that the spot can be recognised. */
const MIN_VISIBLE_FRACTION = 0.2;

/** A page's picture, embedded in the PDF once however many figures show it. */
export interface EmbeddedPage extends Size {
  image: PDFKit.Mixins.ImageSrc;
}

function getFittingScale(content: Size, margin: number): number {
  return Math.min(
    (FIGURE_SIZE.width - 2 * margin) / content.width,
    (FIGURE_SIZE.height - 2 * margin) / content.height,
  );
}

/** Where a page starts along one axis: `focus` is centred, as far as the page's edges allow. */
function getPageOffset({
  figureLength,
  pageLength,
  focus,
}: Record<"figureLength" | "pageLength" | "focus", number>): number {
  const lowestOffset = figureLength - MARK_MARGIN - pageLength;
  if (lowestOffset > MARK_MARGIN) return (figureLength - pageLength) / 2;
  return clamp(figureLength / 2 - focus * pageLength, lowestOffset, MARK_MARGIN);
}

/** The box that the whole page fills, relative to the figure: zoomed in on `mark` if there is one. */
function getFigureFrame(page: Size, mark?: Mark): Box {
  const bounds = mark ? getMarkBounds(mark) : { x: 0, y: 0, width: 1, height: 1 };
  const maxScale = Math.sqrt(
    (FIGURE_SIZE.width * FIGURE_SIZE.height) / (MIN_VISIBLE_FRACTION * page.width * page.height),
  );
  const content = { width: bounds.width * page.width, height: bounds.height * page.height };
  const scale = Math.min(getFittingScale(content, mark ? MARK_MARGIN : PAGE_MARGIN), maxScale);
  const width = page.width * scale;
  const height = page.height * scale;
  const focus = getBoxCenter(bounds);
  return {
    x: getPageOffset({ figureLength: FIGURE_SIZE.width, pageLength: width, focus: focus.x }),
    y: getPageOffset({ figureLength: FIGURE_SIZE.height, pageLength: height, focus: focus.y }),
    width,
    height,
  };
}

function drawAnnotation(layout: Layout, annotation: AnnotationRow, frame: Box): void {
  const { document } = layout;
  const { color } = annotation;
  const outline = getOutlinePath(annotation, { frame, arrowHeadLength: 7 });
  document.lineCap("round").lineJoin("round");
  if (outline) {
    // The white casing keeps a stroke visible on artwork of its own colour.
    document.path(outline).lineWidth(2.6).stroke("#ffffff");
    document.path(outline).lineWidth(1.4).stroke(color);
  }

  const placement = getLabelPlacement(annotation);
  const center = getLabelCenter(placement, { frame, labelSize: LABEL_SIZE });
  const corner = getBoundingBox([center, toFramePoint(placement.anchor, frame)]);
  const radius = LABEL_SIZE / 2;
  document.circle(center.x, center.y, radius + 0.8).fill("#ffffff");
  document.circle(center.x, center.y, radius).fill(color);
  document.rect(corner.x, corner.y, radius, radius).fill(color);

  const label = formatAnnotationLabel(annotation);
  const style = {
    ...TEXT_STYLES.strong,
    size: Math.min(8, 20 / label.length),
    color: getLabelTextColor(color),
    align: "center",
  } as const;
  layout.drawLabel(label, style, { x: center.x - radius, y: center.y, width: LABEL_SIZE });
}

/** Draws a page at the left of the flow's position, with `annotation` in place if there is one. */
export function drawFigure(
  layout: Layout,
  page: EmbeddedPage | undefined,
  annotation?: AnnotationRow,
): void {
  const { document } = layout;
  const { width, height } = FIGURE_SIZE;
  document.save().translate(PAGE.margin, layout.y).rect(0, 0, width, height).clip();
  document.rect(0, 0, width, height).fill(COLORS.surround);
  if (page) {
    const frame = getFigureFrame(page, annotation);
    document.image(page.image, frame.x, frame.y, { width: frame.width, height: frame.height });
    if (annotation) drawAnnotation(layout, annotation, frame);
  } else {
    layout.drawLabel(
      "Preview unavailable",
      { ...TEXT_STYLES.caption, align: "center" },
      { x: 0, y: height / 2, width },
    );
  }
  document.rect(0, 0, width, height).lineWidth(1).stroke(COLORS.rule);
  document.restore();
}
