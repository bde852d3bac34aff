import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import type { CompareState } from "../state/compare-context";
import type { PageLink } from "./page-pairs";

const MAX_STORED_COMPARISON_COUNT = 50;
const NO_LINKS: PageLink[] = [];

interface PageLinksState {
  /** Most recently changed first. */
  comparisons: { key: string; links: PageLink[] }[];
}

const usePageLinksStore = create(
  persist<PageLinksState>(() => ({ comparisons: [] }), {
    name: "cropmark.page-links",
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

function saveLinks(key: string, links: PageLink[]): void {
  usePageLinksStore.setState(({ comparisons }) => {
    const others = comparisons.filter((comparison) => comparison.key !== key);
    return { comparisons: [{ key, links }, ...others].slice(0, MAX_STORED_COMPARISON_COUNT) };
  });
}

/** The pages of two versions that have been paired on this device, and their setter. */
export function usePageLinks({
  older,
  newer,
}: CompareState["versions"]): [PageLink[], (links: PageLink[]) => void] {
  const key = `${older.id}|${newer.id}`;
  const stored = usePageLinksStore((state) => state.comparisons.find((each) => each.key === key));
  return [stored?.links ?? NO_LINKS, (links) => saveLinks(key, links)];
}
