import escapeHtml from "escape-html";
import { z } from "zod";
import { buildBasicAuthorization } from "../../../outbound/open-request.ts";
import { sendRequest, type Reply } from "../../../outbound/send-request.ts";
import { parseStoreReply } from "./parse-reply.ts";
import type { ProofResult, StoreAccount } from "./platform.ts";

async function callApi(
  account: StoreAccount,
  { path, body }: { path: string; body?: string },
): Promise<Reply> {
  const [key, secret] = [account.clientId ?? "", account.clientSecret ?? ""];
  const url = new URL(`${account.storeUrl}/wp-json/wc/v3${path}`);
  const reply = await sendRequest(account.settings, {
    url: url.href,
    headers: buildBasicAuthorization(key, secret),
    body,
  });
  // Some hosts drop the Authorization header, and WooCommerce then treats the caller as anonymous.
  if (reply.statusCode !== 401 || !reply.text.includes("woocommerce_rest_cannot_")) return reply;
  url.searchParams.set("consumer_key", key);
  url.searchParams.set("consumer_secret", secret);
  return sendRequest(account.settings, { url: url.href, body });
}

export async function checkWooCommerceCredentials(account: StoreAccount): Promise<void> {
  parseStoreReply(
    await callApi(account, { path: "/orders?per_page=1&_fields=id" }),
    z.array(z.unknown()),
  );
}

export async function writeWooCommerceNote(
  account: StoreAccount,
  { externalId, note }: ProofResult,
): Promise<void> {
  // WooCommerce shows a note as HTML, and mails it to the customer when `customer_note` is true.
  const body = JSON.stringify({ note: escapeHtml(note), customer_note: false });
  const reply = await callApi(account, {
    path: `/orders/${encodeURIComponent(externalId)}/notes`,
    body,
  });
  parseStoreReply(reply, z.object({}));
}
