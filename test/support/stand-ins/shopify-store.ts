import { createHmac, randomUUID } from "node:crypto";
import { startHttpStandIn, type ReceivedRequest } from "./http-stand-in.ts";

export const SHOPIFY_SECRET = "shopify-signing-secret";

const CREDENTIALS = { clientId: "client-id", clientSecret: "client-secret" };
const MAX_TAG_LENGTH = 40;

export function createShopifyOrder({
  properties = {},
  ...overrides
}: Record<string, unknown> & { properties?: Record<string, string> } = {}) {
  return {
    admin_graphql_api_id: "gid://shopify/Order/820982911946154508",
    name: "#1001",
    email: "customer@example.com",
    updated_at: "2027-01-08T10:00:00-05:00",
    cancelled_at: null,
    customer: { first_name: "Robin", last_name: "Vale" },
    line_items: [
      {
        admin_graphql_api_id: "gid://shopify/LineItem/866550311766439020",
        name: "Mug - White",
        quantity: 2,
        properties: Object.entries(properties).map(([name, value]) => ({ name, value })),
      },
    ],
    ...overrides,
  };
}

export function signShopifyWebhook(
  order: object,
  { topic = "orders/create", secret = SHOPIFY_SECRET } = {},
) {
  const body = JSON.stringify(order);
  const headers = {
    "Content-Type": "application/json",
    "X-Shopify-Topic": topic,
    "X-Shopify-Webhook-Id": randomUUID(),
    "X-Shopify-Hmac-Sha256": createHmac("sha256", secret).update(body).digest("base64"),
  };
  return { method: "POST" as const, headers, body };
}

/** Shopify's Admin API, as far as the client credentials grant and tagging an order go. */
export async function startShopifyStore({ scopes = ["write_orders"] } = {}) {
  const accessToken = randomUUID();
  const tagsByOrderId = new Map<string, string[]>();

  function issueToken({ text }: ReceivedRequest) {
    const { client_id, client_secret, grant_type } = JSON.parse(text);
    const isValid =
      grant_type === "client_credentials" &&
      client_id === CREDENTIALS.clientId &&
      client_secret === CREDENTIALS.clientSecret;
    return isValid
      ? { json: { access_token: accessToken, expires_in: 86_399 } }
      : { status: 400, json: { error: "invalid_client" } };
  }

  function runOperation({ text }: ReceivedRequest) {
    const { query, variables } = JSON.parse(text);
    if (query.includes("accessScopes"))
      return { currentAppInstallation: { accessScopes: scopes.map((handle) => ({ handle })) } };
    const { id, tags, outdatedTags } = variables as {
      id: string;
      tags: string[];
      outdatedTags: string[];
    };
    if (
      !/^gid:\/\/shopify\/Order\/\d+$/.test(id) ||
      tags.some((tag) => tag.length > MAX_TAG_LENGTH)
    ) {
      return { tagsAdd: { userErrors: [{ message: "Invalid id or tag" }] } };
    }
    const keptTags = (tagsByOrderId.get(id) ?? []).filter((tag) => !outdatedTags.includes(tag));
    tagsByOrderId.set(id, [...new Set([...keptTags, ...tags])]);
    return { tagsRemove: { userErrors: [] }, tagsAdd: { userErrors: [] } };
  }

  const host = await startHttpStandIn((request) => {
    const { pathname } = request.url;
    if (pathname === "/admin/oauth/access_token") return issueToken(request);
    if (!/^\/admin\/api\/\d{4}-(01|04|07|10)\/graphql\.json$/.test(pathname))
      return { status: 404 };
    if (request.headers["x-shopify-access-token"] !== accessToken) return { status: 401 };
    return { json: { data: runOperation(request) } };
  });
  return { ...host, tagsByOrderId, writeBackConfig: { storeUrl: host.url, ...CREDENTIALS } };
}
