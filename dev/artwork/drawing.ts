import { createRequire } from "node:module";

const FONT_STYLES = { 300: "300Light", 400: "400Regular", 600: "600SemiBold", 900: "900Black" };

export type FontWeight = keyof typeof FONT_STYLES;

export const FONT_WEIGHTS: FontWeight[] = [300, 400, 600, 900];

export type Point = [x: number, y: number];

/** A colour fills a path. An object strokes it. */
type Paint = string | { stroke: string; width: number };

export interface PathShape {
  path: string;
  paint: Paint;
}

interface TextStyle {
  at: Point;
  size: number;
  color: string;
  weight?: FontWeight;
  anchor?: "start" | "middle" | "end";
  letterSpacing?: number;
}

export type TextShape = Required<TextStyle> & { text: string };

export type Shape = PathShape | TextShape;

/** One page, in points. */
export interface Drawing {
  width: number;
  height: number;
  background: string;
  shapes: Shape[];
}

export function getFontPath(weight: FontWeight): string {
  const style = FONT_STYLES[weight];
  return createRequire(import.meta.url).resolve(
    `@expo-google-fonts/noto-sans/${style}/NotoSans_${style}.ttf`,
  );
}

export function drawPath(path: string, paint: Paint): Shape {
  return { path, paint };
}

export function drawRectangle(
  bounds: [...Point, width: number, height: number],
  paint: Paint,
): Shape {
  const [x, y, width, height] = bounds;
  return drawPath(`M${x} ${y}h${width}v${height}h${-width}z`, paint);
}

export function drawCircle([x, y, radius]: [...Point, radius: number], paint: Paint): Shape {
  const arc = `a${radius} ${radius} 0 1 0`;
  return drawPath(`M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0z`, paint);
}

export function drawLeaf({ from, to }: { from: Point; to: Point }, paint: Paint): Shape {
  const [dx, dy] = [to[0] - from[0], to[1] - from[1]];
  const [middleX, middleY] = [from[0] + dx / 2, from[1] + dy / 2];
  const leftControl = [middleX - dy * 0.4, middleY + dx * 0.4];
  const rightControl = [middleX + dy * 0.4, middleY - dx * 0.4];
  return drawPath(`M${from}Q${leftControl} ${to}Q${rightControl} ${from}z`, paint);
}

export function drawText(text: string, style: TextStyle): Shape {
  return { text, weight: 400, anchor: "start", letterSpacing: 0, ...style };
}

export function drawLines(lines: string[], style: TextStyle & { leading: number }): Shape[] {
  const [x, y] = style.at;
  return lines.map((line, index) =>
    drawText(line, { ...style, at: [x, y + index * style.leading] }),
  );
}
