import { MIN_PASSWORD_LENGTH } from "@cropmark/contract/accounts/schemas";
import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import { type ComponentProps, type ReactNode, useState } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormTextField } from "@/components/ui/forms/form-text-field";
import { IconButton } from "@/components/ui/icon-button";

type FieldProps<Values extends FieldValues, Output> = Omit<
  ComponentProps<typeof FormTextField<Values, Output>>,
  "label"
> & { label?: string };

export function EmailField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output>,
): ReactNode {
  const { t } = useTranslation();
  return (
    <FormTextField
      label={t("accounts.email")}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function NameField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output>,
): ReactNode {
  const { t } = useTranslation();
  return (
    <FormTextField
      label={t("accounts.name")}
      autoComplete="name"
      autoCapitalize="words"
      {...props}
    />
  );
}

export function CodeField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output>,
): ReactNode {
  const { t } = useTranslation();
  return (
    <FormTextField
      label={t("accounts.code.label")}
      inputMode="numeric"
      autoComplete="one-time-code"
      {...props}
    />
  );
}

export function PasswordField<Values extends FieldValues, Output>({
  isNew = false,
  ...props
}: FieldProps<Values, Output> & { isNew?: boolean }): ReactNode {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField
      label={t("accounts.password")}
      hint={isNew ? t("accounts.passwordHint", { length: MIN_PASSWORD_LENGTH }) : undefined}
      secureTextEntry={!isVisible}
      autoComplete={isNew ? "new-password" : "current-password"}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={isVisible ? EyeOff : Eye}
          label={t(isVisible ? "accounts.hidePassword" : "accounts.showPassword")}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
