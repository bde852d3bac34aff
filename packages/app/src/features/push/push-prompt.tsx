import { useQueryClient } from "@tanstack/react-query";
import BellRing from "lucide-react-native/icons/bell-ring";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { Banner } from "@/components/ui/status/banner";
import { requestPushPermission } from "@/device/push-notifications";
import { PUSH_PERMISSION_KEY, usePushPermission } from "./use-push-permission";

/** Offers push notifications above the notification list, until the system prompt is answered. */
export function PushPrompt(): ReactNode {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  if (usePushPermission() !== "askable") return null;

  async function requestPermission(): Promise<void> {
    queryClient.setQueryData(PUSH_PERMISSION_KEY, await requestPushPermission());
  }
  return (
    <Banner
      fullBleed
      icon={BellRing}
      message={t("shell.push.offer")}
      action={<Button label={t("shell.push.turnOn")} onPress={requestPermission} />}
    />
  );
}
