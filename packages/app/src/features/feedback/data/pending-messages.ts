import type { Annotation, Comment, Message } from "@cropmark/contract/feedback/schemas";
import { useMemo } from "react";
import { useIdentity } from "@/data/data-context";
import { useUser } from "@/data/session-store";
import type { OutboxItem } from "@/features/offline/outbox-storage";

interface PendingState {
  /** Set while the message is only in the outbox. */
  isPending?: true;
}

export type LocalAnnotation = Annotation & PendingState;
export type LocalComment = Comment & PendingState;
export type LocalMessage = LocalAnnotation | LocalComment;

export type Author = Pick<
  Message,
  "authorId" | "guestId" | "authorName" | "authorKind" | "authorAvatarUrl"
>;

export function useOwnAuthor(): Author {
  const { kind, id, name } = useIdentity();
  const avatarUrl = useUser()?.avatarUrl ?? null;
  const isGuest = kind === "guest";
  return useMemo(
    () => ({
      authorId: isGuest ? null : id,
      guestId: isGuest ? id : null,
      authorName: name ?? "",
      authorKind: isGuest ? "guest" : "member",
      authorAvatarUrl: isGuest ? null : avatarUrl,
    }),
    [isGuest, id, name, avatarUrl],
  );
}

export function createPendingMessage(
  { id, text, createdAt }: Pick<OutboxItem, "id" | "text" | "createdAt">,
  { author, projectId }: { author: Author; projectId: string },
): Message & PendingState {
  return {
    ...author,
    id,
    projectId,
    body: text,
    mentions: [],
    mentionNames: [],
    createdAt,
    editedAt: null,
    deletedAt: null,
    replyCount: 0,
    unreadReplyCount: 0,
    isOwn: true,
    isUnread: false,
    isPending: true,
  };
}
