import { router } from "expo-router";
import { t } from "i18next";
import { useEffect } from "react";
import { showToast } from "@/components/ui/overlays/toast";
import { hasErrorCode } from "@/data/error-messages";
import { useApiQuery } from "@/data/queries";

/** A guest has no screen to go back to, so a withdrawn file gives way to the project's first. */
export function useWithdrawnFileRedirect(versionId: string | undefined): void {
  const { error } = useApiQuery(
    "getVersion",
    { params: { id: versionId ?? "" } },
    { enabled: versionId !== undefined },
  );
  const isWithdrawn = hasErrorCode(error, "not_found");
  useEffect(() => {
    if (!isWithdrawn) return;
    showToast(t("guest.fileWithdrawn"));
    router.setParams({ version: undefined, page: undefined, annotation: undefined });
  }, [isWithdrawn]);
}
