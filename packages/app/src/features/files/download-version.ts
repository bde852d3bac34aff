import type { Version } from "@cropmark/contract/files/schemas";
import { t } from "i18next";
import { showToast } from "@/components/ui/overlays/toast";
import { saveFile } from "@/device/files/save-file";

export function downloadVersion({ downloadUrl: url, fileName: name, mimeType }: Version): void {
  if (url === undefined) return;
  showToast(t("files.downloading", { name }));
  saveFile({ url, name, mimeType }).catch(() =>
    showToast(t("files.downloadFailed", { name }), { tone: "danger" }),
  );
}
