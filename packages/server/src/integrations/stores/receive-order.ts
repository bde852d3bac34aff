import { createHmac } from "node:crypto";
import { promisify } from "node:util";
import { ApiError, createNotFoundError } from "@cropmark/contract/http/errors";
import express from "express";
import { isEqualInConstantTime } from "../../crypto/cipher.ts";
import type { Exchange } from "../../http/handlers.ts";
import type { Services } from "../../services.ts";
import { loadActiveConnection } from "../connections/connection.ts";
import { queueDelivery } from "../deliveries/queue-delivery.ts";
import { fitText } from "../fit-text.ts";
import { STORE_PLATFORMS } from "./platforms/platform-table.ts";

const MAX_TOPIC_LENGTH = 60;
const WOOCOMMERCE_PING_PATTERN = /^webhook_id=\d+$/;

const readRawBody = promisify(express.raw({ limit: "5mb", type: () => true }));

/** Verifies and stores a webhook. The order is processed later, so the store gets its answer fast. */
export async function receiveStoreOrder(
  services: Services,
  exchange: Exchange<"receiveStoreOrder">,
): Promise<{ received: true }> {
  const { httpRequest, httpResponse } = exchange;
  const { params } = await exchange.authorize();
  await readRawBody(httpRequest, httpResponse);
  const body: Buffer = httpRequest.body ?? Buffer.alloc(0);
  const payload = new TextDecoder().decode(body);
  // WooCommerce pings, unsigned, when a webhook is saved, which can precede connecting it here.
  if (WOOCOMMERCE_PING_PATTERN.test(payload)) return { received: true };

  const connection = await loadActiveConnection(services, params.id);
  if (connection.kind !== "store") throw createNotFoundError();
  const { signatureHeader, topicHeader } = STORE_PLATFORMS[connection.config.platform];
  const signature = createHmac("sha256", connection.config.secret).update(body).digest("base64");
  if (!isEqualInConstantTime(httpRequest.get(signatureHeader) ?? "", signature)) {
    const message = "A webhook’s signature didn’t match. Check the signing secret.";
    await services
      .database("integrations")
      .where(params)
      .whereNull("lastError")
      .update({ lastError: message });
    throw new ApiError({ code: "unauthenticated", message });
  }

  const topic = fitText(httpRequest.get(topicHeader) ?? "", MAX_TOPIC_LENGTH);
  // The signature identifies the body. WooCommerce's delivery id repeats across orders.
  await queueDelivery(services, {
    integrationId: connection.id,
    direction: "in",
    topic,
    payload,
    deduplicationKey: `${topic} ${signature}`,
  });
  return { received: true };
}
