import { ApiError } from "@cropmark/contract/http/errors";
import type { QueryClient } from "@tanstack/react-query";

const ACCESS_LOSS_STATUSES = new Set([401, 403, 404, 410]);

/**
 * When the server refuses a query that it answered before, or a workspace leaves the user's list,
 * erases that data and every query that is not on screen, then calls `onAccessLoss`.
 */
export function watchAccessLoss(queryClient: QueryClient, onAccessLoss: () => void): () => void {
  let workspaceIds: string[] = [];

  function eraseCache(): void {
    queryClient.removeQueries({ predicate: (query) => query.getObserversCount() === 0 });
    onAccessLoss();
  }

  return queryClient.getQueryCache().subscribe(({ type, query }) => {
    if (type !== "added" && type !== "updated") return;
    const { data, error } = query.state;
    if (data !== undefined && error instanceof ApiError && ACCESS_LOSS_STATUSES.has(error.status)) {
      query.setState({ data: undefined });
      eraseCache();
    } else if (query.queryKey[0] === "listWorkspaces" && Array.isArray(data)) {
      const previousIds = workspaceIds;
      workspaceIds = data.map((workspace: { id: string }) => workspace.id);
      if (previousIds.some((id) => !workspaceIds.includes(id))) eraseCache();
    }
  });
}
