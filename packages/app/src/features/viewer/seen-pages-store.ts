import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

const MAX_STORED_VERSIONS = 200;
const NO_PAGES: readonly number[] = [];

interface SeenPagesState {
  pagesByVersionId: Record<string, readonly number[]>;
}

const useSeenPagesStore = create(
  persist<SeenPagesState>(() => ({ pagesByVersionId: {} }), {
    name: "cropmark.seen-pages",
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

/** Returns the numbers of the version's pages that this device has displayed. */
export function useSeenPages(versionId: string): readonly number[] {
  return useSeenPagesStore((state) => state.pagesByVersionId[versionId] ?? NO_PAGES);
}

export async function recordSeenPage(versionId: string, pageNumber: number): Promise<void> {
  // Hydration replaces the state, and would discard an earlier write.
  if (!useSeenPagesStore.persist.hasHydrated()) await useSeenPagesStore.persist.rehydrate();
  const { [versionId]: pages = NO_PAGES, ...others } =
    useSeenPagesStore.getState().pagesByVersionId;
  if (pages.includes(pageNumber)) return;
  const recent = Object.fromEntries(Object.entries(others).slice(1 - MAX_STORED_VERSIONS));
  useSeenPagesStore.setState({
    pagesByVersionId: { ...recent, [versionId]: [...pages, pageNumber] },
  });
}
