import { buildApiUrl } from "@cropmark/contract/http/route-path";
import { DEFAULT_SHOPIFY_API_VERSION } from "@cropmark/contract/integrations/configs";
import { integrationRoutes } from "@cropmark/contract/integrations/routes";
import Copy from "lucide-react-native/icons/copy";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { IconButton } from "@/components/ui/icon-button";
import { useServerUrl } from "@/data/server-url";
import { copyText } from "@/device/clipboard";
import { CodeBlock } from "../code-block";
import { NameField, PastedField, SwitchField } from "./config-fields";
import type { SetupFieldsProps } from "./form-values";
import { Step } from "./step";

export function StoreFields({ form, integration, integrationId }: SetupFieldsProps): ReactNode {
  const { t } = useTranslation();
  const serverUrl = useServerUrl();
  const storeUrl = useWatch({ control: form.control, name: "config.storeUrl" });
  const platform = form.getValues("config.platform") ?? "shopify";
  const webhookUrl = buildApiUrl(serverUrl, {
    route: integrationRoutes.receiveStoreOrder,
    params: { id: integrationId },
  });
  const fieldProps = { form, integration };
  const copySecretButton = (
    <IconButton
      icon={Copy}
      label={t("integrations.copy", { label: t("integrations.secrets.secret") })}
      onPress={() => copyText(form.getValues("config.secret") ?? "")}
    />
  );
  return (
    <>
      <Step
        number={1}
        title={t("integrations.store.webhookStep")}
        instructions={t(`integrations.store.${platform}.webhookInstructions`)}
      >
        <CodeBlock
          label={t("integrations.secrets.url")}
          text={integration?.webhookUrl ?? webhookUrl}
        />
        <PastedField
          {...fieldProps}
          field="secret"
          label={t("integrations.secrets.secret")}
          hint={t(`integrations.store.${platform}.secretHint`)}
          trailing={platform === "woocommerce" && !integration && copySecretButton}
        />
      </Step>
      <Step number={2} title={t("integrations.store.ordersStep")}>
        <NameField form={form} placeholder={t("integrations.store.namePlaceholder")} />
        {!integration && (
          <PastedField
            {...fieldProps}
            field="orderPrefix"
            label={t("integrations.store.orderPrefix")}
            hint={t("integrations.store.orderPrefixHint")}
            optional
          />
        )}
        <SwitchField form={form} field="autoSend" />
      </Step>
      <Step
        number={3}
        title={t("integrations.store.writeBackStep")}
        instructions={t(`integrations.store.${platform}.writeBackInstructions`)}
      >
        <PastedField
          {...fieldProps}
          field="storeUrl"
          label={t("integrations.store.url")}
          placeholder={t(`integrations.store.${platform}.urlPlaceholder`)}
          inputMode="url"
          optional
        />
        {storeUrl ? (
          <>
            <PastedField
              {...fieldProps}
              field="clientId"
              label={t(`integrations.store.${platform}.clientId`)}
            />
            <PastedField
              {...fieldProps}
              field="clientSecret"
              label={t(`integrations.store.${platform}.clientSecret`)}
            />
          </>
        ) : null}
        {storeUrl && platform === "shopify" ? (
          <>
            <PastedField
              {...fieldProps}
              field="accessToken"
              label={t("integrations.secrets.accessToken")}
              hint={t("integrations.store.accessTokenHint")}
              optional
            />
            <PastedField
              {...fieldProps}
              field="apiVersion"
              label={t("integrations.store.apiVersion")}
              placeholder={DEFAULT_SHOPIFY_API_VERSION}
              optional
            />
          </>
        ) : null}
      </Step>
    </>
  );
}
