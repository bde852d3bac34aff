import type { CacheRule } from "@/data/cache-updater";

export const approvalsCacheRules: CacheRule[] = [];
