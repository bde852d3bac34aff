import { range } from "es-toolkit";
import {
  drawCircle,
  drawLeaf,
  drawLines,
  drawPath,
  drawRectangle,
  drawText,
  type Drawing,
  type Point,
  type Shape,
} from "./drawing.ts";

const A5 = { width: 420, height: 595 };
const FOREST = "#1f3d33";
const SAGE = "#a9bfa3";
const CLAY = "#d99a7c";
const PAPER = "#f7f3ec";

const PRODUCTS = [
  {
    name: "Cleanse",
    color: SAGE,
    summary: "Oat milk and green tea",
    detail: "Massage into damp skin, then rinse.",
  },
  {
    name: "Restore",
    color: CLAY,
    summary: "Rosehip and squalane",
    detail: "Press three drops into face and neck.",
  },
  {
    name: "Protect",
    color: "#e6cf9a",
    summary: "Shea and calendula",
    detail: "Smooth on as the last step of the morning.",
  },
];

function drawBranch([x, y]: Point, color: string): Shape[] {
  return [
    drawPath(`M${x} ${y}v-250`, { stroke: color, width: 2 }),
    drawLeaf({ from: [x, y - 245], to: [x, y - 320] }, color),
    ...range(4).flatMap((index) =>
      [-1, 1].map((side) => {
        const stemY = y - 50 - index * 58;
        return drawLeaf(
          { from: [x, stemY], to: [x + side * (100 - index * 14), stemY - 66] },
          color,
        );
      }),
    ),
  ];
}

function drawCover(): Drawing {
  const shapes = [
    drawCircle([210, 400, 150], CLAY),
    ...drawBranch([210, 595], PAPER),
    drawText("verde", { at: [210, 140], size: 84, weight: 300, anchor: "middle", color: PAPER }),
    drawText("THE SPRING COLLECTION", {
      at: [210, 180],
      size: 11,
      weight: 600,
      letterSpacing: 4,
      anchor: "middle",
      color: SAGE,
    }),
  ];
  return { ...A5, background: FOREST, shapes };
}

function drawProductPage(): Drawing {
  const bottles = PRODUCTS.flatMap(({ name, color, summary }, index) => {
    const x = 90 + index * 120;
    const top = 250 + index * 36;
    const centred = { anchor: "middle", color: FOREST } as const;
    return [
      drawRectangle([x - 16, top - 34, 32, 34], FOREST),
      drawPath(`M${x - 44} 460V${top + 26}q0 -26 26 -26h36q26 0 26 26V460z`, color),
      drawText("verde", { ...centred, at: [x, 400], size: 22, weight: 300 }),
      drawText(name, { ...centred, at: [x, 494], size: 14, weight: 600 }),
      drawText(summary, { ...centred, at: [x, 511], size: 9 }),
    ];
  });
  const heading = drawLines(["Three bottles.", "Nothing to spare."], {
    at: [46, 96],
    size: 34,
    leading: 42,
    weight: 300,
    color: FOREST,
  });
  return { ...A5, background: PAPER, shapes: [...heading, ...bottles] };
}

function drawRoutinePage(): Drawing {
  const steps = PRODUCTS.flatMap(({ name, color, detail }, index) => {
    const y = 220 + index * 120;
    return [
      drawCircle([84, y, 38], color),
      drawText(String(index + 1), {
        at: [84, y + 12],
        size: 34,
        weight: 300,
        anchor: "middle",
        color: FOREST,
      }),
      drawText(name, { at: [144, y - 4], size: 18, weight: 600, color: FOREST }),
      drawText(detail, { at: [144, y + 16], size: 11, color: FOREST }),
    ];
  });
  const heading = drawText("Five minutes a day", {
    at: [46, 96],
    size: 34,
    weight: 300,
    color: FOREST,
  });
  return { ...A5, background: PAPER, shapes: [heading, ...steps] };
}

function drawBackCover(): Drawing {
  const shapes = [
    ...drawBranch([320, 595], FOREST),
    ...drawLines(["Bring the bottle back.", "We refill it for less."], {
      at: [46, 96],
      size: 30,
      leading: 40,
      weight: 300,
      color: FOREST,
    }),
    drawText("verde.example", { at: [46, 180], size: 13, weight: 600, color: FOREST }),
  ];
  return { ...A5, background: SAGE, shapes };
}

export function drawSkincareBrochure(): Drawing[] {
  return [drawCover(), drawProductPage(), drawRoutinePage(), drawBackCover()];
}
