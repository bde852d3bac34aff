import { activityCacheRules } from "@/features/activity/cache-rules";
import { approvalsCacheRules } from "@/features/approvals/cache-rules";
import { boardCacheRules } from "@/features/board/cache-rules";
import { feedbackCacheRules } from "@/features/feedback/cache-rules";
import { filesCacheRules } from "@/features/files/cache-rules";
import { notificationsCacheRules } from "@/features/notifications/cache-rules";
import { projectsCacheRules } from "@/features/projects/cache-rules";
import { reportsCacheRules } from "@/features/reports/cache-rules";
import { sharingCacheRules } from "@/features/sharing/cache-rules";
import { workspacesCacheRules } from "@/features/workspaces/cache-rules";
import type { CacheRule } from "../cache-updater";

/** What each realtime message makes stale, as declared by the features. */
export const cacheRules: CacheRule[] = [
  ...activityCacheRules,
  ...approvalsCacheRules,
  ...boardCacheRules,
  ...feedbackCacheRules,
  ...filesCacheRules,
  ...notificationsCacheRules,
  ...projectsCacheRules,
  ...reportsCacheRules,
  ...sharingCacheRules,
  ...workspacesCacheRules,
];
