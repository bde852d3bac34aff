import { t } from "i18next";
import { confirm } from "@/components/ui/overlays/confirm";
import { useDiscardUnsent } from "./use-discard-unsent";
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
  const discardUnsent = useDiscardUnsent();
  return async function confirmSignOut() {
    const items = await outbox.reload();
    if (items.length > 0 && !(await confirmDiscardingItems(items.length))) return false;
    await discardUnsent();
    return true;
  };
}
