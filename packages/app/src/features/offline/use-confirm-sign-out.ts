import { t } from "i18next";
import { confirm } from "@/components/ui/overlays/confirm";
import { useOutbox } from "./use-outbox";

/** Returns a function that warns of unsent items, discards them if the user agrees, and says so. */
export function useConfirmSignOut(): () => Promise<boolean> {
  const outbox = useOutbox();
  return async function confirmSignOut() {
    const items = await outbox.reload();
    if (items.length === 0) return true;
    const isConfirmed = await confirm({
      title: t("offline.signOut.title", { count: items.length }),
      message: t("offline.signOut.message", { count: items.length }),
      confirmLabel: t("offline.signOut.confirm"),
      cancelLabel: t("offline.signOut.cancel"),
      destructive: true,
    });
    if (isConfirmed) await Promise.all(items.map(({ id }) => outbox.discard(id)));
    return isConfirmed;
  };
}
