import { randomBytes } from "node:crypto";
import { createConflictError } from "@cropmark/contract/http/errors";
import { buildApiUrl } from "@cropmark/contract/http/route-path";
import type { IntegrationInput } from "@cropmark/contract/integrations/configs";
import { integrationRoutes } from "@cropmark/contract/integrations/routes";
import type { Integration } from "@cropmark/contract/integrations/schemas";
import type { Knex } from "knex";
import { generateToken, hashToken, TOKEN_PREFIXES } from "../../crypto/tokens.ts";
import { lockWorkspace } from "../../workspaces/workspace-rows.ts";
import type { Write } from "../../writes/write.ts";
import { chooseOrderPrefix } from "../stores/order-prefix.ts";
import { findConnections, loadConnection, type Setup } from "./connection.ts";
import { maskSecret, presentIntegration } from "./present-integration.ts";
import { buildSetupColumns } from "./setup-columns.ts";

const MAX_INTEGRATIONS_PER_WORKSPACE = 200;

interface NewIntegration {
  workspaceId: string;
  input: IntegrationInput;
  apiKeyId?: string;
}

interface Credential {
  token?: string;
  signingSecret?: string;
  shownOnce?: Pick<Integration, "secret" | "webhookUrl">;
}

function generateCredential(write: Write, { kind, config }: IntegrationInput): Credential {
  if (kind === "api_key") {
    const token = generateToken(TOKEN_PREFIXES.integration);
    return { token, shownOnce: { secret: token } };
  }
  if (kind !== "automation") return {};
  if (config.direction === "out") {
    const signingSecret = `whsec_${randomBytes(24).toString("base64")}`;
    return { signingSecret, shownOnce: { secret: signingSecret } };
  }
  // Without a prefix, this token is never accepted as a bearer token.
  const token = generateToken();
  const webhookUrl = buildApiUrl(write.settings.publicUrl, {
    route: integrationRoutes.receiveImport,
    params: { token },
  });
  return { token, shownOnce: { webhookUrl } };
}

/** The caller chooses the id, and authorship is stored as an id alone. */
async function assertNotPersonId(database: Knex, id: string): Promise<void> {
  for (const table of ["users", "guests", "reviewers"]) {
    if (await database(table).where({ id }).first("id")) {
      throw createConflictError("This Idempotency-Key is already in use");
    }
  }
}

export async function createIntegration(
  write: Write,
  { workspaceId, input, apiKeyId }: NewIntegration,
): Promise<Integration> {
  const { database, key: id } = write;
  await assertNotPersonId(database, id);
  // Serialises creation, so that the count and the order prefixes are checked against every row.
  await lockWorkspace(write, workspaceId);
  const siblings = await findConnections(write, { workspaceId });
  if (siblings.length >= MAX_INTEGRATIONS_PER_WORKSPACE) {
    throw createConflictError(
      `A workspace can have ${MAX_INTEGRATIONS_PER_WORKSPACE} integrations. Revoke one first.`,
    );
  }

  const { token, signingSecret, shownOnce } = generateCredential(write, input);
  const setup: Setup = { ...input, signingSecret, tokenHint: token && maskSecret(token) };
  if (setup.kind === "store") {
    const orderPrefix = await chooseOrderPrefix(database, {
      workspaceId,
      siblings,
      requested: setup.config.orderPrefix,
    });
    setup.config = { ...setup.config, orderPrefix };
  }
  const columns = buildSetupColumns(write, setup);
  await database("integrations").insert({
    ...columns,
    id,
    workspaceId,
    apiKeyId,
    tokenHash: token && hashToken(token),
  });
  write.recordEvent(
    { workspaceId, projectId: null },
    { type: "integration.created", payload: { integrationId: id, name: columns.name } },
  );
  return { ...presentIntegration(write, await loadConnection(write, { id })), ...shownOnce };
}
