import { device, getPermission, requestPermission } from "./device-state";

const listeners = new Set();

export const AndroidImportance = { HIGH: 6 };
export const setNotificationHandler = () => {};
export const setNotificationChannelAsync = async () => {};
export const getPermissionsAsync = () => getPermission("notifications");
export const requestPermissionsAsync = () => requestPermission("notifications");
export const getDevicePushTokenAsync = async () => ({ data: "device-token" });
export const getLastNotificationResponse = () => device.lastNotificationResponse;
export const clearLastNotificationResponse = () => void (device.lastNotificationResponse = null);
export const dismissAllNotificationsAsync = async () => void (device.trayNotificationCount = 0);

export function addNotificationResponseReceivedListener(listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

export function tapNotification(data) {
  const response = { notification: { request: { content: { data } } } };
  device.lastNotificationResponse = response;
  for (const listener of listeners) listener(response);
}
