import type { CacheRule } from "@/data/cache-updater";
import { getRouteKey } from "@/data/query-keys";

export const reportsCacheRules: CacheRule[] = [
  {
    types: ["report.created"],
    getStaleKeys: ({ projectId }) => [getRouteKey("listReports", projectId)],
  },
];
