import { drawCircle, drawPath, drawText, type Drawing } from "./drawing.ts";

const TEAL = "#1d4e55";
const SAND = "#f3e3c3";

export function drawShirtMockup(): Drawing {
  const centred = { anchor: "middle", color: SAND } as const;
  return {
    width: 600,
    height: 600,
    background: "#ece7df",
    shapes: [
      drawPath(
        "M235 70Q300 104 365 70L455 102 548 214 478 268 436 222V540H164V222L122 268 52 214 145 102z",
        TEAL,
      ),
      drawPath("M237 75Q300 140 363 75", { stroke: "#143a40", width: 9 }),
      drawCircle([300, 245, 72], "#ef8a3c"),
      drawCircle([326, 216, 14], SAND),
      drawPath("M220 300 278 222 306 260 326 242 380 300V320H220z", TEAL),
      drawPath("M222 298 278 222 306 260 326 242 378 298z", { stroke: SAND, width: 4 }),
      drawText("RIDGE RUNNERS", { ...centred, at: [300, 334], size: 23, weight: 900 }),
      drawText("TRAIL CLUB", {
        ...centred,
        at: [300, 356],
        size: 11,
        weight: 600,
        letterSpacing: 5,
      }),
    ],
  };
}
