import type { PersistedClient } from "@tanstack/react-query-persist-client";
import { isBoardQuery } from "./cached-routes";

/** Serializes the board, then the latest queries that fit in `maxLength` UTF-16 code units. */
export function serializeCache(client: PersistedClient, maxLength: number): string {
  // A query whose last refetch failed still holds good data. Its Error would not survive JSON.
  const candidates = client.clientState.queries.map(({ queryKey, queryHash, state }) => ({
    queryKey,
    queryHash,
    state: {
      ...state,
      status: "success",
      error: null,
      fetchFailureReason: null,
      isInvalidated: true,
    },
  }));
  candidates.sort(
    (first, second) =>
      Number(isBoardQuery(second.queryKey)) - Number(isBoardQuery(first.queryKey)) ||
      second.state.dataUpdatedAt - first.state.dataUpdatedAt,
  );

  const queries: typeof candidates = [];
  const stored = { ...client, clientState: { mutations: [], queries } };
  let remainingLength = maxLength - JSON.stringify(stored).length;
  for (const query of candidates) {
    const length = JSON.stringify(query).length + ",".length;
    if (length > remainingLength) continue;
    remainingLength -= length;
    queries.push(query);
  }
  return JSON.stringify(stored);
}
