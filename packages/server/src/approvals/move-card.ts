import { requireRow } from "../database/rows.ts";
import { moveProjectToStage } from "../projects/move-project.ts";
import { updateProjectRow } from "../projects/project-rows.ts";
import { loadFirstStage } from "../projects/stage-lookup.ts";
import type { ProjectRow } from "../projects/tables.ts";
import type { Write } from "../writes/write.ts";

export async function moveToFinalStage(write: Write, project: ProjectRow): Promise<void> {
  const { id, workspaceId, stageId } = project;
  const finalStage = requireRow(
    await write.database("stages").where({ workspaceId, isFinal: true }),
  );
  await updateProjectRow(write.database, { id, stageIdBeforeApproval: stageId });
  if (stageId !== finalStage.id) {
    await moveProjectToStage(write, { projectId: id, stageId: finalStage.id });
  }
}

/** Falls back to the first stage when the previous one was deleted or is the final one. */
export async function returnToPreviousStage(write: Write, project: ProjectRow): Promise<void> {
  const previousStage = await write
    .database("stages")
    .where("id", project.stageIdBeforeApproval)
    .where({ isFinal: false })
    .first();
  const stage = previousStage ?? (await loadFirstStage(write.database, project.workspaceId));
  if (stage.id !== project.stageId) {
    await moveProjectToStage(write, { projectId: project.id, stageId: stage.id });
  }
}
