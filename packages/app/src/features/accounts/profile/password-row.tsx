import { passwordChangeSchema, type Profile } from "@cropmark/contract/accounts/schemas";
import { getSignInCodePath } from "@cropmark/contract/app-paths";
import { zodResolver } from "@hookform/resolvers/zod";
import { router, usePathname } from "expo-router";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { FormSheet, type SheetState, useSheet } from "@/components/ui/forms/form-sheet";
import { Row } from "@/components/ui/layout/row";
import { showToast } from "@/components/ui/overlays/toast";
import { showErrorToast } from "@/data/error-messages";
import { useApiMutation } from "@/data/use-api-mutation";
import { useFormSubmit } from "@/data/use-form-submit";
import { PasswordField } from "../fields";

/** Setting a password takes the current one, or else the mailed code of a password reset. */
export function PasswordRow({ profile: { email, hasPassword } }: { profile: Profile }): ReactNode {
  const { t } = useTranslation();
  const sheet = useSheet();
  const resetRequest = { email, intent: "reset-password", next: usePathname() } as const;
  const requestCode = useApiMutation("requestSignInCode", {
    onSuccess: () => router.push(getSignInCodePath(resetRequest)),
    onError: showErrorToast,
  });
  const startReset = (): void => requestCode.mutate({ body: resetRequest });

  return (
    <>
      <Row
        title={t("accounts.password")}
        description={t(
          hasPassword ? "accounts.changePassword.title" : "accounts.changePassword.notSet",
        )}
        disabled={requestCode.isPending}
        onPress={hasPassword ? sheet.show : startReset}
      />
      <ChangePasswordSheet key={sheet.key} {...sheet.state}>
        <Button
          label={t("accounts.forgotPassword")}
          variant="link"
          loading={requestCode.isPending}
          onPress={startReset}
        />
      </ChangePasswordSheet>
    </>
  );
}

function ChangePasswordSheet({
  children,
  ...sheet
}: SheetState & { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const changePassword = useApiMutation("changePassword");
  const form = useForm({
    resolver: zodResolver(passwordChangeSchema),
    defaultValues: { currentPassword: "", password: "" },
  });
  const submission = useFormSubmit(form, async (body) => {
    await changePassword.mutateAsync({ body });
    sheet.onClose();
    showToast(t("accounts.changePassword.done"), { tone: "success" });
  });

  return (
    <FormSheet
      {...sheet}
      title={t("accounts.changePassword.title")}
      subtitle={t("accounts.changePassword.notice")}
      submitLabel={t("accounts.changePassword.submit")}
      submission={submission}
    >
      <PasswordField
        control={form.control}
        name="currentPassword"
        label={t("accounts.changePassword.current")}
        autoFocus
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t("accounts.newPassword")}
        isNew
        onSubmitEditing={submission.submit}
      />
      {children}
    </FormSheet>
  );
}
