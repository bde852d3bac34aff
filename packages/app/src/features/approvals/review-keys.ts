import type { QueryKey } from "@tanstack/react-query";
import { getRouteKey } from "@/data/query-keys";

const REVIEW_ROUTES = [
  "getProject",
  "listAssets",
  "listReviewers",
  "listDecisions",
  "getDecisionSummary",
] as const;

/** The queries whose results depend on who has decided what. */
export function getReviewKeys(projectId: string | null): QueryKey[] {
  return REVIEW_ROUTES.map((name) => getRouteKey(name, projectId));
}
