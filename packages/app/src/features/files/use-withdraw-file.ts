import type { Asset } from "@cropmark/contract/files/schemas";
import { useQueryClient } from "@tanstack/react-query";
import { t } from "i18next";
import { confirm } from "@/components/ui/overlays/confirm";
import { showToast } from "@/components/ui/overlays/toast";
import { useApi } from "@/data/data-context";
import { showErrorToast } from "@/data/error-messages";
import { useApiMutation } from "@/data/use-api-mutation";
import { invalidateProject } from "@/features/projects/invalidate-project";

/** Returns a function that asks first, and says so when withdrawing would approve the project. */
export function useWithdrawFile({ id, projectId, title }: Asset): () => void {
  const api = useApi();
  const queryClient = useQueryClient();
  const { mutateAsync: withdrawAsset } = useApiMutation("withdrawAsset", {
    onSuccess: () => invalidateProject(queryClient, projectId),
  });

  async function confirmAndWithdraw(): Promise<void> {
    const { wouldApprove } = await api.call("previewStatus", {
      params: { id: projectId },
      query: { withoutAssetId: id },
    });
    const isConfirmed = await confirm({
      title: t("files.withdraw.title", { name: title }),
      message: t(wouldApprove ? "files.withdraw.approvesMessage" : "files.withdraw.message"),
      confirmLabel: t(wouldApprove ? "files.withdraw.confirmApproval" : "files.withdraw.confirm"),
      destructive: true,
    });
    if (!isConfirmed) return;
    await withdrawAsset({ params: { id } });
    showToast(t("files.withdraw.done"));
  }

  return () => void confirmAndWithdraw().catch(showErrorToast);
}
