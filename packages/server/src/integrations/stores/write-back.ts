import { getProjectPath } from "@cropmark/contract/app-paths";
import type { EventType } from "@cropmark/contract/event-table";
import { loadCurrentVersions } from "../../approvals/load-review.ts";
import { loadProject } from "../../projects/project-rows.ts";
import type { ProjectRow } from "../../projects/tables.ts";
import type { Services } from "../../services.ts";
import type { Write } from "../../writes/write.ts";
import type { Connection } from "../connections/connection.ts";
import type { DeliveryAttempt, DeliveryResult } from "../deliveries/delivery-attempt.ts";
import { queueDelivery, TEST_TOPIC } from "../deliveries/queue-delivery.ts";
import type { ProjectEvent } from "../events/webhook-event.ts";
import type { StoreOrderRow } from "../tables.ts";
import { STORE_PLATFORMS } from "./platforms/platform-table.ts";
import type { ProofResult } from "./platforms/platform.ts";

const RESULT_EVENTS = new Set<EventType>([
  "project.approved",
  "project.approval_lost",
  "project.changes_requested",
]);
/** These can end a request for changes, which has no event of its own. */
const REVISION_EVENTS = new Set<EventType>([
  "version.created",
  "project.reopened",
  "decision.created",
  "reviewer.removed",
  "asset.withdrawn",
]);

const STATUS_PHRASES = {
  active: "Proof is in review again",
  changes_requested: "Changes requested on the proof",
  approved: "Proof approved",
};

/** Stands for the note from the start of a request until it succeeds: it may take effect anyway. */
const UNKNOWN_NOTE = "";

function mayShowChangeRequest({ reportedNote }: StoreOrderRow): boolean {
  if (reportedNote === null) return false;
  return reportedNote === UNKNOWN_NOTE || reportedNote.startsWith(STATUS_PHRASES.changes_requested);
}

export async function queueWriteBack(
  write: Write,
  { connection, event }: { connection: Connection<"store">; event: ProjectEvent },
): Promise<void> {
  const { projectId, type } = event;
  if (!connection.config.storeUrl || !(RESULT_EVENTS.has(type) || REVISION_EVENTS.has(type)))
    return;
  const order = await write
    .database("storeOrders")
    .where({ projectId, integrationId: connection.id })
    .first();
  if (!order?.externalId) return;
  if (!RESULT_EVENTS.has(type) && !mayShowChangeRequest(order)) return;
  const { orderNumber } = await loadProject(write.database, projectId);
  await queueDelivery(write, {
    integrationId: connection.id,
    direction: "out",
    topic: type,
    summary: `Order ${orderNumber}: result for the store`,
    payload: projectId,
  });
}

async function describeResult(
  { database, settings }: Services,
  project: ProjectRow,
): Promise<Omit<ProofResult, "externalId">> {
  const reviewStatus = project.statusBeforeArchive ?? project.status;
  const status = reviewStatus === "archived" ? "active" : reviewStatus;
  const versions = await loadCurrentVersions(database, project.id);
  const files = versions
    .map(({ fileName, versionNumber }) => `${fileName} (v${versionNumber})`)
    .join(", ");
  return {
    status,
    note: `${STATUS_PHRASES[status]}: ${files}. ${settings.publicUrl}${getProjectPath({ projectId: project.id })}`,
  };
}

/** Writes the project's status as it is now, so that a late retry cannot report an old approval. */
export async function writeBackResult(
  services: Services,
  { connection: { config }, topic, payload: projectId }: DeliveryAttempt<"store">,
): Promise<DeliveryResult> {
  const { database, settings } = services;
  if (!config.storeUrl) return { summary: "Skipped, because the store's credentials were removed" };
  const platform = STORE_PLATFORMS[config.platform];
  const account = {
    ...config,
    settings,
    storeUrl: config.storeUrl.replace(/\/(admin\/?|wp-admin\/?)?$/, ""),
  };
  if (topic === TEST_TOPIC) {
    await platform.checkCredentials(account);
    return {};
  }

  const project = await loadProject(database, projectId);
  const order = await database("storeOrders").where({ projectId }).first();
  const result = await describeResult(services, project);
  if (order?.externalId && order.reportedNote !== result.note) {
    await database("storeOrders").where({ projectId }).update({ reportedNote: UNKNOWN_NOTE });
    await platform.writeResult(account, { ...result, externalId: order.externalId });
    await database("storeOrders").where({ projectId }).update({ reportedNote: result.note });
  }
  return {
    summary: `Order ${project.orderNumber}: told the store “${STATUS_PHRASES[result.status]}”`,
  };
}
