import type { RouteInput } from "@cropmark/client/route-types";
import type { RouteName } from "@cropmark/contract/route-table";
import {
  CACHE_KEY_PREFIX,
  type KeyValueStorage,
  listKeysWithPrefix,
  OUTBOX_KEY_PREFIX,
  removeKeysWithPrefix,
} from "./storage-keys";

export interface OutboxItem<Name extends RouteName = RouteName> {
  /** The write's Idempotency-Key, and the id of the record that it creates. */
  id: string;
  route: Name;
  input: RouteInput<Name>;
  /** What the author typed, offered for copying after a refusal. */
  text: string;
  /** An ISO timestamp that is unique within a tab, and defines the sending order. */
  createdAt: string;
  /** The server's reason for refusing the item, or null while it is pending. */
  refusal: string | null;
}

export function hasRoute<Name extends RouteName>(
  item: Pick<OutboxItem, "route">,
  route: Name,
): item is OutboxItem<Name> {
  return item.route === route;
}

export interface OutboxStorage {
  readItems: () => Promise<OutboxItem[]>;
  writeItem: (item: OutboxItem) => Promise<void>;
  removeItem: (id: string) => Promise<void>;
}

/** Stores each item under its own key, so that two tabs never overwrite each other's items. */
export function createOutboxStorage(storage: KeyValueStorage, ownerKey: string): OutboxStorage {
  const itemPrefix = `${OUTBOX_KEY_PREFIX}${ownerKey}|`;
  return {
    async readItems() {
      const keys = await listKeysWithPrefix(storage, itemPrefix);
      const values = await Promise.all(keys.map((key) => storage.getItem(key)));
      const items = values.flatMap((json): OutboxItem[] => (json ? [JSON.parse(json)] : []));
      items.sort((first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt));
      return items;
    },
    async writeItem(item) {
      const json = JSON.stringify(item);
      try {
        await storage.setItem(itemPrefix + item.id, json);
      } catch {
        // The storage is full. Cached responses can be fetched again; unsent feedback cannot.
        await removeKeysWithPrefix(storage, CACHE_KEY_PREFIX);
        await storage.setItem(itemPrefix + item.id, json);
      }
    },
    removeItem: (id) => storage.removeItem(itemPrefix + id),
  };
}
