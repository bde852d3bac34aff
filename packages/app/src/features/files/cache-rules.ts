import type { CacheRule } from "@/data/cache-updater";
import { getRouteKey } from "@/data/query-keys";

export const filesCacheRules: CacheRule[] = [
  {
    types: ["version.created", "version.rendered", "version.render_failed"],
    getStaleKeys: (message) =>
      "versionId" in message
        ? [
            getRouteKey("listVersions", message.assetId),
            getRouteKey("getVersion", message.versionId),
            getRouteKey("listPages", message.versionId),
            getRouteKey("getPage", message.versionId),
          ]
        : [],
  },
];
