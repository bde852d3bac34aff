import {
  integrationInputSchema,
  type IntegrationKind,
} from "@cropmark/contract/integrations/configs";
import type { Integration } from "@cropmark/contract/integrations/schemas";
import { zodResolver } from "@hookform/resolvers/zod";
import { useQueryClient } from "@tanstack/react-query";
import { type ComponentType, type ReactNode, useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { FormSheet, type SheetState } from "@/components/ui/forms/form-sheet";
import { createId } from "@/data/create-id";
import { useApi } from "@/data/data-context";
import { getRouteKey } from "@/data/query-keys";
import { useFormSubmit } from "@/data/use-form-submit";
import { getProviderName, type Provider } from "../providers";
import { ApiKeyFields } from "./api-key-fields";
import { AutomationFields } from "./automation-fields";
import { ChatFields } from "./chat-fields";
import {
  addBlankFields,
  getInitialValues,
  removeBlankFields,
  type SetupFieldsProps,
  type SetupValues,
} from "./form-values";
import { StoreFields } from "./store-fields";

const FIELDS_BY_KIND: Record<IntegrationKind, ComponentType<SetupFieldsProps>> = {
  api_key: ApiKeyFields,
  chat: ChatFields,
  automation: AutomationFields,
  store: StoreFields,
};

// An edit depends on the saved secrets, so only the server can validate it.
const editSchema = z.custom<SetupValues>().transform(removeBlankFields);

const creationSchema = editSchema.superRefine((values, context) => {
  const issues = integrationInputSchema.safeParse(values).error?.issues ?? [];
  for (const { path, message } of issues) context.addIssue({ code: "custom", path, message });
});

export interface SetupTarget {
  provider: Provider;
  /** Set when editing. */
  integration?: Integration;
}

interface SetupSheetProps extends SheetState, SetupTarget {
  workspaceId: string;
  onSaved: (integration: Integration) => void;
}

export function SetupSheet({
  provider,
  integration,
  workspaceId,
  onSaved,
  ...sheetState
}: SetupSheetProps): ReactNode {
  const { t } = useTranslation();
  const api = useApi();
  const queryClient = useQueryClient();
  const [integrationId] = useState(() => integration?.id ?? createId());
  const [defaultValues] = useState(() =>
    addBlankFields(integration ?? getInitialValues(provider, createId().replaceAll("-", ""))),
  );
  const form = useForm<SetupValues>({
    defaultValues,
    resolver: zodResolver(integration ? editSchema : creationSchema),
  });
  const Fields = FIELDS_BY_KIND[defaultValues.kind];

  function saveIntegration(values: SetupValues): Promise<Integration> {
    if (integration)
      return api.call("updateIntegration", { params: { id: integrationId }, body: values });
    const body = integrationInputSchema.parse(values);
    return api.call(
      "createIntegration",
      { params: { id: workspaceId }, body },
      { idempotencyKey: integrationId },
    );
  }

  const submission = useFormSubmit(form, async (values) => {
    const saved = await saveIntegration(values);
    await queryClient.invalidateQueries({ queryKey: getRouteKey("listIntegrations") });
    onSaved(saved);
  });

  return (
    <FormSheet
      {...sheetState}
      title={
        integration
          ? t("integrations.setup.editTitle", { name: integration.name })
          : getProviderName(provider)
      }
      submitLabel={t(
        integration ? "common.save" : `integrations.groups.${defaultValues.kind}.submit`,
      )}
      submission={submission}
    >
      <Fields
        form={form}
        workspaceId={workspaceId}
        integrationId={integrationId}
        integration={integration}
      />
    </FormSheet>
  );
}
