import { codeSchema, phoneInputSchema } from "@cropmark/contract/accounts/schemas";
import { zodResolver } from "@hookform/resolvers/zod";
import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { FormSheet, type SheetState, useSheet } from "@/components/ui/forms/form-sheet";
import { FormTextField } from "@/components/ui/forms/form-text-field";
import { IconButton } from "@/components/ui/icon-button";
import { Row } from "@/components/ui/layout/row";
import { showErrorToast } from "@/data/error-messages";
import { useApiMutation } from "@/data/use-api-mutation";
import { useFormSubmit } from "@/data/use-form-submit";
import { CodeField } from "../fields";
import { useStoreProfile } from "./use-store-profile";

/** The code field is added once a code has been sent. */
const phoneFormSchema = phoneInputSchema.extend({ code: codeSchema.optional() });

export function PhoneRow({ phoneNumber }: { phoneNumber: string | null }): ReactNode {
  const { t } = useTranslation();
  const sheet = useSheet();
  const removePhone = useApiMutation("removePhone", {
    onSuccess: useStoreProfile(),
    onError: showErrorToast,
  });
  const removeButton = (
    <IconButton
      icon={Trash}
      label={t("accounts.phone.remove")}
      loading={removePhone.isPending}
      onPress={() => removePhone.mutate({})}
    />
  );

  return (
    <>
      <Row
        title={t("accounts.phone.label")}
        description={phoneNumber ?? t("accounts.phone.notSet")}
        actions={phoneNumber && removeButton}
        onPress={sheet.show}
      />
      <PhoneSheet key={sheet.key} {...sheet.state} />
    </>
  );
}

function PhoneSheet(sheet: SheetState): ReactNode {
  const { t } = useTranslation();
  const requestCode = useApiMutation("requestPhoneCode");
  const confirmPhone = useApiMutation("confirmPhone", { onSuccess: useStoreProfile() });
  const isCodeSent = requestCode.isSuccess;
  const form = useForm({
    resolver: zodResolver(phoneFormSchema),
    defaultValues: { phoneNumber: "" },
  });
  const submission = useFormSubmit(form, ({ phoneNumber, code = "" }) =>
    isCodeSent
      ? confirmPhone.mutateAsync({ body: { phoneNumber, code } }).then(sheet.onClose)
      : requestCode.mutateAsync({ body: { phoneNumber } }),
  );

  function restartForm(): void {
    form.unregister("code");
    requestCode.reset();
  }

  return (
    <FormSheet
      {...sheet}
      title={t("accounts.phone.title")}
      submitLabel={t(isCodeSent ? "accounts.phone.confirm" : "accounts.request.submit")}
      submission={submission}
    >
      <FormTextField
        control={form.control}
        name="phoneNumber"
        label={t("accounts.phone.label")}
        hint={t("accounts.phone.hint")}
        inputMode="tel"
        autoComplete="tel"
        autoFocus
        disabled={isCodeSent}
        onSubmitEditing={submission.submit}
      />
      {isCodeSent && (
        <>
          <CodeField
            control={form.control}
            name="code"
            hint={t("accounts.phone.codeHint")}
            autoFocus
            onSubmitEditing={submission.submit}
          />
          <Button label={t("accounts.phone.restart")} variant="link" onPress={restartForm} />
        </>
      )}
    </FormSheet>
  );
}
