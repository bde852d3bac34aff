import type { ApiClient } from "@cropmark/client/api-client";
import type { RealtimeListener, RealtimeMessage } from "@cropmark/client/realtime";
import { hashKey, type QueryClient, type QueryKey } from "@tanstack/react-query";

const COALESCE_INTERVAL_MS = 150;

/** The empty key is a prefix of every key. */
const ALL_QUERIES: QueryKey = [];

export interface CacheRule {
  types: readonly RealtimeMessage["type"][] | "all";
  /** Returns the keys to refetch. It may also patch `queryClient` directly. */
  getStaleKeys: (message: RealtimeMessage, queryClient: QueryClient, api: ApiClient) => QueryKey[];
}

export interface CacheScope {
  queryClient: QueryClient;
  api: ApiClient;
  /** Epoch milliseconds. No request of this cache started earlier. */
  createdAt: number;
}

/** A fetch in flight may predate the change, so it is awaited and then repeated. */
async function refetchStaleQueries(queryClient: QueryClient, queryKey: QueryKey): Promise<void> {
  const options = { cancelRefetch: false };
  await queryClient.refetchQueries({ queryKey, fetchStatus: "fetching" }, options);
  await queryClient.invalidateQueries({ queryKey }, options);
}

/** Routes realtime messages into the cache. A lone message acts at once; a burst is coalesced. */
export function createCacheUpdater(
  { queryClient, api, createdAt }: CacheScope,
  rules: readonly CacheRule[],
): RealtimeListener {
  const pendingKeys = new Map<string, QueryKey>();
  let isThrottled = false;

  function flushPendingKeys(): void {
    isThrottled = pendingKeys.size > 0;
    if (isThrottled) setTimeout(flushPendingKeys, COALESCE_INTERVAL_MS);
    for (const queryKey of pendingKeys.values()) void refetchStaleQueries(queryClient, queryKey);
    pendingKeys.clear();
  }

  function markStale(queryKeys: QueryKey[]): void {
    for (const queryKey of queryKeys) pendingKeys.set(hashKey(queryKey), queryKey);
    if (!isThrottled) flushPendingKeys();
  }

  return {
    onMessage(message) {
      const matchingRules = rules.filter(
        ({ types }) => types === "all" || types.includes(message.type),
      );
      markStale(matchingRules.flatMap((rule) => rule.getStaleKeys(message, queryClient, api)));
    },
    onResync(staleBefore = Infinity) {
      if (createdAt <= staleBefore) markStale([ALL_QUERIES]);
    },
  };
}
