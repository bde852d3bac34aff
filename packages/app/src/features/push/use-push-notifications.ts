import { pushDataSchema } from "@cropmark/contract/push/routes";
import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import { useEffect } from "react";
import { useApi } from "@/data/data-context";
import { getPushToken, pushPlatform, watchNotificationTaps } from "@/device/push-notifications";
import { usePushPermission } from "./use-push-permission";

function openNotificationTarget(data: unknown): void {
  const payload = pushDataSchema.safeParse(data);
  if (payload.success) router.push(payload.data.path);
}

/** Registers this device for the signed-in session, and opens the target of a tapped notification. */
export function usePushNotifications(): void {
  const api = useApi();
  const permission = usePushPermission();
  // A query, so that registration repeats on reconnection and on each return to the app, by which
  // time the platform may have rotated the token.
  useQuery({
    queryKey: ["pushRegistration"],
    enabled: permission === "granted",
    async queryFn() {
      const deviceToken = await getPushToken();
      await api.call("registerPushDevice", { body: { platform: pushPlatform, deviceToken } });
      return deviceToken;
    },
  });
  useEffect(() => watchNotificationTaps(openNotificationTarget), []);
}
