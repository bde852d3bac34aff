import type { RouteInput } from "@cropmark/client/route-types";
import type { Comment } from "@cropmark/contract/feedback/schemas";
import { createId } from "@/data/create-id";
import { useOutbox, useOutboxItems } from "@/features/offline/use-outbox";
import { hasMessage } from "./feedback-cache";
import { createPendingMessage, type LocalComment, useOwnAuthor } from "./pending-messages";

/** The project's comments that are in the outbox and not yet in `stored`, oldest first. */
export function usePendingComments(projectId: string, stored: Comment[]): LocalComment[] {
  const author = useOwnAuthor();
  return useOutboxItems("createComment")
    .filter(({ id, input }) => input.params.id === projectId && !hasMessage(stored, id))
    .map((item) => {
      const { annotationId = null, parentId = null } = item.input.body;
      return {
        ...createPendingMessage(item, { author, projectId }),
        annotationId,
        parentId,
        threadId: annotationId ?? parentId ?? item.id,
      };
    });
}

type NewComment = RouteInput<"createComment">["body"];

/** Returns a function that queues a comment. */
export function useCreateComment(projectId: string): (body: NewComment) => Promise<void> {
  const outbox = useOutbox();
  return function createComment(body) {
    const input = { params: { id: projectId }, body };
    return outbox.enqueue({ id: createId(), route: "createComment", input, text: body.body });
  };
}
