import { device } from "./device-state";

const listeners = new Set();

export function setConnected(isConnected) {
  device.isConnected = isConnected;
  for (const listener of listeners) listener({ isConnected });
}

export default {
  configure() {},
  addEventListener(listener) {
    listeners.add(listener);
    listener({ isConnected: device.isConnected });
    return () => listeners.delete(listener);
  },
};
