import type { AsyncStorageStatic } from "@react-native-async-storage/async-storage";

export const OUTBOX_KEY_PREFIX = "cropmark.outbox|";
export const CACHE_KEY_PREFIX = "cropmark.cache|";
export const DRAFT_KEY_PREFIX = "cropmark.draft|";

export type KeyValueStorage = Pick<
  AsyncStorageStatic,
  "getAllKeys" | "getItem" | "setItem" | "removeItem"
>;

export async function listKeysWithPrefix(
  storage: KeyValueStorage,
  prefix: string,
): Promise<string[]> {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

export async function removeKeysWithPrefix(
  storage: KeyValueStorage,
  prefix: string,
): Promise<void> {
  const keys = await listKeysWithPrefix(storage, prefix);
  await Promise.all(keys.map((key) => storage.removeItem(key)));
}
