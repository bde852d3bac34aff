import { getProjectPath, getReviewPath, getViewerPath } from "@cropmark/contract/app-paths";
import type { Services } from "../../services.ts";
import { findActiveLinkToken } from "../../sharing/link-tokens.ts";
import type { ReviewerRow } from "../../sharing/tables.ts";

/** The URL at which a reviewer opens the proof, or null when their access has ended. */
export async function findReviewUrl(
  services: Services,
  { reviewer, versionId }: { reviewer: ReviewerRow; versionId?: string },
): Promise<string | null> {
  const { publicUrl } = services.settings;
  const { id: reviewerId, projectId, userId } = reviewer;
  const target = versionId ? { versionId } : undefined;
  const token = await findActiveLinkToken(services, { reviewerId });
  if (token) return publicUrl + getReviewPath(token, target);
  if (!userId) return null;
  return publicUrl + (target ? getViewerPath(projectId, target) : getProjectPath({ projectId }));
}
