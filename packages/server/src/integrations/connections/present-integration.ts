import { buildApiUrl } from "@cropmark/contract/http/route-path";
import { SECRET_FIELDS } from "@cropmark/contract/integrations/configs";
import { integrationRoutes } from "@cropmark/contract/integrations/routes";
import { integrationSchema, type Integration } from "@cropmark/contract/integrations/schemas";
import type { Services } from "../../services.ts";
import type { Connection } from "./connection.ts";

const MIN_LENGTH_FOR_HINT = 20;

export function maskSecret(secret: string): string {
  return `••••${secret.length < MIN_LENGTH_FOR_HINT ? "••••" : secret.slice(-4)}`;
}

function maskUrl(url: string): string {
  const { host, pathname, search } = new URL(url);
  return `${host}/${maskSecret(pathname + search)}`;
}

function maskSecrets({ config, signingSecret, tokenHint }: Connection): Record<string, string> {
  const maskedSecrets: Record<string, string> = tokenHint ? { token: tokenHint } : {};
  for (const [field, value] of Object.entries({ secret: signingSecret, ...config })) {
    if (!SECRET_FIELDS.has(field) || typeof value !== "string") continue;
    maskedSecrets[field] = field === "url" ? maskUrl(value) : maskSecret(value);
  }
  return maskedSecrets;
}

export function presentIntegration({ settings }: Services, connection: Connection): Integration {
  const storeTarget = { route: integrationRoutes.receiveStoreOrder, params: { id: connection.id } };
  // Parsing drops the secrets before the result can be kept in an idempotency receipt.
  return integrationSchema.parse({
    ...connection,
    maskedSecrets: maskSecrets(connection),
    webhookUrl:
      connection.kind === "store" ? buildApiUrl(settings.publicUrl, storeTarget) : undefined,
  });
}
