import type { CacheRule } from "@/data/cache-updater";

export const boardCacheRules: CacheRule[] = [];
