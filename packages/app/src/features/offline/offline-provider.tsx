import AsyncStorage from "@react-native-async-storage/async-storage";
import {
  focusManager,
  IsRestoringProvider,
  onlineManager,
  useQueryClient,
} from "@tanstack/react-query";
import { type PropsWithChildren, type ReactNode, useEffect, useMemo } from "react";
import { useStore } from "zustand";
import { useApi } from "@/data/data-context";
import { usePersistedCache } from "./cache/use-persisted-cache";
import { createOutbox, type Outbox } from "./outbox";
import { createOutboxStorage } from "./outbox-storage";
import { sendOutboxItem } from "./send-outbox-item";
import { OutboxContext } from "./use-outbox";
import { useOwnerKey } from "./use-owner-key";

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 15_000;

/** Flushes on start, on reconnection, on returning to the app, and with backoff after a failure. */
function useAutomaticFlush({ store, flushInBackground }: Outbox): void {
  useEffect(() => {
    flushInBackground();
    const unsubscribers = [onlineManager, focusManager].map((manager) =>
      manager.subscribe(flushInBackground),
    );
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [flushInBackground]);

  const failureCount = useStore(store, (state) => state.failureCount);
  useEffect(() => {
    if (failureCount === 0) return undefined;
    const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
    const timer = setTimeout(flushInBackground, delayMs);
    return () => clearTimeout(timer);
  }, [failureCount, flushInBackground]);
}

/** Gives the enclosing DataProvider's identity its outbox and its persisted query cache. */
export function OfflineProvider({ children }: PropsWithChildren): ReactNode {
  const api = useApi();
  const queryClient = useQueryClient();
  const ownerKey = useOwnerKey();
  const outbox = useMemo(
    () =>
      createOutbox({
        storage: createOutboxStorage(AsyncStorage, ownerKey),
        sendItem: (item) => sendOutboxItem({ item, api, queryClient }),
      }),
    [ownerKey, api, queryClient],
  );
  useAutomaticFlush(outbox);
  const isRestoring = usePersistedCache(ownerKey);
  return (
    <OutboxContext value={outbox}>
      <IsRestoringProvider value={isRestoring}>{children}</IsRestoringProvider>
    </OutboxContext>
  );
}
