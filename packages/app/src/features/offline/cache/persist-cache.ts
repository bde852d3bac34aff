import AsyncStorage from "@react-native-async-storage/async-storage";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import type { QueryClient } from "@tanstack/react-query";
import { persistQueryClient } from "@tanstack/react-query-persist-client";
import Constants from "expo-constants";
import type { Identity } from "@/data/data-context";
import { getSession } from "@/data/session-store";
import { CACHE_KEY_PREFIX } from "../storage-keys";
import { watchAccessLoss } from "./access-loss";
import { CACHED_ROUTES, shouldPersistQuery } from "./cached-routes";
import { clearCachedMedia } from "./clear-media";
import { serializeCache } from "./serialize-cache";

const DAY_MS = 24 * 60 * 60 * 1000;
const MAX_AGE_MS = 14 * DAY_MS;

/** Android cannot read a value above 2 MB, and one code unit takes up to 3 bytes of UTF-8. */
const MAX_CACHE_LENGTH = 650_000;

interface CacheOwner extends Pick<Identity, "kind" | "id"> {
  ownerKey: string;
}

const clientsByKind = new Map<Identity["kind"], QueryClient>();

function clearStoredData(kind: Identity["kind"]): void {
  void AsyncStorage.removeItem(CACHE_KEY_PREFIX + kind);
  void clearCachedMedia();
}

/** Erases the proofs that this device keeps for a guest. Their unsent feedback is not affected. */
export function eraseGuestCache(): void {
  clientsByKind
    .get("guest")
    ?.removeQueries({ predicate: ({ queryKey }) => shouldPersistQuery(queryKey) });
  clearStoredData("guest");
}

/** Restores `queryClient` from storage and keeps saving it, until `stop` is called. */
export function persistCache(
  queryClient: QueryClient,
  { kind, id, ownerKey }: CacheOwner,
): { restored: Promise<void>; stop: () => void } {
  // One slot for the user and one for the latest guest bound the total size. The buster discards
  // a slot that another owner or another release wrote.
  const key = CACHE_KEY_PREFIX + kind;
  const buster = `${ownerKey}|${Constants.expoConfig?.version}`;
  let isStopped = false;

  clientsByKind.set(kind, queryClient);

  for (const route of CACHED_ROUTES) queryClient.setQueryDefaults([route], { gcTime: DAY_MS });
  const stopWatching = watchAccessLoss(queryClient, () => clearStoredData(kind));
  const [stopSaving, restored] = persistQueryClient({
    queryClient,
    buster,
    maxAge: MAX_AGE_MS,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ queryKey, state }) =>
        state.data !== undefined && shouldPersistQuery(queryKey),
    },
    persister: createAsyncStoragePersister({
      key,
      serialize: (client) => serializeCache(client, MAX_CACHE_LENGTH),
      storage: {
        ...AsyncStorage,
        // Saves are throttled, so the last one can arrive after signing out has cleared the slot.
        setItem: (slot, json) => (isStopped ? undefined : AsyncStorage.setItem(slot, json)),
      },
    }),
  });

  function stop(): void {
    isStopped = true;
    stopSaving();
    stopWatching();
    clientsByKind.delete(kind);
    if (kind === "user" && getSession()?.user.id !== id) clearStoredData(kind);
  }
  return { restored, stop };
}
