import type { RouteName } from "@cropmark/contract/route-table";
import { createContext } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { useRequiredContext } from "@/components/use-required-context";
import type { Outbox } from "./outbox";
import { hasRoute, type OutboxItem } from "./outbox-storage";

export const OutboxContext = createContext<Outbox | null>(null);

/** Returns the outbox of the nearest DataProvider's user or guest. */
export function useOutbox(): Outbox {
  return useRequiredContext(OutboxContext, "OfflineProvider");
}

/** Returns the pending and refused items for `route`, oldest first. */
export function useOutboxItems<Name extends RouteName>(route: Name): OutboxItem<Name>[] {
  return useStore(
    useOutbox().store,
    useShallow(({ items }) => items.filter((item) => hasRoute(item, route))),
  );
}
