import { z } from "zod";
import { boxSchema } from "../geometry/schemas.ts";

/** One changed area, in each page's own coordinates. It has no area on a page that it lies outside. */
const changedRegionSchema = z.object({ older: boxSchema, newer: boxSchema });

/** A run of consecutive words, and where it stands on its page. */
const phraseSchema = z.object({ text: z.string(), box: boxSchema });

/** An insertion has only `added`, a deletion only `removed`, and a replacement both. */
const textChangeSchema = z.object({
  removed: phraseSchema.nullable(),
  added: phraseSchema.nullable(),
});

export const comparisonSchema = z
  .object({
    regions: z.array(changedRegionSchema).describe("From the top of the page down"),
    alignment: z
      .object({ x: z.number(), y: z.number(), width: z.number(), height: z.number() })
      .describe("The box that the newer page fills in the older page's coordinates"),
    textChanges: z
      .array(textChangeSchema)
      .nullable()
      .describe("Null unless both pages have live text"),
  })
  .meta({ id: "Comparison" });

export type Comparison = z.infer<typeof comparisonSchema>;
export type ChangedRegion = z.infer<typeof changedRegionSchema>;
export type TextChange = z.infer<typeof textChangeSchema>;
