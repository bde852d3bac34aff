import type { CompareTarget } from "@cropmark/contract/app-paths";
import { router, useLocalSearchParams } from "expo-router";

interface CompareRoute {
  target: Partial<CompareTarget>;
  setTarget: (target: CompareTarget) => void;
}

/** Reads and writes the query of the members' and the guests' Compare routes. */
export function useCompareRoute(): CompareRoute {
  const { older, newer, page } = useLocalSearchParams<{
    older?: string;
    newer?: string;
    page?: string;
  }>();
  return {
    target: { olderVersionId: older, newerVersionId: newer, page: page ? Number(page) : undefined },
    setTarget: ({ olderVersionId, newerVersionId }) =>
      router.setParams({ older: olderVersionId, newer: newerVersionId }),
  };
}
