import AsyncStorage from "@react-native-async-storage/async-storage";
import { DRAFT_KEY_PREFIX, removeKeysWithPrefix } from "./storage-keys";
import { useOutbox } from "./use-outbox";
import { useOwnerKey } from "./use-owner-key";

/** Returns a function that deletes the user's or guest's outbox items and drafts from the device. */
export function useDiscardUnsent(): () => Promise<void> {
  const outbox = useOutbox();
  const ownerKey = useOwnerKey();
  return async function discardUnsent() {
    const items = await outbox.reload();
    await Promise.all(items.map(({ id }) => outbox.discard(id)));
    await removeKeysWithPrefix(AsyncStorage, `${DRAFT_KEY_PREFIX}${ownerKey}|`);
  };
}
