import { range } from "es-toolkit";
import {
  drawCircle,
  drawLines,
  drawPath,
  drawText,
  type Drawing,
  type Point,
  type Shape,
} from "./drawing.ts";

const PITH = "#fffaf0";

const FLAVOURS = {
  grapefruit: { background: "#ffd3c9", fruit: "#f5533d", ink: "#6b1421" },
  lime: { background: "#e3f3b8", fruit: "#5fae3b", ink: "#17432a" },
};

function drawSlice([x, y, radius]: [...Point, radius: number], color: string): Shape[] {
  const membranes = range(5).map((index) => {
    const angle = (index * Math.PI) / 5 + 0.2;
    const [dx, dy] = [Math.cos(angle) * radius * 0.86, Math.sin(angle) * radius * 0.86];
    return drawPath(`M${x - dx} ${y - dy}L${x + dx} ${y + dy}`, {
      stroke: PITH,
      width: radius / 20,
    });
  });
  return [
    drawCircle([x, y, radius], color),
    drawCircle([x, y, radius * 0.93], PITH),
    drawCircle([x, y, radius * 0.84], color),
    ...membranes,
  ];
}

export function drawSodaPost(flavour: keyof typeof FLAVOURS): Drawing {
  const { background, fruit, ink } = FLAVOURS[flavour];
  const bubbles = range(9).map((index) =>
    drawCircle([380 + ((index * 67) % 140), 30 + index * 22, 4 + ((index * 5) % 9)], {
      stroke: PITH,
      width: 3,
    }),
  );
  return {
    width: 540,
    height: 540,
    background,
    shapes: [
      ...bubbles,
      ...drawSlice([400, 420, 190], fruit),
      ...drawSlice([130, 470, 84], fruit),
      ...drawLines(["All fizz.", "No fuss."], {
        at: [40, 150],
        size: 76,
        leading: 78,
        weight: 900,
        color: ink,
      }),
      drawText("PIP SODA", { at: [44, 64], size: 17, weight: 900, letterSpacing: 4, color: ink }),
      drawText(`New: sparkling ${flavour}`, { at: [44, 272], size: 18, weight: 600, color: ink }),
    ],
  };
}
