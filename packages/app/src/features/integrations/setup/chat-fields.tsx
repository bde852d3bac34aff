import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { NameField, PastedField, SwitchField } from "./config-fields";
import { EventPicker } from "./event-picker";
import type { SetupFieldsProps } from "./form-values";
import { Step } from "./step";

export function ChatFields({ form, integration }: SetupFieldsProps): ReactNode {
  const { t } = useTranslation();
  const service = form.getValues("config.service") ?? "slack";
  return (
    <>
      <Step
        number={1}
        title={t("integrations.chat.webhookStep")}
        instructions={t(`integrations.chat.instructions.${service}`)}
      >
        <PastedField
          form={form}
          integration={integration}
          field="url"
          label={t("integrations.secrets.url")}
          inputMode="url"
          placeholder="https://"
        />
        <NameField form={form} placeholder={t("integrations.chat.namePlaceholder")} />
      </Step>
      <Step number={2} title={t("integrations.chat.eventsStep")}>
        <EventPicker form={form} />
        <SwitchField form={form} field="includeText" />
      </Step>
    </>
  );
}
