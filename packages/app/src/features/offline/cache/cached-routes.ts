import type { ReadRouteName } from "@cropmark/client/route-types";

/** The responses kept on the device for offline use. None of them may hold a secret or link token. */
export const CACHED_ROUTES: readonly ReadRouteName[] = [
  "listWorkspaces",
  "getWorkspace",
  "listStages",
  "getProject",
];
