import type { CacheRule } from "@/data/cache-updater";
import { getRouteKey } from "@/data/query-keys";
import { refreshAnnotation } from "./data/feedback-cache";

const COMMENT_EVENT_TYPES = ["comment.created", "comment.edited", "comment.deleted"] as const;

export const feedbackCacheRules: CacheRule[] = [
  {
    types: [
      "annotation.created",
      "annotation.edited",
      "annotation.resolved",
      "annotation.reopened",
      "annotation.deleted",
      ...COMMENT_EVENT_TYPES,
    ],
    getStaleKeys({ versionId, annotationId }, queryClient, api) {
      const queryKey = getRouteKey("listAnnotations", versionId);
      const openLists = queryClient.getQueryCache().findAll({ queryKey, type: "active" });
      if (annotationId && openLists.length > 0) {
        void refreshAnnotation({ queryClient, api }, annotationId);
      }
      return [];
    },
  },
  {
    types: COMMENT_EVENT_TYPES,
    getStaleKeys: ({ projectId, annotationId, commentId }) =>
      annotationId
        ? [getRouteKey("listComments", projectId)]
        : [
            getRouteKey("listComments", projectId),
            getRouteKey("listDiscussionThreads", projectId),
            getRouteKey("getComment", commentId),
          ],
  },
  {
    types: ["annotation.created", "annotation.deleted", ...COMMENT_EVENT_TYPES, "feedback.read"],
    getStaleKeys: ({ projectId }) => [getRouteKey("getUnreadCounts", projectId)],
  },
];
