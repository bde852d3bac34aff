import type { LinkSender } from "@cropmark/contract/sharing/schemas";
import { t } from "i18next";

export function describeSender({ senderName, workspaceName }: LinkSender): string {
  return senderName ? t("guest.sender", { senderName, workspaceName }) : workspaceName;
}
