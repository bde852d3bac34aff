import { ApiError } from "@cropmark/contract/http/errors";
import { DEFAULT_IMPORT_SAMPLE } from "@cropmark/contract/integrations/ready-templates";
import type { ApiRequest } from "../../http/api-request.ts";
import type { RateLimit } from "../../rate-limits/rate-limiter.ts";
import type { Write } from "../../writes/write.ts";
import { queueDelivery, TEST_TOPIC, type NewDelivery } from "../deliveries/queue-delivery.ts";
import { createSampleEvent } from "../events/sample-event.ts";
import { loadConnection, reactivateConnection, type Connection } from "./connection.ts";

const TESTS_PER_WORKSPACE: RateLimit = {
  name: "integration-tests",
  points: 60,
  durationSeconds: 60,
  message: "You can send 60 tests a minute. Try again shortly.",
};

type TestDelivery = Pick<NewDelivery, "direction" | "payload" | "summary">;

function listTestDeliveries(
  write: Write,
  { kind, config, workspaceId }: Connection,
): TestDelivery[] {
  if (kind === "api_key") {
    throw new ApiError({ code: "invalid", message: "Test an API key by calling GET /key with it" });
  }
  if (kind === "store") {
    const order: TestDelivery = { direction: "in", payload: "", summary: "Test order" };
    const check: TestDelivery = {
      direction: "out",
      payload: "",
      summary: "Check of the store's credentials",
    };
    return config.storeUrl ? [order, check] : [order];
  }
  if (kind === "automation" && config.direction === "in") {
    return [
      { direction: "in", payload: config.sample ?? DEFAULT_IMPORT_SAMPLE, summary: "Test import" },
    ];
  }
  const event = createSampleEvent(write, workspaceId);
  return [{ direction: "out", payload: JSON.stringify(event), summary: "Test message" }];
}

export async function testIntegration(
  write: Write,
  { params }: ApiRequest<"testIntegration">,
): Promise<void> {
  const connection = await loadConnection(write, params);
  await write.rateLimiter.consume(TESTS_PER_WORKSPACE, connection.workspaceId);
  await reactivateConnection(write.database, connection.id);
  for (const delivery of listTestDeliveries(write, connection)) {
    await queueDelivery(write, { ...delivery, integrationId: connection.id, topic: TEST_TOPIC });
  }
}
