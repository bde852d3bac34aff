function createDeviceState() {
  return {
    keychain: new Map(),
    /** How the user answers a system prompt for each permission. */
    grants: { library: true, camera: true, notifications: true },
    /** The permissions that the app has asked for. */
    permissionRequests: [],
    /** Each system picker that the app opened, with its options. */
    openedPickers: [],
    /** The URIs of the files in the app's cache directory. */
    cachedFileUris: new Set(),
    downloadedUrls: [],
    sharedFileUris: [],
    trayNotificationCount: 0,
    lastNotificationResponse: null,
    isConnected: true,
  };
}

/** The simulated phone behind the stand-ins in this directory. */
export const device = createDeviceState();

export function resetDevice() {
  Object.assign(device, createDeviceState());
}

export async function getPermission(name) {
  const isAnswered = device.permissionRequests.includes(name);
  return { granted: isAnswered && device.grants[name], canAskAgain: !isAnswered };
}

export function requestPermission(name) {
  device.permissionRequests.push(name);
  return getPermission(name);
}
