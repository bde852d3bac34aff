import type { Asset } from "@cropmark/contract/files/schemas";
import { useQueryClient } from "@tanstack/react-query";
import { t } from "i18next";
import { confirm } from "@/components/ui/overlays/confirm";
import { showToast } from "@/components/ui/overlays/toast";
import { showErrorToast } from "@/data/error-messages";
import { useApiMutation } from "@/data/use-api-mutation";
import { sendRemoval } from "@/features/approvals/send-removal";
import { invalidateProject } from "@/features/projects/invalidate-project";

/** Returns a function that asks first, and again when withdrawing would approve the project. */
export function useWithdrawFile({ id, projectId, title }: Asset): () => void {
  const queryClient = useQueryClient();
  const { mutateAsync: withdrawAsset } = useApiMutation("withdrawAsset", {
    onSuccess: () => invalidateProject(queryClient, projectId),
  });

  async function confirmAndWithdraw(): Promise<void> {
    const isConfirmed = await confirm({
      title: t("files.withdraw.title", { name: title }),
      message: t("files.withdraw.message"),
      confirmLabel: t("files.withdraw.confirm"),
      destructive: true,
    });
    if (!isConfirmed) return;
    const isWithdrawn = await sendRemoval((query) => withdrawAsset({ params: { id }, query }), {
      title: t("files.withdraw.approvesTitle"),
      message: t("files.withdraw.approvesMessage", { name: title }),
      confirmLabel: t("files.withdraw.confirmApproval"),
    });
    if (isWithdrawn) showToast(t("files.withdraw.done"));
  }

  return () => void confirmAndWithdraw().catch(showErrorToast);
}
