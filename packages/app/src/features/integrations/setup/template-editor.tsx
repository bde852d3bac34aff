import type { Direction } from "@cropmark/contract/integrations/configs";
import {
  DEFAULT_IMPORT_SAMPLE,
  READY_TEMPLATES,
} from "@cropmark/contract/integrations/ready-templates";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";
import { Button } from "@/components/ui/button";
import { confirm } from "@/components/ui/overlays/confirm";
import { Menu } from "@/components/ui/overlays/menu";
import { MONOSPACE_FONT } from "../code-block";
import { PastedField } from "./config-fields";
import type { SetupFieldsProps } from "./form-values";
import { TemplatePreview } from "./template-preview";

interface TemplateEditorProps extends Pick<SetupFieldsProps, "form" | "workspaceId"> {
  direction: Direction;
}

export function TemplateEditor({ form, workspaceId, direction }: TemplateEditorProps): ReactNode {
  const { t } = useTranslation();
  const [template, sample] = useWatch({
    control: form.control,
    name: ["config.template", "config.sample"],
  });

  async function applyReadyTemplate(ready: (typeof READY_TEMPLATES)[number]): Promise<void> {
    const isEdited =
      template && !READY_TEMPLATES.some((candidate) => candidate.template === template);
    const question = {
      title: t("integrations.template.replaceTitle"),
      confirmLabel: t("integrations.template.replace"),
    };
    if (isEdited && !(await confirm(question))) return;
    form.setValue("config.template", ready.template, { shouldDirty: true });
    const hasOwnSample =
      sample &&
      !READY_TEMPLATES.some(
        (candidate) => candidate.direction === "in" && candidate.sample === sample,
      );
    if (ready.direction === "in" && !hasOwnSample) form.setValue("config.sample", ready.sample);
  }

  const menuLabel = t("integrations.template.useReady");
  const items = READY_TEMPLATES.filter((ready) => ready.direction === direction).map((ready) => ({
    label: t(`integrations.template.ready.${ready.name}`),
    onSelect: () => void applyReadyTemplate(ready),
  }));
  const codeProps = { form, multiline: true, optional: true };
  return (
    <>
      {direction === "in" && (
        <PastedField
          {...codeProps}
          field="sample"
          label={t("integrations.template.sample")}
          hint={t("integrations.template.sampleHint")}
          placeholder={DEFAULT_IMPORT_SAMPLE}
          style={styles.code(true)}
        />
      )}
      <PastedField
        {...codeProps}
        field="template"
        label={t("integrations.template.label")}
        hint={t("integrations.template.hint")}
        style={styles.code(Boolean(template))}
      />
      <Menu
        label={menuLabel}
        items={items}
        renderTrigger={(props) => (
          <Button label={menuLabel} trailingIcon={ChevronDown} {...props} />
        )}
      />
      <TemplatePreview
        workspaceId={workspaceId}
        direction={direction}
        template={template ?? ""}
        sample={sample ?? ""}
      />
    </>
  );
}

const styles = StyleSheet.create({
  code: (isTall: boolean) => ({ height: isTall ? 200 : 88, fontFamily: MONOSPACE_FONT }),
});
