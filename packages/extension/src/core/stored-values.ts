import type { z } from "zod";
import type { HostStorage } from "./host.ts";

/** Gives null for a missing value, and for one that another release stored in another shape. */
export async function readStoredValue<Value>(
  storage: HostStorage,
  key: string,
  schema: z.ZodType<Value>,
): Promise<Value | null> {
  const text = await storage.getItem(key);
  return text ? (schema.safeParse(JSON.parse(text)).data ?? null) : null;
}
