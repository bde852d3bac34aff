import type { EventContent } from "@cropmark/contract/event-table";
import { ApiError, createConflictError, createFieldError } from "@cropmark/contract/http/errors";
import type { Stage } from "@cropmark/contract/workspaces/schemas";
import { requireRow } from "../database/rows.ts";
import type { ApiRequest } from "../http/api-request.ts";
import { queueBulkDispatch } from "../writes/dispatch.ts";
import type { Write } from "../writes/write.ts";
import { lockStages, saveStageOrder } from "./stages.ts";

const MOVE_PROJECTS_SQL = `
  with moved as (
    update projects set stage_id = :stageId where stage_id = :previousStageId
    returning id, workspace_id, name
  )
  insert into activity_events
    (id, workspace_id, project_id, actor, actor_kind, actor_id, type, audience, payload)
  select gen_random_uuid(), workspace_id, id, :actor, :actorKind, :actorId, 'project.moved', 'team',
    cast(:payload as jsonb) || jsonb_build_object('name', name)
  from moved
  returning id`;

/**
 * Moves a stage's projects and returns their count. Each project gets its own event, but sockets
 * hear only the one `stage.deleted`: thousands of moves would flood them.
 */
async function moveProjects(write: Write, source: Stage, target: Stage): Promise<number> {
  const { database, actor } = write;
  const payload: Omit<EventContent<"project.moved">["payload"], "name"> = {
    stageId: target.id,
    stageName: target.name,
    previousStageId: source.id,
    previousStageName: source.name,
    isStageDeleted: true,
  };
  const { rows } = await database.raw<{ rows: { id: string }[] }>(MOVE_PROJECTS_SQL, {
    ...payload,
    payload: JSON.stringify(payload),
    actor: actor.name,
    actorKind: actor.kind,
    actorId: actor.id,
  });
  queueBulkDispatch(write, { workspaceId: source.workspaceId, eventIds: rows.map(({ id }) => id) });
  return rows.length;
}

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
    throw createConflictError("Mark another stage as final before deleting this one");
  }
  if (query.targetStageId && !target) {
    const message = "Choose another stage of this workspace";
    throw createFieldError({ field: "targetStageId", message });
  }

  if (!target && (await database("projects").where({ stageId: stage.id }).first("id"))) {
    const message = "This stage still holds projects. Choose a stage to move them to.";
    throw new ApiError({ code: "target_stage_required", message });
  }
  const movedProjectCount = target ? await moveProjects(write, stage, target) : 0;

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
