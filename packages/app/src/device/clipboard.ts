import { setStringAsync } from "expo-clipboard";
import { t } from "i18next";
import { showToast } from "@/components/ui/overlays/toast";

/** Copies `text` and reports the outcome in a toast. */
export async function copyText(
  text: string,
  successMessage: string = t("common.copied"),
): Promise<void> {
  if (await setStringAsync(text)) showToast(successMessage, { tone: "success" });
  else showToast(t("common.copyFailed"), { tone: "danger" });
}
