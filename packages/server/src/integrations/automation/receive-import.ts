import { createNotFoundError } from "@cropmark/contract/http/errors";
import { IDEMPOTENCY_HEADER } from "@cropmark/contract/http/route";
import { hashToken } from "../../crypto/tokens.ts";
import type { Exchange } from "../../http/handlers.ts";
import type { RateLimit } from "../../rate-limits/rate-limiter.ts";
import type { Services } from "../../services.ts";
import { loadConnection } from "../connections/connection.ts";
import { queueDelivery } from "../deliveries/queue-delivery.ts";
import { parseImport } from "./parse-import.ts";

const IMPORTS_PER_AUTOMATION: RateLimit = {
  name: "automation-imports",
  points: 3000,
  durationSeconds: 60,
  store: "memory",
  message: "This address takes 3,000 requests a minute",
};

export async function receiveImport(
  services: Services,
  exchange: Exchange<"receiveImport">,
): Promise<{ received: true }> {
  const { params, body } = await exchange.authorize();
  const connection = await loadConnection(services, {
    tokenHash: hashToken(params.token),
    active: true,
  });
  if (connection.kind !== "automation") throw createNotFoundError();
  await services.rateLimiter.consume(IMPORTS_PER_AUTOMATION, connection.id);

  const payload = JSON.stringify(body);
  const idempotencyKey = exchange.httpRequest.get(IDEMPOTENCY_HEADER);
  await queueDelivery(services, {
    integrationId: connection.id,
    direction: "in",
    topic: "import",
    payload,
    deduplicationKey: idempotencyKey ? hashToken(idempotencyKey + payload) : undefined,
  });
  // Invalid data is queued before it is refused, so an admin can mend the template and retry it.
  await parseImport(payload, { workspaceId: connection.workspaceId, ...connection.config });
  return { received: true };
}
