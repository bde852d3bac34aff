import AsyncStorage from "@react-native-async-storage/async-storage";
import { t } from "i18next";
import { confirm } from "@/components/ui/overlays/confirm";
import { useIdentity } from "@/data/data-context";
import { useServerUrl } from "@/data/server-url";
import { DRAFT_KEY_PREFIX, getOwnerKey, removeKeysWithPrefix } from "./storage-keys";
import { useOutbox } from "./use-outbox";

function confirmDiscardingItems(count: number): Promise<boolean> {
  return confirm({
    title: t("offline.signOut.title", { count }),
    message: t("offline.signOut.message", { count }),
    confirmLabel: t("offline.signOut.confirm"),
    cancelLabel: t("offline.signOut.cancel"),
    destructive: true,
  });
}

/**
 * Returns a function that warns of unsent items, then deletes them and the user's drafts. It
 * resolves to false, deleting nothing, when the user chooses to stay signed in.
 */
export function useConfirmSignOut(): () => Promise<boolean> {
  const outbox = useOutbox();
  const ownerKey = getOwnerKey(useServerUrl(), useIdentity().id);
  return async function confirmSignOut() {
    const items = await outbox.reload();
    if (items.length > 0 && !(await confirmDiscardingItems(items.length))) return false;
    await Promise.all(items.map(({ id }) => outbox.discard(id)));
    await removeKeysWithPrefix(AsyncStorage, `${DRAFT_KEY_PREFIX}${ownerKey}|`);
    return true;
  };
}
