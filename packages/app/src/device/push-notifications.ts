import type { PushPlatform } from "@cropmark/contract/push/routes";
import { ANDROID_CHANNEL_ID } from "@cropmark/contract/push/routes";
import * as Notifications from "expo-notifications";
import { t } from "i18next";
import { Platform } from "react-native";

export type PushPermission = "granted" | "askable" | "denied";

export const pushPlatform: PushPlatform = Platform.OS === "ios" ? "ios" : "android";

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

function toPushPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): PushPermission {
  if (granted) return "granted";
  return canAskAgain ? "askable" : "denied";
}

export async function getPushPermission(): Promise<PushPermission> {
  // Android shows neither its permission prompt nor a notification until a channel exists.
  if (pushPlatform === "android") {
    await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
      name: t("shell.push.channel"),
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
  return toPushPermission(await Notifications.getPermissionsAsync());
}

export async function requestPushPermission(): Promise<PushPermission> {
  return toPushPermission(await Notifications.requestPermissionsAsync());
}

/** Returns the APNs or FCM token. It involves no relay service. */
export async function getPushToken(): Promise<string> {
  return String((await Notifications.getDevicePushTokenAsync()).data);
}

/** Removes this app's delivered notifications from the system's tray. */
export function dismissNotifications(): Promise<void> {
  return Notifications.dismissAllNotificationsAsync();
}

/** Reports the payload of each tapped notification, starting with the one that launched the app. */
export function watchNotificationTaps(onTap: (data: unknown) => void): () => void {
  function handleResponse(response: Notifications.NotificationResponse | null): void {
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    onTap(response.notification.request.content.data);
  }
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  handleResponse(Notifications.getLastNotificationResponse());
  return () => subscription.remove();
}
