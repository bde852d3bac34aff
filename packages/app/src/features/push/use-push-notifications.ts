import { pushDataSchema } from "@cropmark/contract/push/routes";
import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import { useEffect } from "react";
import { useApi } from "@/data/data-context";
import { getSession, useUser } from "@/data/session-store";
import { useApiMutation } from "@/data/use-api-mutation";
import {
  dismissNotifications,
  getPushToken,
  pushPlatform,
  watchNotificationTaps,
} from "@/device/push-notifications";
import { usePushPermission } from "./use-push-permission";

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

  const { mutate: markRead } = useApiMutation("markNotificationsRead");
  useEffect(() => {
    return watchNotificationTaps((payload) => {
      const { data } = pushDataSchema.safeParse(payload);
      if (!data) return;
      markRead({ body: { ids: [data.notificationId] } });
      router.push(data.path);
    });
  }, [markRead]);

  // Delivered notifications quote comments, so they must not outlast their user's session.
  const userId = useUser()?.id;
  useEffect(() => {
    return () => {
      if (getSession()?.user.id !== userId) void dismissNotifications();
    };
  }, [userId]);
}
