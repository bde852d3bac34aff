import { createFieldError } from "@cropmark/contract/http/errors";
import { SERVICE_NAMES } from "@cropmark/contract/integrations/configs";
import { isForbiddenUrl, PRIVATE_ADDRESS_MESSAGE } from "../../outbound/address-rule.ts";
import type { Services } from "../../services.ts";
import type { ConnectionRow, Setup } from "./connection.ts";

function getDefaultName({ kind, config }: Setup): string {
  switch (kind) {
    case "api_key":
      return config.name;
    case "chat":
      return SERVICE_NAMES[config.service];
    case "store":
      return SERVICE_NAMES[config.platform];
    case "automation":
      return config.direction === "in" ? "Incoming automation" : "Outgoing automation";
  }
}

function checkReceiverUrl({ settings }: Services, { kind, config }: Setup): void {
  if (kind === "api_key") return;
  const [field, url] = kind === "store" ? ["storeUrl", config.storeUrl] : ["url", config.url];
  if (url && isForbiddenUrl(new URL(url), settings.outboundAllow)) {
    throw createFieldError({ field: `config.${field}`, message: PRIVATE_ADDRESS_MESSAGE });
  }
}

/** Throws a 400 when the receiver's URL breaks the address rule. */
export function buildSetupColumns(
  services: Services,
  setup: Setup,
): Pick<ConnectionRow, "kind" | "name" | "canWrite" | "encryptedSetup"> {
  checkReceiverUrl(services, setup);
  return {
    kind: setup.kind,
    name: setup.config.name ?? getDefaultName(setup),
    canWrite: setup.kind === "api_key" && setup.config.access === "read_write",
    encryptedSetup: services.cipher.encrypt(JSON.stringify(setup)),
  };
}
