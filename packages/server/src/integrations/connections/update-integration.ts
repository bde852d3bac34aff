import { createFieldError } from "@cropmark/contract/http/errors";
import { integrationInputSchema } from "@cropmark/contract/integrations/configs";
import type { Integration } from "@cropmark/contract/integrations/schemas";
import { omit } from "es-toolkit";
import { requireRow } from "../../database/rows.ts";
import type { ApiRequest } from "../../http/api-request.ts";
import type { Exchange } from "../../http/handlers.ts";
import { parseInput } from "../../http/parse-request.ts";
import type { Services } from "../../services.ts";
import type { Write } from "../../writes/write.ts";
import { checkTemplate } from "../automation/preview-template.ts";
import { decryptConnection, loadConnection, queryConnections, type Setup } from "./connection.ts";
import { presentIntegration } from "./present-integration.ts";
import { buildSetupColumns } from "./setup-columns.ts";

type Config = Record<string, unknown>;

const IMMUTABLE_FIELDS = ["direction", "platform", "orderPrefix"];
const RECEIVER_CREDENTIAL_FIELDS = ["headerValue", "clientId", "clientSecret", "accessToken"];

function getReceiverOrigin(config: Config): string | undefined {
  return URL.parse(String("platform" in config ? config.storeUrl : config.url))?.origin;
}

function mergeConfig(current: Config, changes: Config): Config {
  const merged = { ...current, ...changes };
  const field = IMMUTABLE_FIELDS.find((name) => merged[name] !== current[name]);
  if (field) throw createFieldError({ field: `config.${field}`, message: "This can’t be changed" });
  // Otherwise a masked credential could be read by pointing the integration at one's own server.
  const isSameReceiver = getReceiverOrigin(merged) === getReceiverOrigin(current);
  return isSameReceiver ? merged : { ...omit(current, RECEIVER_CREDENTIAL_FIELDS), ...changes };
}

function applyChanges({ kind, config, signingSecret, tokenHint }: Setup, changes: Config): Setup {
  const input = parseInput(integrationInputSchema, { kind, config: mergeConfig(config, changes) });
  return { ...input, signingSecret, tokenHint };
}

async function saveChanges(
  write: Write,
  { params, body, grant }: ApiRequest<"updateIntegration">,
): Promise<Integration> {
  const row = requireRow(await queryConnections(write.database, params).forNoKeyUpdate());
  const setup = applyChanges(decryptConnection(write, row), body.config);
  const columns = buildSetupColumns(write, setup);
  await write
    .database("integrations")
    .where(params)
    .update({ ...columns, active: true, lastError: null });
  write.recordEvent(grant, {
    type: "integration.updated",
    payload: { integrationId: params.id, name: columns.name },
  });
  return presentIntegration(write, await loadConnection(write, params));
}

export async function updateIntegration(
  services: Services,
  exchange: Exchange<"updateIntegration">,
): Promise<Integration> {
  const { params, body, grant } = await exchange.authorize();
  const { kind, config } = applyChanges(await loadConnection(services, params), body.config);
  if (kind === "automation")
    await checkTemplate(services, { ...config, workspaceId: grant.workspaceId });
  return exchange.runWrite(saveChanges);
}
