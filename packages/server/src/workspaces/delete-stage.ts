import { ApiError, createFieldError } from "@cropmark/contract/http/errors";
import { requireRow } from "../database/rows.ts";
import type { ApiRequest } from "../http/api-request.ts";
import type { Write } from "../writes/write.ts";
import { lockStages, saveStageOrder } from "./stages.ts";

/** Changes no project's status. The final stage cannot be deleted, so one stage always remains. */
export async function deleteStage(
  write: Write,
  { grant, params, query }: ApiRequest<"deleteStage">,
): Promise<void> {
  const { database } = write;
  const stages = await lockStages(write, grant.workspaceId);
  // This lock conflicts with the foreign key check of a project that is entering the stage.
  const stage = requireRow(await database("stages").where({ id: params.id }).forUpdate());
  const otherStages = stages.filter(({ id }) => id !== stage.id);
  const target = otherStages.find(({ id }) => id === query.targetStageId);

  if (stage.isFinal) {
    const message = "Mark another stage as final before deleting this one";
    throw new ApiError({ code: "conflict", message });
  }
  if (query.targetStageId && !target) {
    const message = "Choose another stage of this workspace";
    throw createFieldError({ field: "targetStageId", message });
  }

  const projects = database("projects").where({ stageId: stage.id });
  if (!target && (await projects.first("id"))) {
    const message = "This stage still holds projects. Choose a stage to move them to.";
    throw new ApiError({ code: "target_stage_required", message });
  }
  const movedProjectCount = target ? await projects.update({ stageId: target.id }) : 0;

  await database("stages").where({ id: stage.id }).delete();
  await saveStageOrder(write, otherStages);
  write.recordEvent(grant, {
    type: "stage.deleted",
    payload: {
      stageId: stage.id,
      stageName: stage.name,
      targetStageName: target?.name ?? null,
      movedProjectCount,
    },
  });
}
