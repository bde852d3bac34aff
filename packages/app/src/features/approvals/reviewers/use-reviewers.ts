import type { Reviewer } from "@cropmark/contract/approvals/schemas";
import type { UseQueryResult } from "@tanstack/react-query";
import { useWholeList } from "@/data/queries";

/** Delivering a mail records no event, so the list is polled while one is on its way. */
function getPollIntervalMs(reviewers: Reviewer[] = []): number | false {
  const mailStates = new Set(reviewers.map((reviewer) => reviewer.lastMail?.state));
  if (mailStates.has("queued")) return 1_500;
  return mailStates.has("retrying") ? 10_000 : false;
}

export function useReviewers(projectId: string): UseQueryResult<Reviewer[]> {
  return useWholeList(
    "listReviewers",
    { params: { id: projectId } },
    { refetchInterval: (query) => getPollIntervalMs(query.state.data) },
  );
}
