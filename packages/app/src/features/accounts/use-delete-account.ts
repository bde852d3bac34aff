import { t } from "i18next";
import { confirm } from "@/components/ui/overlays/confirm";
import { showErrorToast } from "@/data/error-messages";
import { signOutLocally } from "@/data/session-store";
import { useApiMutation } from "@/data/use-api-mutation";
import { useDiscardUnsent } from "@/features/offline/use-discard-unsent";

/** Returns a function that deletes the account after a confirmation. */
export function useDeleteAccount(): () => Promise<void> {
  const discardUnsent = useDiscardUnsent();
  const deleteAccount = useApiMutation("deleteAccount", {
    onSuccess: () => discardUnsent().finally(signOutLocally),
    onError: showErrorToast,
  });

  return async () => {
    const isConfirmed = await confirm({
      title: t("accounts.delete.question"),
      message: t("accounts.delete.warning"),
      confirmLabel: t("accounts.delete.action"),
      destructive: true,
    });
    if (isConfirmed) deleteAccount.mutate({});
  };
}
