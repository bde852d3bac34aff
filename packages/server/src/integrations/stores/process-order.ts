import { archiveProject } from "../../projects/archive-project.ts";
import { lockProject } from "../../projects/project-rows.ts";
import type { Services } from "../../services.ts";
import { runJobWrite } from "../../writes/run-write.ts";
import type { Write } from "../../writes/write.ts";
import { toCaller } from "../connections/connection.ts";
import type { DeliveryAttempt, DeliveryResult } from "../deliveries/delivery-attempt.ts";
import { parseJsonPayload } from "../deliveries/parse-payload.ts";
import { TEST_TOPIC } from "../deliveries/queue-delivery.ts";
import { applyOrder } from "./apply-order.ts";
import type { Order, StoreNotice } from "./order.ts";
import { STORE_PLATFORMS } from "./platforms/platform-table.ts";

const TEST_ORDER: Order = {
  externalId: null,
  number: "TEST",
  updatedAt: 0,
  isFirstSnapshot: true,
  isCancelled: false,
  customerName: "",
  customerEmail: "",
  note: "Sent by the test button. You can archive this project.",
  items: [
    { id: "1", title: "Test order", quantity: 1, properties: [{ name: "Text", value: "Hello" }] },
  ],
};

async function archiveDeletedOrder(
  write: Write,
  filter: { integrationId: string; externalId: string },
): Promise<string> {
  // The higher revision keeps a repeat of the last snapshot from restoring the project.
  const [order] = await write
    .database("storeOrders")
    .where(filter)
    .update({ isCancelled: true, revision: write.database.raw("revision + 2") }, "*");
  if (!order) return "Ignored, because the deleted order has no project";
  const { orderNumber } = await lockProject(write, order.projectId);
  await archiveProject(write, order.projectId);
  return `Order ${orderNumber}: deleted, project archived`;
}

export async function processOrderDelivery(
  services: Services,
  attempt: DeliveryAttempt<"store">,
): Promise<DeliveryResult> {
  const { connection, topic, payload } = attempt;
  const notice: StoreNotice =
    topic === TEST_TOPIC
      ? { kind: "order", order: TEST_ORDER }
      : STORE_PLATFORMS[connection.config.platform].parseNotice(topic, parseJsonPayload(payload));
  if (notice.kind === "irrelevant") return { summary: `Ignored, because ${notice.reason}` };
  const summary = await runJobWrite(
    services,
    (write) =>
      notice.kind === "order"
        ? applyOrder(write, { attempt, order: notice.order })
        : archiveDeletedOrder(write, {
            integrationId: connection.id,
            externalId: notice.externalId,
          }),
    { actor: toCaller(connection) },
  );
  return { summary };
}
