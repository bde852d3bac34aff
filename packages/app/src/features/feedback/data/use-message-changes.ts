import type { Annotation, Comment, MessageInput } from "@cropmark/contract/feedback/schemas";
import { useQueryClient } from "@tanstack/react-query";
import { useApi } from "@/data/data-context";
import { storeAnnotation, storeComment } from "./feedback-cache";

interface MessageChanges {
  editMessage: (input: MessageInput) => Promise<void>;
  deleteMessage: () => Promise<void>;
}

/** Repeating either change has no further effect, so a retry needs no fixed Idempotency-Key. */
export function useMessageChanges(message: Annotation | Comment): MessageChanges {
  const api = useApi();
  const queryClient = useQueryClient();
  const params = { id: message.id };
  if ("threadId" in message) {
    return {
      editMessage: async (body) =>
        storeComment(queryClient, await api.call("updateComment", { params, body })),
      deleteMessage: async () =>
        storeComment(queryClient, await api.call("deleteComment", { params })),
    };
  }
  return {
    editMessage: async (body) =>
      storeAnnotation(queryClient, await api.call("updateAnnotation", { params, body })),
    deleteMessage: async () =>
      storeAnnotation(queryClient, await api.call("deleteAnnotation", { params })),
  };
}
