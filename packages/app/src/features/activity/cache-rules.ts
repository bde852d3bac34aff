import type { CacheRule } from "@/data/cache-updater";
import { getRouteKey } from "@/data/query-keys";

export const activityCacheRules: CacheRule[] = [
  {
    types: "all",
    getStaleKeys: ({ projectId }) => (projectId ? [getRouteKey("listActivity", projectId)] : []),
  },
];
