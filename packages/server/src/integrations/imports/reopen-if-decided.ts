import { reopenProject } from "../../approvals/reopen-project.ts";
import type { ProjectRow } from "../../projects/tables.ts";
import type { Write } from "../../writes/write.ts";

/** Outdates the decisions on a project whose source has changed. Hold the project's row lock. */
export async function reopenIfDecided(write: Write, project: ProjectRow): Promise<void> {
  const decision = await write
    .database("decisions")
    .where({ projectId: project.id })
    .where("sequence", ">", project.reopenedSequence)
    .first("id");
  if (decision) await reopenProject(write, project.id, { keepStage: false });
}
