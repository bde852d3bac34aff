import type { Comment } from "@cropmark/contract/feedback/schemas";
import {
  createFieldError,
  createForbiddenError,
  createNotFoundError,
} from "@cropmark/contract/http/errors";
import { requireRow } from "../database/rows.ts";
import type { ApiRequest } from "../http/api-request.ts";
import type { Write } from "../writes/write.ts";
import { assertOwnMessage, editMessage, eraseMessage } from "./change-message.ts";
import { getComment, toComment } from "./comment-queries.ts";
import { insertMessage } from "./insert-message.ts";
import { loadAnnotationThread, loadCommentThread, type Thread } from "./threads.ts";

/** Returns undefined for a comment that begins a Discussion thread. */
async function loadRepliedThread(
  { database }: Write,
  { grant: { projectId }, body: { annotationId, parentId } }: ApiRequest<"createComment">,
): Promise<Thread | undefined> {
  if (parentId) {
    const parent = requireRow(await database("comments").where({ id: parentId, projectId }));
    return loadCommentThread(database, parent);
  }
  return annotationId ? loadAnnotationThread(database, { id: annotationId, projectId }) : undefined;
}

/** Applies the access rules to the ids in the body, which the policy does not see. */
async function authorizeThread(
  write: Write,
  request: ApiRequest<"createComment">,
): Promise<Thread> {
  const isGuest = request.caller.kind === "guest";
  const thread = await loadRepliedThread(write, request);
  if (!thread) {
    if (isGuest) throw createForbiddenError();
    return { id: write.key, kind: "discussion" };
  }
  if (isGuest && thread.kind !== "shared") throw createNotFoundError();
  if (request.body.annotationId && request.body.annotationId !== thread.subject?.annotationId) {
    throw createFieldError({
      field: "parentId",
      message: "parentId must be a reply to the annotation that annotationId names",
    });
  }
  return thread;
}

export async function createComment(
  write: Write,
  request: ApiRequest<"createComment">,
): Promise<Comment> {
  const { caller, grant, body: input } = request;
  const thread = await authorizeThread(write, request);
  const row = await insertMessage(write, {
    table: "comments",
    caller,
    grant,
    thread,
    input,
    columns: {
      threadId: thread.id,
      annotationId: thread.subject?.annotationId ?? null,
      parentId: input.parentId ?? null,
    },
  });
  const { body, mentions } = row;
  write.recordEvent(grant, {
    type: "comment.created",
    teamOnly: thread.kind !== "shared",
    payload: { ...thread.subject, commentId: row.id, threadId: thread.id, body, mentions },
  });
  return toComment(write, row);
}

export async function updateComment(
  write: Write,
  request: ApiRequest<"updateComment">,
): Promise<Comment> {
  const { grant, body: input } = request;
  const message = await getComment(write, request);
  const thread = await loadCommentThread(write.database, message);
  const edit = await editMessage(write, { table: "comments", message, grant, thread, input });
  if (!edit) return message;
  write.recordEvent(grant, {
    type: "comment.edited",
    teamOnly: thread.kind !== "shared",
    payload: { ...thread.subject, ...edit, commentId: message.id, threadId: thread.id },
  });
  return getComment(write, request);
}

export async function deleteComment(
  write: Write,
  request: ApiRequest<"deleteComment">,
): Promise<Comment> {
  const message = await getComment(write, request);
  assertOwnMessage(message);
  if (message.deletedAt) return message;
  await eraseMessage(write, { table: "comments", message });
  const thread = await loadCommentThread(write.database, message);
  write.recordEvent(request.grant, {
    type: "comment.deleted",
    teamOnly: thread.kind !== "shared",
    payload: { ...thread.subject, commentId: message.id, threadId: thread.id },
  });
  return getComment(write, request);
}
