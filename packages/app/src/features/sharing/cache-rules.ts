import type { CacheRule } from "@/data/cache-updater";
import { getRouteKey } from "@/data/query-keys";

export const sharingCacheRules: CacheRule[] = [
  {
    types: ["share_link.created", "share_link.revoked"],
    getStaleKeys: ({ projectId }) => [getRouteKey("listShareLinks", projectId)],
  },
  // Its versions now answer 404 to guests, which moves their Viewer to another file.
  { types: ["asset.withdrawn"], getStaleKeys: () => [getRouteKey("getVersion")] },
];
