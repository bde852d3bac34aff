import type { ReadRouteName } from "@cropmark/client/route-types";
import type { QueryKey } from "@tanstack/react-query";
import { z } from "zod";

/** Without these the app cannot navigate to anything else, so they are the last to be dropped. */
const BOARD_ROUTES: readonly ReadRouteName[] = [
  "listWorkspaces",
  "getWorkspace",
  "listStages",
  "getBoard",
];

/** The responses kept on the device for offline use. Share links and integrations hold secrets. */
export const CACHED_ROUTES: readonly ReadRouteName[] = [
  ...BOARD_ROUTES,
  "getProject",
  "listAssets",
  "listVersions",
  "getVersion",
  "listPages",
  "getPage",
  "listAnnotations",
  "listComments",
  "listDiscussionThreads",
  "listMentionCandidates",
  "listReviewers",
  "listDecisions",
  "getDecisionSummary",
];

const searchInputSchema = z.object({ query: z.object({ q: z.string().min(1) }) });

export function isBoardQuery([route]: QueryKey): boolean {
  return BOARD_ROUTES.some((name) => name === route);
}

export function shouldPersistQuery([route, input]: QueryKey): boolean {
  const isSearch = route === "getBoard" && searchInputSchema.safeParse(input).success;
  return CACHED_ROUTES.some((name) => name === route) && !isSearch;
}
