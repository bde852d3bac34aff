import { createHmac } from "node:crypto";
import { startHttpStandIn, type ReceivedRequest } from "./http-stand-in.ts";

export const WOOCOMMERCE_SECRET = "woocommercesecret";

const CREDENTIALS = { clientId: "ck_example", clientSecret: "cs_example" };

export function createWooCommerceOrder(overrides: Record<string, unknown> = {}) {
  return {
    id: 727,
    number: "727",
    status: "processing",
    date_modified_gmt: "2027-01-08T15:00:00",
    billing: { first_name: "Robin", last_name: "Vale", email: "customer@example.com" },
    line_items: [
      { id: 315, name: "Poster", quantity: 1, meta_data: [{ id: 1, key: "Text", value: "Hello" }] },
    ],
    ...overrides,
  };
}

export function signWooCommerceWebhook(order: object, topic = "order.created") {
  const body = JSON.stringify(order);
  const headers = {
    "Content-Type": "application/json",
    "X-WC-Webhook-Topic": topic,
    // WooCommerce gives every webhook that it sends within one second the same id.
    "X-WC-Webhook-Delivery-ID": "one-second",
    "X-WC-Webhook-Signature": createHmac("sha256", WOOCOMMERCE_SECRET)
      .update(body)
      .digest("base64"),
  };
  return { method: "POST", headers, body };
}

/** WooCommerce's REST API, as far as listing orders and adding a note go. */
export async function startWooCommerceStore({ dropsAuthorizationHeader = false } = {}) {
  const notes: { orderId: string; note: string; customer_note: boolean }[] = [];

  function isAuthenticated({ headers, url: { searchParams } }: ReceivedRequest) {
    const expected = `${CREDENTIALS.clientId}:${CREDENTIALS.clientSecret}`;
    if (!dropsAuthorizationHeader && headers.authorization === `Basic ${btoa(expected)}`)
      return true;
    return (
      `${searchParams.get("consumer_key")}:${searchParams.get("consumer_secret")}` === expected
    );
  }

  const host = await startHttpStandIn((request) => {
    const match = /^\/wp-json\/wc\/v3\/orders(?:\/(\d+)\/notes)?$/.exec(request.url.pathname);
    if (!match) return { body: "<!doctype html><title>Shop</title>" };
    if (!isAuthenticated(request))
      return { status: 401, json: { code: "woocommerce_rest_cannot_view" } };
    if (request.method === "GET") return { json: [] };
    notes.push({ orderId: match[1], ...JSON.parse(request.text) });
    return { status: 201, json: { id: notes.length } };
  });
  return { ...host, notes, writeBackConfig: { storeUrl: host.url, ...CREDENTIALS } };
}
