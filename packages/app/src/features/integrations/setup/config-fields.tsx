import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormTextField } from "@/components/ui/forms/form-text-field";
import { Switch } from "@/components/ui/forms/switch";
import type { TextFieldProps } from "@/components/ui/forms/text-field";
import type { SetupFieldsProps, SetupValues } from "./form-values";

interface PastedFieldProps
  extends Omit<TextFieldProps, "value" | "ref">, Pick<SetupFieldsProps, "form"> {
  field: keyof SetupValues["config"];
  integration?: SetupFieldsProps["integration"];
}

/** A field for an address, a credential or code. A saved secret shows as its mask. */
export function PastedField({ form, field, integration, ...props }: PastedFieldProps): ReactNode {
  const { t } = useTranslation();
  const mask = integration?.maskedSecrets[field];
  return (
    <FormTextField
      control={form.control}
      name={`config.${field}`}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      {...props}
      {...(mask ? { placeholder: mask, hint: t("integrations.setup.keepSecret") } : {})}
    />
  );
}

export function NameField({
  form,
  placeholder,
}: Pick<SetupFieldsProps, "form"> & { placeholder: string }): ReactNode {
  const { t } = useTranslation();
  const isOptional = form.getValues("kind") !== "api_key";
  return (
    <FormTextField
      control={form.control}
      name="config.name"
      label={t("integrations.setup.name")}
      placeholder={placeholder}
      optional={isOptional}
    />
  );
}

export function SwitchField({
  form,
  field,
}: Pick<SetupFieldsProps, "form"> & { field: "includeText" | "autoSend" }): ReactNode {
  const { t } = useTranslation();
  const { value, onChange } = useController({
    control: form.control,
    name: `config.${field}`,
  }).field;
  return (
    <Switch
      label={t(`integrations.setup.${field}.label`)}
      description={t(`integrations.setup.${field}.description`)}
      value={value ?? false}
      onChange={onChange}
    />
  );
}
