import type { CacheRule } from "@/data/cache-updater";
import { getRouteKey } from "@/data/query-keys";

export const boardCacheRules: CacheRule[] = [
  {
    // A card sums up its whole project, so almost any event can change it.
    types: "all",
    getStaleKeys: (message) =>
      "workspaceId" in message ? [getRouteKey("getBoard", message.workspaceId)] : [],
  },
  { types: ["feedback.read"], getStaleKeys: () => [getRouteKey("getBoard")] },
];
