import { device } from "./device-state";

export const getItem = (key) => device.keychain.get(key) ?? null;
export const setItem = (key, value) => void device.keychain.set(key, value);
export const deleteItemAsync = async (key) => void device.keychain.delete(key);
