import type { List } from "@cropmark/contract/http/pagination";
import { deliverySchema, type Delivery } from "@cropmark/contract/integrations/schemas";
import { paginateQuery } from "../../database/pagination.ts";
import { requireRow } from "../../database/rows.ts";
import type { ApiRequest } from "../../http/api-request.ts";
import type { Services } from "../../services.ts";
import type { Write } from "../../writes/write.ts";
import { reactivateConnection } from "../connections/connection.ts";
import { scheduleDrain } from "./queue-delivery.ts";

// Leaves out the payload, which can be megabytes.
const LISTED_COLUMNS = [...deliverySchema.keyof().options, "sequence"];

export function listDeliveries(
  { database }: Services,
  { params, query }: ApiRequest<"listDeliveries">,
): Promise<List<Delivery>> {
  const deliveries = database("deliveries")
    .where({ integrationId: params.id })
    .select(LISTED_COLUMNS);
  if (query.state) deliveries.where({ state: query.state });
  return paginateQuery(deliveries, { ...query, orderBy: ["sequence"], direction: "desc" });
}

export async function retryDelivery(
  write: Write,
  { params }: ApiRequest<"retryDelivery">,
): Promise<Delivery> {
  const { database } = write;
  await reactivateConnection(database, params.id);
  const delivery = requireRow(
    await database("deliveries")
      .where({ id: params.deliveryId, integrationId: params.id })
      .update({ state: "queued", lastError: null, nextAttemptAt: database.fn.now() }, "*"),
  );
  await scheduleDrain(write, delivery);
  return deliverySchema.parse(delivery);
}
