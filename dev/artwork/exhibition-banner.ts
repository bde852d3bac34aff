import { range } from "es-toolkit";
import {
  drawCircle,
  drawLines,
  drawPath,
  drawRectangle,
  drawText,
  type Drawing,
  type Shape,
} from "./drawing.ts";

const INK = "#1b1b1b";
const PALETTE = ["#d93a26", "#f2ead8", "#1f4f9e", "#f4b81c", INK];
const TILE_SIZE = 150;

function drawTile(index: number): Shape[] {
  const [x, y] = [450 + (index % 3) * TILE_SIZE, Math.floor(index / 3) * TILE_SIZE];
  const radius = TILE_SIZE / 2;
  const color = PALETTE[(index + 2) % PALETTE.length] ?? INK;
  const quadrant = `M${x} ${y}a${TILE_SIZE} ${TILE_SIZE} 0 0 1 ${TILE_SIZE} ${TILE_SIZE}H${x}z`;
  return [
    drawRectangle([x, y, TILE_SIZE, TILE_SIZE], PALETTE[index % PALETTE.length] ?? INK),
    index % 2 === 0
      ? drawPath(quadrant, color)
      : drawCircle([x + radius, y + radius, radius], color),
  ];
}

export function drawExhibitionBanner(): Drawing {
  return {
    width: 900,
    height: 450,
    background: "#f2ead8",
    shapes: [
      ...range(9).flatMap(drawTile),
      drawText("CITY DESIGN MUSEUM", {
        at: [44, 62],
        size: 14,
        weight: 600,
        letterSpacing: 3,
        color: INK,
      }),
      ...drawLines(["Form", "follows", "play"], {
        at: [40, 170],
        size: 86,
        leading: 82,
        weight: 900,
        color: INK,
      }),
      drawText("4 April to 30 August · Free entry", { at: [44, 408], size: 18, color: INK }),
    ],
  };
}
