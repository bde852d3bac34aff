import { DEFAULT_SHOPIFY_API_VERSION } from "@cropmark/contract/integrations/configs";
import { z } from "zod";
import { OutboundError } from "../../../outbound/errors.ts";
import { sendRequest } from "../../../outbound/send-request.ts";
import { fitText } from "../../fit-text.ts";
import { parseStoreReply } from "./parse-reply.ts";
import type { ProofResult, StoreAccount } from "./platform.ts";

const TAGS_BY_STATUS = {
  active: "proof-in-review",
  changes_requested: "proof-changes-requested",
  approved: "proof-approved",
};

// `orderUpdate` would overwrite the shop's own tags.
const REPLACE_TAG_MUTATION = `
  mutation ReplaceProofTag($id: ID!, $tags: [String!]!, $outdatedTags: [String!]!) {
    tagsRemove(id: $id, tags: $outdatedTags) { userErrors { message } }
    tagsAdd(id: $id, tags: $tags) { userErrors { message } }
  }`;

const SCOPES_QUERY = "query AccessScopes { currentAppInstallation { accessScopes { handle } } }";

const errorSchema = z.object({
  message: z.string(),
  extensions: z.object({ code: z.string().optional() }).nullish(),
});

const envelopeSchema = z.object({
  data: z.unknown().optional(),
  errors: z.array(errorSchema).nullish(),
});

const mutationResultsSchema = z.record(
  z.string(),
  z.object({ userErrors: z.array(errorSchema) }).nullable(),
);

const scopesSchema = z.object({
  currentAppInstallation: z.object({ accessScopes: z.array(z.object({ handle: z.string() })) }),
});

/** Shopify reports errors, even throttling, with status 200. */
function throwFirstError([error]: z.infer<typeof errorSchema>[]): void {
  if (!error) return;
  const isTemporary = ["THROTTLED", "INTERNAL_SERVER_ERROR"].includes(error.extensions?.code ?? "");
  throw new OutboundError(`Shopify answered: ${fitText(error.message, 200)}`, {
    kind: isTemporary ? "temporary" : "permanent",
  });
}

async function requestAccessToken({
  settings,
  storeUrl,
  clientId,
  clientSecret,
}: StoreAccount): Promise<string> {
  const body = JSON.stringify({
    client_id: clientId,
    client_secret: clientSecret,
    grant_type: "client_credentials",
  });
  const reply = await sendRequest(settings, { url: `${storeUrl}/admin/oauth/access_token`, body });
  return parseStoreReply(reply, z.object({ access_token: z.string() })).access_token;
}

async function runOperation(
  account: StoreAccount,
  operation: { query: string; variables?: object },
): Promise<unknown> {
  const reply = await sendRequest(account.settings, {
    url: `${account.storeUrl}/admin/api/${account.apiVersion ?? DEFAULT_SHOPIFY_API_VERSION}/graphql.json`,
    headers: {
      "x-shopify-access-token": account.accessToken ?? (await requestAccessToken(account)),
    },
    body: JSON.stringify(operation),
  });
  const { data, errors } = parseStoreReply(reply, envelopeSchema);
  throwFirstError(errors ?? []);
  return data;
}

export async function checkShopifyCredentials(account: StoreAccount): Promise<void> {
  const { currentAppInstallation } = scopesSchema.parse(
    await runOperation(account, { query: SCOPES_QUERY }),
  );
  if (currentAppInstallation.accessScopes.some(({ handle }) => handle === "write_orders")) return;
  throw new OutboundError("The Shopify app lacks the write_orders scope", { kind: "permanent" });
}

export async function writeShopifyTags(
  account: StoreAccount,
  { externalId, status }: ProofResult,
): Promise<void> {
  const tag = TAGS_BY_STATUS[status];
  const outdatedTags = Object.values(TAGS_BY_STATUS).filter((candidate) => candidate !== tag);
  const data = await runOperation(account, {
    query: REPLACE_TAG_MUTATION,
    variables: { id: externalId, tags: [tag], outdatedTags },
  });
  throwFirstError(
    Object.values(mutationResultsSchema.parse(data)).flatMap((result) => result?.userErrors ?? []),
  );
}
