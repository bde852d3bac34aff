import { z } from "zod";

export const MAX_FREEHAND_POINTS = 2000;

/** Absorbs floating-point error in `x + width` and `y + height`. */
const EDGE_TOLERANCE = 1e-6;

const COORDINATE_MESSAGE = "Coordinates run from 0 to 1 across the page";

/** A fraction of the page's width or height, measured after rotation and crop. */
const coordinateSchema = z.number().min(0, COORDINATE_MESSAGE).max(1, COORDINATE_MESSAGE);

const pointSchema = z.object({ x: coordinateSchema, y: coordinateSchema });

/** An axis-aligned box. `x` and `y` locate its top left corner. */
export const boxSchema = z
  .object({ ...pointSchema.shape, width: coordinateSchema, height: coordinateSchema })
  .refine(
    (box) => Math.max(box.x + box.width, box.y + box.height) <= 1 + EDGE_TOLERANCE,
    "The shape must stay on the page",
  );

/** The drawn part of an annotation. A circle is the ellipse inscribed in its box. */
export const markSchema = z.discriminatedUnion("shape", [
  z.object({ shape: z.literal("pin"), geometry: pointSchema }),
  z.object({ shape: z.literal("rect"), geometry: boxSchema }),
  z.object({ shape: z.literal("circle"), geometry: boxSchema }),
  z.object({
    shape: z.literal("arrow"),
    geometry: z.object({ from: pointSchema, to: pointSchema }),
  }),
  z.object({
    shape: z.literal("freehand"),
    geometry: z.object({
      points: z
        .array(pointSchema)
        .min(2, "A freehand mark needs at least 2 points")
        .max(MAX_FREEHAND_POINTS, "A freehand mark can have up to 2,000 points"),
    }),
  }),
]);

export const colorSchema = z.string().regex(/^#[0-9a-fA-F]{6}$/, "Write the colour as #rrggbb");

export type Point = z.infer<typeof pointSchema>;
export type Box = z.infer<typeof boxSchema>;
export type Mark = z.infer<typeof markSchema>;
export type Shape = Mark["shape"];

export interface Size {
  width: number;
  height: number;
}
