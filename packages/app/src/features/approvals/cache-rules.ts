import type { CacheRule } from "@/data/cache-updater";
import { getRouteKey } from "@/data/query-keys";
import { getReviewKeys } from "./review-keys";

export const approvalsCacheRules: CacheRule[] = [
  {
    types: [
      "decision.created",
      "version.created",
      "asset.withdrawn",
      "project.reopened",
      "reviewer.invited",
      "reviewer.removed",
    ],
    getStaleKeys: ({ projectId }) => getReviewKeys(projectId),
  },
  {
    types: [
      "reviewer.notified",
      "reviewer.step_changed",
      "guest.entered",
      "guest.confirmed",
      "guest.renamed",
    ],
    getStaleKeys: ({ projectId }) => [getRouteKey("listReviewers", projectId)],
  },
];
