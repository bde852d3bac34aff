import type { ChatConfig, IntegrationKind } from "@cropmark/contract/integrations/configs";
import { createNodeClient } from "../../dev/scenario/client.ts";
import type { Team } from "../../dev/scenario/team.ts";
import { startChatChannel } from "./stand-ins/chat-channel.ts";
import { SHOPIFY_SECRET } from "./stand-ins/shopify-store.ts";
import { startWebhookReceiver } from "./stand-ins/webhook-receiver.ts";
import { WOOCOMMERCE_SECRET } from "./stand-ins/woocommerce-store.ts";

export function createIntegration(
  { owner, workspace }: Team,
  kind: IntegrationKind,
  config: object,
) {
  return owner.api.call("createIntegration", {
    params: { id: workspace.id },
    body: { kind, config },
  });
}

export async function createApiKey(team: Team, config: object = {}) {
  const key = await createIntegration(team, "api_key", { name: "Order system", ...config });
  return { ...key, api: createNodeClient(team.server.url, key.secret) };
}

export function connectShopify(team: Team, config: object = {}) {
  return createIntegration(team, "store", {
    platform: "shopify",
    secret: SHOPIFY_SECRET,
    ...config,
  });
}

export function connectWooCommerce(team: Team, config: object = {}) {
  return createIntegration(team, "store", {
    platform: "woocommerce",
    secret: WOOCOMMERCE_SECRET,
    ...config,
  });
}

export async function connectChatChannel(
  team: Team,
  { service = "mattermost", ...config }: Partial<ChatConfig> = {},
) {
  const channel = await startChatChannel(service);
  const { id } = await createIntegration(team, "chat", { service, url: channel.url, ...config });
  return { ...channel, id };
}

export async function connectWebhookReceiver(team: Team, config: object = {}) {
  const receiver = await startWebhookReceiver();
  const { id, secret } = await createIntegration(team, "automation", {
    url: receiver.url,
    ...config,
  });
  receiver.trustSecret(secret!);
  return { ...receiver, id };
}

export async function getIntegration({ owner, workspace }: Team, { id }: { id: string }) {
  const integrations = await owner.api.listAll("listIntegrations", {
    params: { id: workspace.id },
  });
  return integrations.find((integration) => integration.id === id);
}

export function listDeliveries({ owner }: Team, { id }: { id: string }) {
  return owner.api.listAll("listDeliveries", { params: { id } });
}

/** The workspace's projects, newest first, each with its current versions and its reviewers. */
export async function listProofs({ owner: { api }, workspace }: Team) {
  const projects = await api.listAll("listProjects", { params: { id: workspace.id } });
  return Promise.all(
    projects.map(async (project) => {
      const input = { params: { id: project.id } };
      const assets = await api.listAll("listAssets", input);
      const reviewers = await api.listAll("listReviewers", input);
      return { ...project, versions: assets.map((asset) => asset.currentVersion), reviewers };
    }),
  );
}
