import type { List } from "@cropmark/contract/http/pagination";
import { automationConfigSchema } from "@cropmark/contract/integrations/configs";
import type { Integration } from "@cropmark/contract/integrations/schemas";
import type { WebhookEvent } from "@cropmark/contract/integrations/webhook-event";
import { requireRow } from "../../database/rows.ts";
import type { ApiRequest } from "../../http/api-request.ts";
import type { Exchange } from "../../http/handlers.ts";
import { parseInput } from "../../http/parse-request.ts";
import type { Services } from "../../services.ts";
import type { Write } from "../../writes/write.ts";
import { createIntegration } from "../connections/create-integration.ts";
import { revokeIntegration } from "../connections/revoke-integration.ts";
import {
  buildWebhookEvent,
  loadWebhookProject,
  type ProjectEvent,
} from "../events/webhook-event.ts";
import { checkTemplate } from "./preview-template.ts";

const SAMPLE_COUNT = 3;

export async function subscribeHook(
  services: Services,
  exchange: Exchange<"subscribeHook">,
): Promise<Integration> {
  const { caller, body } = await exchange.authorize();
  const { id: apiKeyId, workspaceId } = caller;
  const config = { ...parseInput(automationConfigSchema, body), name: body.name ?? caller.name };
  await checkTemplate(services, { ...config, workspaceId });
  return exchange.runWrite((write) =>
    createIntegration(write, { workspaceId, apiKeyId, input: { kind: "automation", config } }),
  );
}

export async function unsubscribeHook(
  write: Write,
  { caller, params }: ApiRequest<"unsubscribeHook">,
): Promise<void> {
  const hook = requireRow(
    await write.database("integrations").where({ id: params.id, apiKeyId: caller.id }),
  );
  await revokeIntegration(write, hook);
}

export async function listHookSamples(
  services: Services,
  { caller, query }: ApiRequest<"listHookSamples">,
): Promise<List<WebhookEvent>> {
  const events = await services
    .database("activityEvents")
    .where({ workspaceId: caller.workspaceId, ...query })
    .whereNotNull("projectId")
    .orderByRaw("transaction_id desc, sequence desc")
    .limit(SAMPLE_COUNT)
    .select<ProjectEvent[]>();
  const items = await Promise.all(
    events.map(async (event) => {
      const project = await loadWebhookProject(services, event.projectId);
      return buildWebhookEvent(services, { event, project, caller });
    }),
  );
  return { items, nextCursor: null };
}
