import { createFieldError } from "@cropmark/contract/http/errors";
import type { Stage } from "@cropmark/contract/workspaces/schemas";
import type { Knex } from "knex";
import { requireRow } from "../database/rows.ts";
import type { ProjectRow } from "./tables.ts";

/** The stage in which work starts. It is the final one only if the workspace has no other. */
export async function loadFirstStage(database: Knex, workspaceId: string): Promise<Stage> {
  return requireRow(
    await database("stages").where({ workspaceId }).orderBy(["isFinal", "position"]).limit(1),
  );
}

/** Throws a 400 when `stageId` is not a stage of the project's workspace. */
export async function loadMoveStages(
  database: Knex,
  { project, stageId }: { project: ProjectRow; stageId: string },
): Promise<{ sourceStage: Stage; targetStage: Stage }> {
  const stages = await database("stages").where({ workspaceId: project.workspaceId });
  const targetStage = stages.find((stage) => stage.id === stageId);
  if (!targetStage) {
    throw createFieldError({ field: "stageId", message: "This stage is not on the board" });
  }
  const sourceStage = requireRow(stages.filter((stage) => stage.id === project.stageId));
  return { sourceStage, targetStage };
}
