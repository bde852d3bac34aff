import sharp from "sharp";
import {
  drawCircle,
  drawRectangle,
  drawText,
  type Drawing,
  type Shape,
} from "../../dev/artwork/drawing.ts";
import { encodePdf } from "../../dev/artwork/encode-pdf.ts";
import { encodePng } from "../../dev/artwork/encode-png.ts";

const PANEL_WIDTH = 72;
const PANEL_HEIGHT = 22;

/** A small panel of 6 pt print, laid over the artwork. An edit changes one of these values. */
const PANEL = {
  text: "Net wt 250 g",
  textColor: "#1c1c1c",
  fillColor: "#ffffff",
  weight: 400 as 400 | 600,
  dotRadius: 0,
  dotOffset: 0,
  ruleHeight: 0,
};

type PanelChanges = Partial<typeof PANEL>;

const REVERSED = { textColor: "#ffffff", fillColor: "#17324d" };
const MUTED = { textColor: "#8a6f55", fillColor: "#f3e9d8" };

/** Each entry holds the panel before and after the edit. */
export const EDITS = {
  "digit 0 to 8": [{}, { text: "Net wt 258 g" }],
  "digit 5 to 6": [{}, { text: "Net wt 260 g" }],
  "digit 3 to 8, reversed": [
    { ...REVERSED, text: "Lot 4417-3" },
    { ...REVERSED, text: "Lot 4417-8" },
  ],
  "digit 1 to 7, muted": [
    { ...MUTED, text: "Use by 11 May" },
    { ...MUTED, text: "Use by 17 May" },
  ],
  "letter a to e": [{ text: "Stationary" }, { text: "Stationery" }],
  "accent added": [{ text: "Cafe noir" }, { text: "Café noir" }],
  "word removed": [{}, { text: "Net wt 250" }],
  "text made bold": [{}, { weight: 600 }],
  "text recoloured": [{ textColor: "#d02020" }, { textColor: "#0a7d32" }],
  "tint changed": [{ fillColor: "#f2c14e" }, { fillColor: "#f2ae4e" }],
  "dot added": [{}, { dotRadius: 0.8 }],
  "dot moved": [{ dotRadius: 3 }, { dotRadius: 3, dotOffset: 2.5 }],
  "hairline removed": [{ ruleHeight: 0.25 }, {}],
} satisfies Record<string, [PanelChanges, PanelChanges]>;

/** `position` runs from 0 to 1 over the room that the panel leaves on the page. */
export function createEditedPair(
  artwork: Drawing,
  editName: keyof typeof EDITS,
  position = { x: 0.37, y: 0.71 },
) {
  const x = position.x * (artwork.width - PANEL_WIDTH);
  const y = position.y * (artwork.height - PANEL_HEIGHT);

  function addPanel(changes: PanelChanges): Drawing {
    const panel = { ...PANEL, ...changes };
    const shapes: Shape[] = [
      drawRectangle([x, y, PANEL_WIDTH, PANEL_HEIGHT], panel.fillColor),
      drawText(panel.text, {
        at: [x + 4, y + 11],
        size: 6,
        color: panel.textColor,
        weight: panel.weight,
      }),
    ];
    if (panel.dotRadius)
      shapes.push(drawCircle([x + 60 + panel.dotOffset, y + 9, panel.dotRadius], panel.textColor));
    if (panel.ruleHeight)
      shapes.push(drawRectangle([x + 4, y + 17, 40, panel.ruleHeight], panel.textColor));
    return { ...artwork, shapes: [...artwork.shapes, ...shapes] };
  }

  const [before, after] = EDITS[editName];
  const editedBox = {
    x: x / artwork.width,
    y: y / artwork.height,
    width: PANEL_WIDTH / artwork.width,
    height: PANEL_HEIGHT / artwork.height,
  };
  return { before: addPanel(before), after: addPanel(after), editedBox };
}

function exportPdf(drawing: Drawing) {
  return encodePdf([drawing]);
}

function exportPng(drawing: Drawing, dpi = 216) {
  return encodePng(drawing, { pixelsPerPoint: dpi / 72 });
}

async function exportJpeg(drawing: Drawing, quality: number) {
  return sharp(await exportPng(drawing))
    .jpeg({ quality })
    .toBuffer();
}

async function exportShiftedPng(drawing: Drawing) {
  const image = sharp(await exportPng(drawing));
  const { width, height } = await image.metadata();
  return image
    .extract({ left: 0, top: 0, width: width - 1, height: height - 1 })
    .extend({ left: 1, top: 1, extendWith: "copy" })
    .png({ compressionLevel: 1 })
    .toBuffer();
}

type Exporter = (drawing: Drawing) => Promise<Buffer>;

/** How the older and the newer version are exported. None of these is a change in itself. */
export const EXPORT_PAIRS = {
  "PDF, then PDF": [exportPdf, exportPdf],
  "PDF, then PNG": [exportPdf, (drawing) => exportPng(drawing)],
  "PNG, then PNG": [(drawing) => exportPng(drawing), (drawing) => exportPng(drawing)],
  "JPEG 90, then JPEG 70": [
    (drawing) => exportJpeg(drawing, 90),
    (drawing) => exportJpeg(drawing, 70),
  ],
  "300 dpi, then 200 dpi": [
    (drawing) => exportPng(drawing, 300),
    (drawing) => exportPng(drawing, 200),
  ],
  "shifted by 1 px": [(drawing) => exportPng(drawing), exportShiftedPng],
} satisfies Record<string, [Exporter, Exporter]>;
