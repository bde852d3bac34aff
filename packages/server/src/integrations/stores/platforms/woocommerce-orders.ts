import { z } from "zod";
import { parseInput } from "../../../http/parse-request.ts";
import {
  looseTextSchema as text,
  MAX_ITEM_PROPERTIES,
  MAX_ORDER_ITEMS,
  quantitySchema,
  type StoreNotice,
} from "../order.ts";

const itemSchema = z.object({
  id: text,
  name: text,
  quantity: quantitySchema,
  meta_data: z
    .array(z.object({ key: text, value: z.unknown().default(null) }))
    .max(MAX_ITEM_PROPERTIES)
    .nullish(),
});

const orderSchema = z.object({
  id: text,
  number: text,
  status: text,
  date_modified_gmt: text,
  customer_note: text,
  billing: z.object({ first_name: text, last_name: text, email: text }).nullish(),
  line_items: z.array(itemSchema).max(MAX_ORDER_ITEMS).nullish(),
});

export function parseWooCommerceNotice(topic: string, body: unknown): StoreNotice {
  if (topic && !topic.startsWith("order."))
    return { kind: "irrelevant", reason: "it holds no order" };
  const { billing, ...order } = parseInput(orderSchema, body);
  if (topic === "order.deleted") return { kind: "deletion", externalId: order.id };
  if (order.status.endsWith("draft"))
    return { kind: "irrelevant", reason: "the order is still a draft" };
  return {
    kind: "order",
    order: {
      externalId: order.id || null,
      number: order.number || order.id,
      // The time is in UTC but does not say so.
      updatedAt: Date.parse(order.date_modified_gmt.replace(/Z?$/, "Z")) || 0,
      isFirstSnapshot: topic === "order.created",
      isCancelled: order.status === "cancelled" || order.status === "trash",
      customerName: billing ? `${billing.first_name} ${billing.last_name}` : "",
      customerEmail: billing?.email ?? "",
      note: order.customer_note,
      items: (order.line_items ?? []).map(({ id, name, quantity, meta_data }) => ({
        id,
        title: name,
        quantity,
        properties: (meta_data ?? []).map(({ key, value }) => ({ name: key, value })),
      })),
    },
  };
}
