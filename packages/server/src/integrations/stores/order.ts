import { z } from "zod";
import { toStorableText } from "../fit-text.ts";

export const MAX_ORDER_ITEMS = 1_000;
export const MAX_ITEM_PROPERTIES = 250;

interface ItemProperty {
  name: string;
  value: unknown;
}

export interface OrderItem {
  id: string;
  title: string;
  quantity: number;
  properties: ItemProperty[];
}

/** An order in a form that is the same for every platform. */
export interface Order {
  /** The id that the store's API takes. Null when nothing can be written back. */
  externalId: string | null;
  /** As the shop shows it. */
  number: string;
  /** Milliseconds since the epoch, or 0 when the store gives no time. */
  updatedAt: number;
  /** The snapshot that was taken when the order was placed. */
  isFirstSnapshot: boolean;
  isCancelled: boolean;
  customerName: string;
  customerEmail: string;
  note: string;
  items: OrderItem[];
}

export type StoreNotice =
  | { kind: "order"; order: Order }
  | { kind: "deletion"; externalId: string }
  | { kind: "irrelevant"; reason: string };

/** Stores send a missing text as null, as blank or not at all, and some ids as numbers. */
export const looseTextSchema = z
  .union([z.string(), z.number()])
  .nullish()
  .transform((value) => toStorableText(String(value ?? "")));

/** A missing quantity is 1. Coerced to 0, it would mean that the item was removed. */
export const quantitySchema = looseTextSchema
  .transform((text) => Number(text || 1))
  .pipe(z.number());

/** Sorts snapshots. Stores give times in whole seconds, so ties go by the order's life cycle. */
export function getRevision({ updatedAt, isFirstSnapshot, isCancelled }: Order): number {
  return updatedAt * 4 + Number(isCancelled) * 2 + Number(!isFirstSnapshot);
}
