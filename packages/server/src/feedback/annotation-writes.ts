import type { Annotation } from "@cropmark/contract/feedback/schemas";
import { ApiError, createFieldError, createForbiddenError } from "@cropmark/contract/http/errors";
import type { Knex } from "knex";
import type { ApiRequest } from "../http/api-request.ts";
import type { Write } from "../writes/write.ts";
import { getAnnotation, toAnnotation } from "./annotation-queries.ts";
import { assertNotDeleted, assertOwnMessage, editMessage, eraseMessage } from "./change-message.ts";
import { insertMessage } from "./insert-message.ts";
import {
  type AnnotatedVersion,
  createAnnotationThread,
  loadAnnotatedVersion,
  loadAnnotationThread,
} from "./threads.ts";

/** Every file has a first page, even before its page count is known. */
function assertPageExists({ pageCount, renderState }: AnnotatedVersion, page: number): void {
  if (page === 1 || page <= pageCount) return;
  throw renderState === "pending"
    ? new ApiError({ code: "version_not_ready", message: "This version is still being prepared" })
    : createFieldError({ field: "page", message: `This version has no page ${page}` });
}

/** The write holds the project's row lock, so no other annotation can take the same number. */
async function findNextNumber(
  database: Knex,
  series: { versionId: string; teamOnly: boolean },
): Promise<number> {
  const last = await database("annotations")
    .where(series)
    .orderBy("number", "desc")
    .first("number");
  return (last?.number ?? 0) + 1;
}

export async function createAnnotation(
  write: Write,
  { caller, grant, params, body: input }: ApiRequest<"createAnnotation">,
): Promise<Annotation> {
  const { body, mentions, ...mark } = input;
  const { page, teamOnly } = mark;
  if (teamOnly && caller.kind === "guest") throw createForbiddenError();
  const version = await loadAnnotatedVersion(write.database, params.id);
  assertPageExists(version, page);

  const number = await findNextNumber(write.database, { versionId: params.id, teamOnly });
  const thread = createAnnotationThread({ ...version, id: write.key, number, teamOnly, page });
  const row = await insertMessage(write, {
    table: "annotations",
    caller,
    grant,
    thread,
    input: { body, mentions },
    columns: { versionId: params.id, number, resolved: false, resolvedByName: null, ...mark },
  });
  write.recordEvent(grant, {
    type: "annotation.created",
    teamOnly: thread.kind !== "shared",
    payload: { ...thread.subject, body: row.body, mentions: row.mentions },
  });
  return toAnnotation(write, row);
}

export async function updateAnnotation(
  write: Write,
  request: ApiRequest<"updateAnnotation">,
): Promise<Annotation> {
  const { caller, grant } = request;
  const { body, mentions, resolved } = request.body;
  const message = await getAnnotation(write, request);
  if (caller.kind === "guest") assertOwnMessage(message);
  const thread = await loadAnnotationThread(write.database, message);
  const teamOnly = thread.kind !== "shared";

  if (body !== undefined || mentions) {
    const input = { body: body ?? message.body, mentions };
    const edit = await editMessage(write, { table: "annotations", message, grant, thread, input });
    if (edit) {
      const payload = { ...thread.subject, ...edit };
      write.recordEvent(grant, { type: "annotation.edited", teamOnly, payload });
    }
  }

  if (resolved !== undefined && resolved !== message.resolved) {
    if (message.replyCount === 0) assertNotDeleted(message);
    await write
      .database("annotations")
      .where({ id: message.id })
      .update({ resolved, resolvedByName: resolved ? caller.name : null });
    const type = resolved ? "annotation.resolved" : "annotation.reopened";
    write.recordEvent(grant, { type, teamOnly, payload: thread.subject });
  }
  return getAnnotation(write, request);
}

export async function deleteAnnotation(
  write: Write,
  request: ApiRequest<"deleteAnnotation">,
): Promise<Annotation> {
  const message = await getAnnotation(write, request);
  assertOwnMessage(message);
  if (message.deletedAt) return message;
  await eraseMessage(write, { table: "annotations", message });
  const thread = await loadAnnotationThread(write.database, message);
  write.recordEvent(request.grant, {
    type: "annotation.deleted",
    teamOnly: thread.kind !== "shared",
    payload: thread.subject,
  });
  return getAnnotation(write, request);
}
