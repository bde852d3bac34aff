import { z } from "zod";
import { parseInput } from "../../../http/parse-request.ts";
import {
  looseTextSchema as text,
  MAX_ITEM_PROPERTIES,
  MAX_ORDER_ITEMS,
  quantitySchema,
  type StoreNotice,
} from "../order.ts";

// Some apps send properties as an object instead of a list.
const propertiesSchema = z.union([
  z.array(z.object({ name: text, value: z.unknown().default(null) })).max(MAX_ITEM_PROPERTIES),
  z
    .record(z.string(), z.unknown())
    .transform((values) => Object.entries(values).map(([name, value]) => ({ name, value }))),
]);

// `admin_graphql_api_id` is preferred to `id`, whose 64 bits JSON.parse rounds.
const itemSchema = z.object({
  id: text,
  admin_graphql_api_id: text,
  name: text,
  title: text,
  quantity: quantitySchema,
  current_quantity: z.number().nullish(),
  properties: propertiesSchema.nullish(),
});

const orderSchema = z.object({
  admin_graphql_api_id: text,
  name: text,
  order_number: text,
  updated_at: text,
  cancelled_at: text,
  email: text,
  contact_email: text,
  note: text,
  customer: z.object({ first_name: text, last_name: text, email: text }).nullish(),
  line_items: z.array(itemSchema).max(MAX_ORDER_ITEMS).nullish(),
});

const ORDER_TOPIC_PATTERN = /^(orders\/(create|updated|paid|cancelled|(partially_)?fulfilled))?$/;

export function parseShopifyNotice(topic: string, body: unknown): StoreNotice {
  if (!ORDER_TOPIC_PATTERN.test(topic)) return { kind: "irrelevant", reason: "it holds no order" };
  const { customer, ...order } = parseInput(orderSchema, body);
  const items = (order.line_items ?? []).map((item) => ({
    id: item.admin_graphql_api_id || item.id,
    title: item.name || item.title,
    // An item that an edit removed stays in the list with a current quantity of 0.
    quantity: order.cancelled_at ? item.quantity : (item.current_quantity ?? item.quantity),
    properties: item.properties ?? [],
  }));
  return {
    kind: "order",
    order: {
      externalId: order.admin_graphql_api_id || null,
      number: order.name || (order.order_number && `#${order.order_number}`),
      updatedAt: Date.parse(order.updated_at) || 0,
      isFirstSnapshot: topic === "orders/create",
      isCancelled: order.cancelled_at !== "",
      customerName: customer ? `${customer.first_name} ${customer.last_name}` : "",
      customerEmail: order.email || order.contact_email || (customer?.email ?? ""),
      note: order.note,
      items: items.filter((item) => item.quantity > 0),
    },
  };
}
