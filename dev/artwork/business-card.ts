import {
  drawCircle,
  drawLines,
  drawPath,
  drawRectangle,
  drawText,
  type Drawing,
} from "./drawing.ts";

const CARD = { width: 241, height: 156 };
const COBALT = "#1747c9";
const LIME = "#d7f25c";
const WHITE = "#ffffff";

export function drawBusinessCard(): Drawing[] {
  const front = [
    drawCircle([93, 72, 18], { stroke: WHITE, width: 2.5 }),
    drawCircle([148, 72, 18], { stroke: WHITE, width: 2.5 }),
    drawPath("M93 72 108 46H139L117 72zM117 72 105 38M99 38h12M148 72 136 36h9", {
      stroke: LIME,
      width: 2.5,
    }),
    drawText("NORTHLINE", {
      at: [121, 121],
      size: 19,
      weight: 900,
      letterSpacing: 2,
      anchor: "middle",
      color: WHITE,
    }),
  ];
  const back = [
    drawRectangle([0, 144, 241, 12], LIME),
    drawText("Northline Cycles", { at: [20, 40], size: 16, weight: 900, color: COBALT }),
    drawText("Repairs, fittings and custom builds", { at: [20, 55], size: 8, color: "#222222" }),
    ...drawLines(["18 Canal Street", "Tuesday to Saturday, 9 to 6", "workshop@northline.example"], {
      at: [20, 98],
      size: 8,
      leading: 12,
      color: "#222222",
    }),
  ];
  return [
    { ...CARD, background: COBALT, shapes: front },
    { ...CARD, background: WHITE, shapes: back },
  ];
}
