import { range } from "es-toolkit";
import {
  drawCircle,
  drawLeaf,
  drawPath,
  drawRectangle,
  drawText,
  type Drawing,
  type Shape,
} from "./drawing.ts";

const CREAM = "#f6eddc";
const ESPRESSO = "#33211a";
const RUST = "#c4552d";

function drawLandscape(): Shape[] {
  return [
    drawRectangle([40, 180, 520, 330], "#f0c987"),
    drawCircle([390, 310, 78], RUST),
    drawPath("M40 390 170 270 275 372 345 325 560 420V510H40z", "#8a9a5b"),
    drawPath("M40 450Q160 370 300 432T560 405V510H40z", "#4f6b45"),
    drawPath("M40 478Q200 440 340 480T560 462V510H40z", "#2c4434"),
    drawPath("M120 509V372", { stroke: CREAM, width: 2.5 }),
    ...range(3).flatMap((index) => {
      const y = 486 - index * 42;
      return [
        drawLeaf({ from: [120, y], to: [70 + index * 6, y - 36] }, CREAM),
        drawLeaf({ from: [120, y], to: [170 - index * 6, y - 36] }, CREAM),
        drawCircle([112, y + 7, 6], RUST),
        drawCircle([128, y + 7, 6], RUST),
      ];
    }),
  ];
}

/** The revision enlarges the logo and corrects a spelling mistake. */
export function drawCoffeeLabel({ isRevised }: { isRevised: boolean }): Drawing {
  const centred = { anchor: "middle", color: ESPRESSO } as const;
  const notes = `Red plum · Panela · ${isRevised ? "Cocoa" : "Cocao"} nib`;
  return {
    width: 600,
    height: 800,
    background: CREAM,
    shapes: [
      drawRectangle([20, 20, 560, 760], { stroke: ESPRESSO, width: 2 }),
      drawText("ALDER & ASH", {
        ...centred,
        at: [300, 112],
        size: isRevised ? 60 : 34,
        weight: 900,
        letterSpacing: 3,
      }),
      drawText("COFFEE ROASTERS", {
        ...centred,
        at: [300, 146],
        size: 14,
        weight: 600,
        letterSpacing: 6,
      }),
      ...drawLandscape(),
      drawText("SINGLE ORIGIN", {
        ...centred,
        at: [300, 556],
        size: 13,
        weight: 600,
        letterSpacing: 5,
        color: RUST,
      }),
      drawText("Huila, Colombia", { ...centred, at: [300, 614], size: 52, weight: 300 }),
      drawText(notes, { ...centred, at: [300, 656], size: 19 }),
      drawPath("M40 696H560", { stroke: ESPRESSO, width: 1 }),
      drawText("WHOLE BEAN", {
        at: [44, 732],
        size: 15,
        weight: 600,
        letterSpacing: 2,
        color: ESPRESSO,
      }),
      ...range(5).map((index) =>
        drawCircle([260 + index * 20, 727, 6], index < 3 ? RUST : { stroke: RUST, width: 1.5 }),
      ),
      drawText("250 g", { at: [556, 732], size: 15, weight: 600, anchor: "end", color: ESPRESSO }),
      drawText(
        "Roasted and packed in small batches. Store somewhere cool and dry, and use within four weeks of opening.",
        { ...centred, at: [300, 762], size: 7 },
      ),
    ],
  };
}
