/** Browsers get the in-app list and e-mail instead of push notifications. */
export function usePushNotifications(): void {}
