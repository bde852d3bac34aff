import type { Stage } from "@cropmark/contract/workspaces/schemas";
import type { Write } from "../writes/write.ts";
import { loadProject, updateProjectRow } from "./project-rows.ts";
import { loadMoveStages } from "./stage-lookup.ts";

/** Halfway between the card above and the next one down, or the top when there is none above. */
const RANK_SQL = `
  coalesce(
    (
      select trim_scale((above.rank + coalesce(below.rank, above.rank - 2)) * 0.5)
      from projects as above, lateral (
        select max(rank) as rank from projects
        where stage_id = :stageId and status <> 'archived' and rank < above.rank and id <> :projectId
      ) as below
      where above.id = :afterProjectId and above.stage_id = :stageId
    ),
    nextval('project_rank_sequence')
  )`;

interface ProjectMove {
  projectId: string;
  stageId: string;
  /** The card lands below this one, or at the top when this one is not in the stage. */
  afterProjectId?: string | null;
  /** True when the actor asked for the move. */
  isManual?: boolean;
}

/** Moves the card and records the move. It changes no status. Hold the project's row lock. */
export async function moveProjectToStage(
  write: Write,
  { projectId, stageId, afterProjectId = null, isManual }: ProjectMove,
): Promise<{ sourceStage: Stage; targetStage: Stage }> {
  const { database } = write;
  const project = await loadProject(database, projectId);
  const { sourceStage, targetStage } = await loadMoveStages(database, { project, stageId });
  const rank = database.raw(RANK_SQL, { projectId, stageId, afterProjectId });
  await updateProjectRow(database, { id: projectId, stageId, rank });

  const scope = { workspaceId: project.workspaceId, projectId };
  const payload = { name: project.name, stageId, stageName: targetStage.name };
  if (sourceStage.id === targetStage.id) {
    write.recordEvent(scope, { type: "project.reordered", payload });
  } else {
    write.recordEvent(scope, {
      type: "project.moved",
      payload: {
        ...payload,
        previousStageId: sourceStage.id,
        previousStageName: sourceStage.name,
        isManual,
      },
    });
  }
  return { sourceStage, targetStage };
}
