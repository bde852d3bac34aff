import { createHmac, randomUUID } from "node:crypto";
import { encodePng } from "../artwork/encode-png.ts";
import { drawShirtMockup } from "../artwork/shirt-mockup.ts";
import { createNodeClient } from "../scenario/client.ts";
import { uploadVersion } from "../scenario/proofs.ts";
import { waitUntil } from "../scenario/wait-until.ts";
import { addIntegration } from "./integrations.ts";
import type { Studio } from "./studio.ts";

const ORDER = {
  admin_graphql_api_id: "gid://shopify/Order/1042",
  name: "#1042",
  email: "robin.vale@example.com",
  customer: { first_name: "Robin", last_name: "Vale" },
  note: "We need them for the race on the 20th.",
  line_items: [
    {
      admin_graphql_api_id: "gid://shopify/LineItem/1",
      name: "Ridge Runners T-shirt",
      quantity: 40,
      properties: [{ name: "Colour", value: "Teal" }],
    },
  ],
};

async function sendOrderWebhook(studio: Studio): Promise<void> {
  const secret = randomUUID();
  const { webhookUrl = "" } = await addIntegration(studio, {
    kind: "store",
    config: { name: "Fieldnote print shop", platform: "shopify", secret },
  });
  const body = JSON.stringify({ ...ORDER, updated_at: new Date().toISOString() });
  const headers = {
    "Content-Type": "application/json",
    "X-Shopify-Topic": "orders/create",
    "X-Shopify-Hmac-Sha256": createHmac("sha256", secret).update(body).digest("base64"),
  };
  const response = await fetch(webhookUrl, { method: "POST", headers, body });
  if (!response.ok) throw new Error(`The sample order's webhook returned ${response.status}`);
}

/** A Shopify order, looked up with an API key, whose mockup has yet to be sent to its customer. */
export async function seedShirtOrder(studio: Studio): Promise<void> {
  await sendOrderWebhook(studio);
  const apiKey = await addIntegration(studio, {
    kind: "api_key",
    config: { name: "Production planner", access: "read" },
  });
  const api = createNodeClient(studio.server.url, apiKey.secret);
  const project = await waitUntil(`the project of order ${ORDER.name}`, async () => {
    const input = { params: { id: studio.workspace.id }, query: { q: ORDER.name } };
    const [match] = await api.listAll("listProjects", input);
    return match;
  });
  const file = { name: "Shirt mockup.png", content: await encodePng(drawShirtMockup()) };
  await uploadVersion(studio.sam, { projectId: project.id, file });
}
