import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { RadioGroup } from "@/components/ui/forms/radio-group";
import { NameField } from "./config-fields";
import type { SetupFieldsProps } from "./form-values";

const ACCESS_LEVELS = ["read", "read_write"] as const;

export function ApiKeyFields({ form }: SetupFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control: form.control, name: "config.access" }).field;
  const options = ACCESS_LEVELS.map((level) => ({
    value: level,
    label: t(`integrations.access.${level}`),
    description: t(`integrations.apiKey.${level}`),
  }));
  return (
    <>
      <NameField form={form} placeholder={t("integrations.apiKey.namePlaceholder")} />
      <RadioGroup
        label={t("integrations.apiKey.access")}
        hint={t("integrations.apiKey.limits")}
        options={options}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
