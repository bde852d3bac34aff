import type { DecisionKind } from "@cropmark/contract/approvals/schemas";
import { guestCodeSchema } from "@cropmark/contract/sharing/schemas";
import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactNode, useEffect } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { FormSheet, type SheetState } from "@/components/ui/forms/form-sheet";
import { showToast } from "@/components/ui/overlays/toast";
import { Banner } from "@/components/ui/status/banner";
import { Text } from "@/components/ui/text";
import { getErrorMessage } from "@/data/error-messages";
import { useApiMutation } from "@/data/use-api-mutation";
import { useFormSubmit } from "@/data/use-form-submit";
import { CodeField } from "@/features/accounts/fields";
import { saveGuestSession, useGuestSession } from "./guest-sessions";

interface ConfirmAddressSheetProps extends SheetState {
  /** The decision that is sent once the address is confirmed. */
  decisionKind: DecisionKind;
  onConfirmed: () => void;
}

/** Mails the guest a code when it opens. */
export function ConfirmAddressSheet({
  decisionKind,
  onConfirmed,
  ...sheet
}: ConfirmAddressSheetProps): ReactNode {
  const { t } = useTranslation();
  const session = useGuestSession();
  const form = useForm({ resolver: zodResolver(guestCodeSchema), defaultValues: { code: "" } });
  const { mutate: requestCode, isPending, error } = useApiMutation("requestGuestCode");
  const confirmGuest = useApiMutation("confirmGuest");
  const submission = useFormSubmit(form, async (body) => {
    saveGuestSession({ ...session, guest: await confirmGuest.mutateAsync({ body }) });
    sheet.onClose();
    onConfirmed();
  });

  useEffect(() => {
    if (sheet.open) requestCode({});
  }, [sheet.open, requestCode]);

  function resendCode(): void {
    form.reset();
    requestCode({}, { onSuccess: () => showToast(t("accounts.code.resent")) });
  }

  return (
    <FormSheet
      {...sheet}
      title={t("guest.confirmAddress.title")}
      submitLabel={t(`guest.confirmAddress.submit.${decisionKind}`)}
      submission={submission}
    >
      {error ? (
        <Banner tone="danger" message={getErrorMessage(error)} />
      ) : (
        <Text color="muted">
          {t("guest.confirmAddress.description", { email: session.guest.email })}
        </Text>
      )}
      <CodeField
        control={form.control}
        name="code"
        size="large"
        autoFocus
        onSubmitEditing={submission.submit}
      />
      <Button
        label={t("accounts.code.resend")}
        variant="link"
        loading={isPending}
        onPress={resendCode}
      />
    </FormSheet>
  );
}
