import { randomUUID } from "node:crypto";
import { createConflictError } from "@cropmark/contract/http/errors";
import type { List } from "@cropmark/contract/http/pagination";
import { MAX_STAGE_COUNT, type Stage } from "@cropmark/contract/workspaces/schemas";
import { paginateQuery } from "../database/pagination.ts";
import { requireRow } from "../database/rows.ts";
import type { ApiRequest } from "../http/api-request.ts";
import type { Services } from "../services.ts";
import type { Write } from "../writes/write.ts";
import { lockWorkspace } from "./workspace-rows.ts";

const DEFAULT_STAGE_NAMES = ["Initiated", "Under Review", "Client Feedback", "Approved"];

export async function createDefaultStages({ database }: Write, workspaceId: string): Promise<void> {
  await database("stages").insert(
    DEFAULT_STAGE_NAMES.map((name, position) => ({
      id: randomUUID(),
      workspaceId,
      name,
      position,
      isFinal: position === DEFAULT_STAGE_NAMES.length - 1,
    })),
  );
}

export function listStages(
  { database }: Services,
  { params, query }: ApiRequest<"listStages">,
): Promise<List<Stage>> {
  const stages = database("stages").where({ workspaceId: params.id });
  return paginateQuery(stages, { ...query, orderBy: ["position", "id"] });
}

/** Returns the stages in board order. No other write changes them until this one ends. */
export async function lockStages(write: Write, workspaceId: string): Promise<Stage[]> {
  await lockWorkspace(write, workspaceId);
  return write.database("stages").where({ workspaceId }).orderBy("position");
}

/** Sets each stage's position to its index in `stages`. */
export async function saveStageOrder({ database }: Write, stages: Stage[]): Promise<void> {
  for (const [position, stage] of stages.entries()) {
    if (stage.position === position) continue;
    await database("stages").where({ id: stage.id }).update({ position });
  }
}

export async function createStage(
  write: Write,
  { grant, body: { name } }: ApiRequest<"createStage">,
): Promise<Stage> {
  const { workspaceId } = grant;
  const { length: position } = await lockStages(write, workspaceId);
  if (position >= MAX_STAGE_COUNT) {
    throw createConflictError(`A workspace can have at most ${MAX_STAGE_COUNT} stages`);
  }

  const stage = { id: write.key, workspaceId, name, position, isFinal: false };
  await write.database("stages").insert(stage);
  write.recordEvent(grant, {
    type: "stage.created",
    payload: { stageId: stage.id, stageName: name },
  });
  return stage;
}

export async function updateStage(
  write: Write,
  { grant, params, body: changes }: ApiRequest<"updateStage">,
): Promise<Stage> {
  const { database } = write;
  const stages = await lockStages(write, grant.workspaceId);
  const stage = requireRow(stages.filter(({ id }) => id === params.id));
  const { name = stage.name, position = stage.position, isFinal = stage.isFinal } = changes;

  await saveStageOrder(
    write,
    stages.toSpliced(stages.indexOf(stage), 1).toSpliced(position, 0, stage),
  );
  if (isFinal)
    await database("stages")
      .where({ workspaceId: grant.workspaceId, isFinal })
      .update({ isFinal: false });
  const rows = await database("stages").where({ id: stage.id }).update({ name, isFinal }, "*");

  write.recordEvent(grant, {
    type: "stage.updated",
    payload: { stageId: stage.id, stageName: stage.name, changes },
  });
  return requireRow(rows);
}
