import { type Removal, wouldRemovalApprove } from "@cropmark/contract/approvals/status";
import { ApiError } from "@cropmark/contract/http/errors";
import type { Write } from "../writes/write.ts";
import { loadReview } from "./load-review.ts";

/**
 * Throws a 409 when the removal would approve the project and `allowApproval` is not set. Hold the
 * project's row lock, so that no decision can arrive between this check and the removal.
 */
export async function assertRemovalAllowed(
  { database }: Write,
  {
    projectId,
    allowApproval,
    ...removal
  }: Removal & { projectId: string; allowApproval?: boolean },
): Promise<void> {
  if (allowApproval || !wouldRemovalApprove(await loadReview(database, projectId), removal)) return;
  throw new ApiError({
    code: "would_approve",
    message: "This would approve the project. To go ahead, repeat it with allowApproval=true.",
  });
}
