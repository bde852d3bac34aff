import type { Comment } from "@cropmark/contract/feedback/schemas";
import type { UseQueryResult } from "@tanstack/react-query";
import { useWholeList } from "@/data/queries";
import type { LocalComment, LocalMessage } from "./pending-messages";
import { usePendingComments } from "./use-comments";

export interface Replies {
  /** Oldest first, with pending ones last. */
  replies: LocalComment[];
  query: UseQueryResult<Comment[]>;
}

export function useReplies({ id: threadId, projectId }: LocalMessage): Replies {
  const query = useWholeList("listComments", { params: { id: projectId }, query: { threadId } });
  const stored = query.data ?? [];
  const pending = usePendingComments(projectId, stored).filter(
    (comment) => comment.threadId === threadId && comment.id !== threadId,
  );
  return { replies: [...stored, ...pending], query };
}
