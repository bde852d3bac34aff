import AsyncStorage from "@react-native-async-storage/async-storage";
import { useEffect } from "react";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import { useIdentity } from "@/data/data-context";

const MAX_STORED_KEYS = 200;
const NO_PAGES: readonly number[] = [];

interface SeenPagesState {
  pagesByKey: Record<string, readonly number[]>;
}

const useSeenPagesStore = create(
  persist<SeenPagesState>(() => ({ pagesByKey: {} }), {
    name: "cropmark.seen-pages",
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

/** Includes the identity, because two reviewers can share a device. */
function useSeenPagesKey(versionId: string): string {
  return `${useIdentity().id}|${versionId}`;
}

async function recordSeenPage(key: string, pageNumber: number): Promise<void> {
  // Hydration replaces the state, and would discard an earlier write.
  if (!useSeenPagesStore.persist.hasHydrated()) await useSeenPagesStore.persist.rehydrate();
  const { [key]: pages = NO_PAGES, ...others } = useSeenPagesStore.getState().pagesByKey;
  if (pages.includes(pageNumber)) return;
  const recent = Object.fromEntries(Object.entries(others).slice(1 - MAX_STORED_KEYS));
  useSeenPagesStore.setState({ pagesByKey: { ...recent, [key]: [...pages, pageNumber] } });
}

/** Returns the numbers of the version's pages that this device has displayed to this person. */
export function useSeenPages(versionId: string): readonly number[] {
  const key = useSeenPagesKey(versionId);
  return useSeenPagesStore((state) => state.pagesByKey[key] ?? NO_PAGES);
}

/** `pageNumber` is null while no page is displayed. */
export function useRecordSeenPage(versionId: string, pageNumber: number | null): void {
  const key = useSeenPagesKey(versionId);
  useEffect(() => {
    if (pageNumber !== null) void recordSeenPage(key, pageNumber);
  }, [key, pageNumber]);
}
