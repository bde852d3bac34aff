import { feedbackEvents } from "@cropmark/contract/feedback/events";
import type { CacheRule } from "@/data/cache-updater";
import { getRouteKey } from "@/data/query-keys";

export const projectsCacheRules: CacheRule[] = [
  {
    // Every event but feedback can change the status of the project or of one of its files.
    types: "all",
    getStaleKeys: (message) =>
      "workspaceId" in message && message.projectId && !(message.type in feedbackEvents)
        ? [
            getRouteKey("getProject", message.projectId),
            getRouteKey("listAssets", message.projectId),
          ]
        : [],
  },
];
