import {
  type ApiKeyConfig,
  type AutomationConfig,
  type ChatConfig,
  type IntegrationKind,
  SECRET_FIELDS,
  type StoreConfig,
} from "@cropmark/contract/integrations/configs";
import { TOPIC_EVENT_TYPES } from "@cropmark/contract/integrations/event-topics";
import type { Integration } from "@cropmark/contract/integrations/schemas";
import type { UseFormReturn } from "react-hook-form";
import type { Provider } from "../providers";

export interface SetupValues {
  kind: IntegrationKind;
  config: Partial<
    Omit<ApiKeyConfig, "name"> & Omit<ChatConfig, "events"> & AutomationConfig & StoreConfig
  >;
}

export interface SetupFieldsProps {
  form: UseFormReturn<SetupValues>;
  workspaceId: string;
  /** Known before the integration is saved, because it is the write's key. */
  integrationId: string;
  /** Set when editing. */
  integration: Integration | undefined;
}

export function getInitialValues(provider: Provider, generatedSecret: string): SetupValues {
  switch (provider) {
    case "apiKey":
      return { kind: "api_key", config: { name: "", access: "read" } };
    case "out":
    case "in":
      return { kind: "automation", config: { direction: provider, events: null } };
    case "shopify":
      return { kind: "store", config: { platform: provider, autoSend: false } };
    case "woocommerce":
      return {
        kind: "store",
        config: { platform: provider, autoSend: false, secret: generatedSecret },
      };
    default:
      return {
        kind: "chat",
        config: { service: provider, events: TOPIC_EVENT_TYPES, includeText: true },
      };
  }
}

/** Gives every text field a string, so that an untouched form is not dirty. */
export function addBlankFields({ kind, config }: SetupValues): SetupValues {
  const textFields = [
    ...SECRET_FIELDS,
    "name",
    "template",
    "sample",
    "headerName",
    "orderPrefix",
    "storeUrl",
    "apiVersion",
  ];
  return {
    kind,
    config: { ...Object.fromEntries(textFields.map((field) => [field, ""])), ...config },
  };
}

/** A blank secret keeps the saved one, and a blank prefix lets the server choose. */
export function removeBlankFields({ kind, config }: SetupValues): SetupValues {
  const entries = Object.entries(config).filter(
    ([field, value]) => value !== "" || !(SECRET_FIELDS.has(field) || field === "orderPrefix"),
  );
  return { kind, config: Object.fromEntries(entries) };
}
