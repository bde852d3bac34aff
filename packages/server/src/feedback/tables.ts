import type { Annotation, Comment, Message } from "@cropmark/contract/feedback/schemas";
import type { Mark } from "@cropmark/contract/geometry/schemas";

type ComputedField =
  | "authorKind"
  | "authorAvatarUrl"
  | "replyCount"
  | "isOwn"
  | "isUnread"
  | "unreadReplyCount";

export interface MessageRow extends Omit<Message, ComputedField> {
  authorKind: "member" | "guest" | "integration";
}

export type AnnotationRow = MessageRow & Omit<Annotation, keyof Message | "label"> & Mark;

export type CommentRow = MessageRow & Omit<Comment, keyof Message>;

export interface MessageTables {
  annotations: AnnotationRow;
  comments: CommentRow;
}

interface UnreadMessageRow {
  projectId: string;
  readerId: string;
  threadId: string;
  messageId: string;
}

declare module "knex/types/tables" {
  interface Tables extends MessageTables {
    unreadMessages: UnreadMessageRow;
  }
}
