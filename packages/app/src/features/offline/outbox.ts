import { isTransientError } from "@cropmark/client/errors";
import { ApiError } from "@cropmark/contract/http/errors";
import type { RouteName } from "@cropmark/contract/route-table";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { OutboxItem, OutboxStorage } from "./outbox-storage";

interface OutboxState {
  items: OutboxItem[];
  /** The number of consecutive flushes that could not reach the server. */
  failureCount: number;
}

/** A durable queue of writes, sent in order. The server deduplicates a resent item by its id. */
export interface Outbox {
  store: StoreApi<OutboxState>;
  /** Resolves once the item is stored, and sends it in the background. */
  enqueue: <Name extends RouteName>(
    write: Omit<OutboxItem<Name>, "createdAt" | "refusal">,
  ) => Promise<void>;
  /** Sends every pending item. Rejects with the transport's error when one remains pending. */
  flush: () => Promise<void>;
  /** Like `flush`, but reports a failure only through `failureCount`. */
  flushInBackground: () => void;
  /** Marks a refused item as pending again. */
  retry: (item: OutboxItem) => Promise<void>;
  discard: (id: string) => Promise<void>;
  /** Reads the items from storage, where another tab may have changed them. */
  reload: () => Promise<OutboxItem[]>;
}

interface OutboxOptions {
  storage: OutboxStorage;
  sendItem: (item: OutboxItem) => Promise<void>;
}

function isRefusal(error: unknown): error is ApiError {
  if (!(error instanceof ApiError) || isTransientError(error)) return false;
  return error.code !== "unauthenticated" && error.code !== "rate_limited";
}

export function createOutbox({ storage, sendItem }: OutboxOptions): Outbox {
  const store = createStore<OutboxState>(() => ({ items: [], failureCount: 0 }));
  let lastCreatedAtMs = 0;
  let currentFlush: Promise<void> | null = null;

  async function reload(): Promise<OutboxItem[]> {
    const items = await storage.readItems();
    store.setState({ items });
    return items;
  }

  async function sendPendingItems(): Promise<void> {
    const item = (await reload()).find(({ refusal }) => refusal === null);
    if (!item) return;
    try {
      await sendItem(item);
      await storage.removeItem(item.id);
    } catch (error) {
      if (!isRefusal(error)) throw error;
      await storage.writeItem({ ...item, refusal: error.message });
    }
    await sendPendingItems();
  }

  async function runFlush(): Promise<void> {
    try {
      await sendPendingItems();
      store.setState({ failureCount: 0 });
    } catch (error) {
      store.setState(({ failureCount }) => ({ failureCount: failureCount + 1 }));
      throw error;
    } finally {
      currentFlush = null;
    }
  }

  function flush(): Promise<void> {
    currentFlush ??= runFlush();
    return currentFlush;
  }

  function flushInBackground(): void {
    void Promise.allSettled([flush()]);
  }

  async function storeAsPending(item: Omit<OutboxItem, "refusal">): Promise<void> {
    await storage.writeItem({ ...item, refusal: null });
    await reload();
    flushInBackground();
  }

  return {
    store,
    flush,
    flushInBackground,
    reload,
    retry: storeAsPending,
    enqueue(write) {
      // Strictly increasing, also within one millisecond and when the clock is set back.
      const storedTimes = store.getState().items.map(({ createdAt }) => Date.parse(createdAt));
      lastCreatedAtMs = Math.max(Date.now(), Math.max(lastCreatedAtMs, ...storedTimes) + 1);
      return storeAsPending({ ...write, createdAt: new Date(lastCreatedAtMs).toISOString() });
    },
    async discard(id) {
      await storage.removeItem(id);
      await reload();
    },
  };
}
