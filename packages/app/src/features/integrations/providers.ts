import { SERVICE_NAMES } from "@cropmark/contract/integrations/configs";
import type { Integration } from "@cropmark/contract/integrations/schemas";
import { t } from "i18next";

/** What an admin can choose to connect. */
export type Provider = keyof typeof SERVICE_NAMES | "out" | "in" | "apiKey";

export function getProvider({ kind, config }: Integration): Provider {
  switch (kind) {
    case "api_key":
      return "apiKey";
    case "chat":
      return config.service;
    case "store":
      return config.platform;
    case "automation":
      return config.direction;
  }
}

export function getProviderName(provider: Provider): string {
  const isGeneric = provider === "out" || provider === "in" || provider === "apiKey";
  return isGeneric ? t(`integrations.providers.${provider}`) : SERVICE_NAMES[provider];
}
