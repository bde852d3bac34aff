import { z } from "zod";

export const MAX_LIST_LIMIT = 200;

export const listQuerySchema = z.object({
  limit: z.coerce.number<number>().int().min(1).max(MAX_LIST_LIMIT).default(50),
  cursor: z.string().max(1_000).optional(),
});

export type ListQuery = z.output<typeof listQuerySchema>;

export interface List<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createListSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}
