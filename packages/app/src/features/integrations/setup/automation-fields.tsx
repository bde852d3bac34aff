import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { NameField, PastedField } from "./config-fields";
import { EventPicker } from "./event-picker";
import type { SetupFieldsProps } from "./form-values";
import { Step } from "./step";
import { TemplateEditor } from "./template-editor";

function OutgoingFields({ form, integration, workspaceId }: SetupFieldsProps): ReactNode {
  const { t } = useTranslation();
  const headerName = useWatch({ control: form.control, name: "config.headerName" });
  const fieldProps = { form, integration };
  return (
    <>
      <Step
        number={1}
        title={t("integrations.automation.out.addressStep")}
        instructions={t("integrations.automation.out.addressInstructions")}
      >
        <PastedField
          {...fieldProps}
          field="url"
          label={t("integrations.secrets.url")}
          inputMode="url"
          placeholder="https://"
        />
        <NameField form={form} placeholder={t("integrations.automation.out.namePlaceholder")} />
        <PastedField
          {...fieldProps}
          field="headerName"
          label={t("integrations.automation.headerName")}
          hint={t("integrations.automation.headerHint")}
          optional
        />
        {headerName ? (
          <PastedField
            {...fieldProps}
            field="headerValue"
            label={t("integrations.secrets.headerValue")}
          />
        ) : null}
      </Step>
      <Step number={2} title={t("integrations.automation.out.eventsStep")}>
        <EventPicker form={form} />
      </Step>
      <Step number={3} title={t("integrations.automation.out.templateStep")}>
        <TemplateEditor form={form} workspaceId={workspaceId} direction="out" />
      </Step>
    </>
  );
}

function IncomingFields({ form, workspaceId }: SetupFieldsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Step
        number={1}
        title={t("integrations.automation.in.nameStep")}
        instructions={t("integrations.automation.in.nameInstructions")}
      >
        <NameField form={form} placeholder={t("integrations.automation.in.namePlaceholder")} />
      </Step>
      <Step
        number={2}
        title={t("integrations.automation.in.templateStep")}
        instructions={t("integrations.automation.in.templateInstructions")}
      >
        <TemplateEditor form={form} workspaceId={workspaceId} direction="in" />
      </Step>
    </>
  );
}

export function AutomationFields(props: SetupFieldsProps): ReactNode {
  const isIncoming = props.form.getValues("config.direction") === "in";
  return isIncoming ? <IncomingFields {...props} /> : <OutgoingFields {...props} />;
}
