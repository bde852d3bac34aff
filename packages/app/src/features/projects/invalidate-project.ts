import type { QueryClient } from "@tanstack/react-query";
import { getRouteKey } from "@/data/query-keys";
import { getReviewKeys } from "@/features/approvals/review-keys";

/** Refetches the views of a project after the user's own change, without relying on the socket. */
export async function invalidateProject(
  queryClient: QueryClient,
  projectId: string,
): Promise<void> {
  const queryKeys = [
    getRouteKey("getBoard"),
    ...getReviewKeys(projectId),
    getRouteKey("listActivity", projectId),
  ];
  await Promise.all(queryKeys.map((queryKey) => queryClient.invalidateQueries({ queryKey })));
}
