import type { QueryKey } from "@tanstack/react-query";
import type { CacheRule } from "@/data/cache-updater";
import { getRouteKey } from "@/data/query-keys";

export const NOTIFICATION_QUERY_KEYS: QueryKey[] = [
  getRouteKey("listNotifications"),
  getRouteKey("countUnreadNotifications"),
];

export const notificationsCacheRules: CacheRule[] = [
  {
    types: ["notification.created", "notification.read", "annotation.deleted", "comment.deleted"],
    getStaleKeys: () => NOTIFICATION_QUERY_KEYS,
  },
];
