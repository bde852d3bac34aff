import { ApiError } from "@cropmark/contract/http/errors";
import { findReviewerByEmail } from "../../approvals/reviewer-rows.ts";
import { archiveProject, restoreProject } from "../../projects/archive-project.ts";
import { createProject } from "../../projects/create-project.ts";
import type { ProjectRow } from "../../projects/tables.ts";
import { updateProjectDetails } from "../../projects/update-details.ts";
import type { Write } from "../../writes/write.ts";
import type { DeliveryAttempt } from "../deliveries/delivery-attempt.ts";
import { fitText } from "../fit-text.ts";
import { queueFileImports } from "../imports/queue-file-imports.ts";
import { reopenIfDecided } from "../imports/reopen-if-decided.ts";
import { sendProofWhenReady } from "../imports/send-when-ready.ts";
import type { StoreOrderRow } from "../tables.ts";
import { describeOrder, type OrderContent } from "./describe-order.ts";
import { getRevision, type Order } from "./order.ts";
import { replaceCustomer } from "./replace-customer.ts";

const MAX_ORDER_NUMBER_LENGTH = 80;

interface OrderUpdate {
  attempt: DeliveryAttempt<"store">;
  project: ProjectRow;
  content: OrderContent;
  previous: StoreOrderRow | undefined;
}

/** Replaces the order's earlier text, and keeps whatever the team wrote around it. */
function mergeDescription({
  project: { description },
  content,
  previous,
}: OrderUpdate): string | null {
  if (previous?.description === content.description || description === content.description)
    return description;
  if (previous && description?.includes(previous.description)) {
    return description.replace(previous.description, () => content.description);
  }
  return description
    ? `${content.description}\n\nEarlier description:\n${description}`
    : content.description;
}

async function updateProject(write: Write, update: OrderUpdate): Promise<void> {
  const { project, content, previous } = update;
  const name = project.name === previous?.name ? content.name : project.name;
  await updateProjectDetails(write, {
    project,
    details: { name, description: mergeDescription(update) },
  });
  if (previous && previous.personalisation !== content.personalisation)
    await reopenIfDecided(write, project);
}

async function prepareProof(
  write: Write,
  { attempt, project, content, previous }: OrderUpdate,
): Promise<void> {
  const { customer, artwork } = content;
  const projectId = project.id;
  await queueFileImports(write, { projectId, attempt, sources: artwork });
  if (!customer) return;
  await replaceCustomer(write, {
    project,
    customer,
    previousEmail: previous?.customerEmail ?? null,
  });
  const { id: integrationId, config } = attempt.connection;
  if (!config.autoSend || project.createdBy !== integrationId || artwork.length === 0) return;
  const reviewer = await findReviewerByEmail(write.database, { projectId, email: customer.email });
  if (reviewer?.isHeld) await sendProofWhenReady(write, projectId);
}

/** Upserts the order's project unless a newer snapshot has been applied. Gives a summary. */
export async function applyOrder(
  write: Write,
  { attempt, order }: { attempt: DeliveryAttempt<"store">; order: Order },
): Promise<string> {
  if (!order.number) throw new ApiError({ code: "invalid", message: "The order has no number" });
  const { database } = write;
  const { id: integrationId, workspaceId, config } = attempt.connection;
  const orderNumber = fitText(`${config.orderPrefix}${order.number}`, MAX_ORDER_NUMBER_LENGTH);
  const content = describeOrder(order);
  const { name, description, personalisation } = content;
  const revision = getRevision(order);

  const existing = await database("projects")
    .where({ workspaceId, orderNumber })
    .forNoKeyUpdate()
    .first();
  const previous =
    existing && (await database("storeOrders").where({ projectId: existing.id }).first());
  if (previous && previous.revision > revision)
    return `Order ${orderNumber}: ignored, because newer data came first`;
  if (existing?.status === "archived" && !previous?.isCancelled)
    return `Order ${orderNumber}: ignored, because its project is archived`;

  let project =
    existing ??
    (await createProject(write, {
      workspaceId,
      orderNumber,
      name,
      description,
      createdBy: integrationId,
    }));
  const { externalId, isCancelled } = order;
  const snapshot = {
    projectId: project.id,
    integrationId,
    externalId,
    revision,
    isCancelled,
    name,
    description,
    personalisation,
  };
  if (isCancelled) {
    // The project keeps its last content, so a revived order is compared with what was proofed.
    await database("storeOrders")
      .insert(snapshot)
      .onConflict("projectId")
      .merge(["revision", "isCancelled"]);
    await archiveProject(write, project.id);
    return `Order ${orderNumber}: cancelled, project archived`;
  }

  const customerEmail = content.customer?.email ?? previous?.customerEmail ?? null;
  await database("storeOrders")
    .insert({ ...snapshot, customerEmail })
    .onConflict("projectId")
    .merge();
  if (project.status === "archived") project = await restoreProject(write, project.id);
  await updateProject(write, { attempt, project, content, previous });
  await prepareProof(write, { attempt, project, content, previous });
  return `Order ${orderNumber}: project ${existing ? "updated" : "created"}`;
}
