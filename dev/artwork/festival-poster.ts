import { range } from "es-toolkit";
import { drawCircle, drawLines, drawRectangle, drawText, type Drawing } from "./drawing.ts";

const NAVY = "#14213d";
const GOLD = "#fcb424";
const CORAL = "#f2603f";
const IVORY = "#fbf4e4";
const BLACK_KEY_INDEXES = [1, 2, 4, 5, 6, 8, 9, 11, 12, 13];

export function drawFestivalPoster(): Drawing {
  return {
    width: 842,
    height: 1191,
    background: NAVY,
    shapes: [
      drawCircle([560, 610, 330], CORAL),
      ...range(8).map((index) =>
        drawCircle([560, 610, 140 + index * 23], { stroke: NAVY, width: 2 }),
      ),
      drawCircle([560, 610, 105], GOLD),
      drawCircle([560, 610, 12], NAVY),
      drawRectangle([0, 770, 842, 421], NAVY),
      ...range(14).map((index) => drawRectangle([index * 60.4, 774, 57, 190], IVORY)),
      ...BLACK_KEY_INDEXES.map((index) => drawRectangle([index * 60.4 - 19, 772, 35, 118], NAVY)),
      drawText("HARBOUR", { at: [54, 140], size: 92, weight: 300, letterSpacing: 6, color: IVORY }),
      drawText("JAZZ", { at: [68, 328], size: 220, weight: 900, color: IVORY }),
      ...drawLines(["12–14", "June"], {
        at: [56, 470],
        size: 50,
        leading: 56,
        weight: 600,
        color: GOLD,
      }),
      drawText("Three nights of music on the water", {
        at: [56, 1040],
        size: 36,
        weight: 600,
        color: GOLD,
      }),
      ...drawLines(
        [
          "The Lantern Quartet · Low Tide Brass · Blue Ferry Trio",
          "Pier 4, from 7 pm · Weekend pass 48",
        ],
        { at: [56, 1088], size: 22, leading: 34, color: IVORY },
      ),
      drawText("The line-up may change. Under-16s must come with an adult.", {
        at: [56, 1160],
        size: 6,
        color: IVORY,
      }),
    ],
  };
}
