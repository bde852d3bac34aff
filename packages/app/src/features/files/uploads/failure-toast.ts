import { getProjectPath } from "@cropmark/contract/app-paths";
import { router, useIsFocused } from "expo-router";
import { t } from "i18next";
import { useEffect } from "react";
import { showToast } from "@/components/ui/overlays/toast";

const mutedProjectIds = new Set<string>();

/** Tells a user who has left the project's files that an upload failed. */
export function announceFailure(projectId: string, fileName: string): void {
  if (mutedProjectIds.has(projectId)) return;
  const filesPath = getProjectPath({ projectId, tab: "files" });
  showToast(t("files.upload.failed", { name: fileName }), {
    tone: "danger",
    action: { label: t("files.upload.show"), onPress: () => router.navigate(filesPath) },
  });
}

/** Mutes `announceFailure` while the calling screen, which shows failures itself, is focused. */
export function useMutedFailureToasts(projectId: string): void {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) return undefined;
    mutedProjectIds.add(projectId);
    return () => void mutedProjectIds.delete(projectId);
  }, [projectId, isFocused]);
}
