import type { RouteName } from "@cropmark/contract/route-table";
import { createContext, use } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import type { Outbox } from "./outbox";
import type { OutboxItem } from "./outbox-storage";

export const OutboxContext = createContext<Outbox | null>(null);

/** Returns the outbox of the nearest DataProvider's user or guest. */
export function useOutbox(): Outbox {
  const outbox = use(OutboxContext);
  if (!outbox) throw new Error("useOutbox was called outside <OfflineProvider>");
  return outbox;
}

/** Returns the pending and refused items for `route`, oldest first. */
export function useOutboxItems<Name extends RouteName>(route: Name): OutboxItem<Name>[] {
  function hasRoute(item: Pick<OutboxItem, "route">): item is OutboxItem<Name> {
    return item.route === route;
  }
  return useStore(
    useOutbox().store,
    useShallow(({ items }) => items.filter(hasRoute)),
  );
}
