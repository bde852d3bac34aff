import type { Comment } from "@cropmark/contract/feedback/schemas";
import type { List } from "@cropmark/contract/http/pagination";
import { paginateQuery } from "../database/pagination.ts";
import { requireRow } from "../database/rows.ts";
import type { ApiRequest } from "../http/api-request.ts";
import type { Services } from "../services.ts";
import { describeAuthor, type MessageState, selectMessages } from "./message-query.ts";
import type { CommentRow } from "./tables.ts";

type SelectedComment = CommentRow & MessageState;

const ORDER_BY = ["message.createdAt", "message.id"];

export function toComment(services: Services, row: SelectedComment): Comment {
  return { ...row, ...describeAuthor(services, row) };
}

export async function getComment(
  services: Services,
  { caller, params }: Pick<ApiRequest<"getComment">, "caller" | "params">,
): Promise<Comment> {
  const comments = selectMessages(services.database, { table: "comments", caller });
  return toComment(services, requireRow(await comments.where("message.id", params.id)));
}

export async function listComments(
  services: Services,
  { caller, params, query }: ApiRequest<"listComments">,
): Promise<List<Comment>> {
  const comments = selectMessages(services.database, { table: "comments", caller });
  comments.where("message.projectId", params.id);
  if (query.threadId) {
    comments.where("message.threadId", query.threadId).whereRaw("message.thread_id <> message.id");
  }
  if (caller.kind === "guest") {
    comments
      .join("annotations", "annotations.id", "message.annotationId")
      .join("versions", "versions.id", "annotations.versionId")
      .join("assets", "assets.id", "versions.assetId")
      .where({ "annotations.teamOnly": false, "assets.withdrawnAt": null });
  }
  const list = await paginateQuery<SelectedComment>(comments, { ...query, orderBy: ORDER_BY });
  return { ...list, items: list.items.map((row) => toComment(services, row)) };
}

export async function listDiscussionThreads(
  services: Services,
  { caller, params, query }: ApiRequest<"listDiscussionThreads">,
): Promise<List<Comment>> {
  const comments = selectMessages(services.database, { table: "comments", caller });
  comments.where("message.projectId", params.id).whereRaw("message.thread_id = message.id");
  const list = await paginateQuery<SelectedComment>(comments, {
    ...query,
    orderBy: ORDER_BY,
    direction: "desc",
  });
  return { ...list, items: list.items.map((row) => toComment(services, row)) };
}
