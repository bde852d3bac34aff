import { updateProjectRow } from "../projects/project-rows.ts";
import type { Write } from "../writes/write.ts";
import { type RefreshOptions, refreshProjectStatus } from "./refresh-status.ts";

/** Outdates every decision so far. Hold the project's row lock. */
export async function reopenProject(
  write: Write,
  projectId: string,
  { keepStage = true }: RefreshOptions = {},
): Promise<void> {
  const { workspaceId } = await updateProjectRow(write.database, {
    id: projectId,
    reopenedSequence: write.database.raw("nextval('review_sequence')"),
  });
  write.recordEvent({ workspaceId, projectId }, { type: "project.reopened", payload: {} });
  await refreshProjectStatus(write, projectId, { keepStage });
}
