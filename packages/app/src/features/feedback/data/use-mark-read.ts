import type { Annotation, Comment } from "@cropmark/contract/feedback/schemas";
import { MAX_LIST_LIMIT } from "@cropmark/contract/http/pagination";
import { useQueryClient } from "@tanstack/react-query";
import { chunk } from "es-toolkit/array";
import { useEffect, useRef } from "react";
import { useApi } from "@/data/data-context";
import { useCanMarkRead } from "@/features/notifications/use-can-mark-read";
import { storeReadMarks } from "./feedback-cache";

/** Records the unread ones among `visibleMessages` as read, while their screen is in front. */
export function useMarkRead(
  projectId: string,
  visibleMessages: readonly (Annotation | Comment)[],
): void {
  const api = useApi();
  const queryClient = useQueryClient();
  const isEnabled = useCanMarkRead();
  // A refetch that still says "unread" yields a new object, so that message is reported again.
  const reportedMessages = useRef(new WeakSet<Annotation | Comment>());

  useEffect(() => {
    if (!isEnabled) return;
    const reported = reportedMessages.current;

    async function reportMessages(messages: (Annotation | Comment)[]): Promise<void> {
      for (const message of messages) reported.add(message);
      const body = { messageIds: messages.map(({ id }) => id) };
      try {
        await api.call("markMessagesRead", { params: { id: projectId }, body });
        storeReadMarks(queryClient, messages);
      } catch {
        // They stay unread, and are reported again on the next change or reconnection.
        for (const message of messages) reported.delete(message);
      }
    }

    const unread = visibleMessages.filter((message) => message.isUnread && !reported.has(message));
    for (const messages of chunk(unread, MAX_LIST_LIMIT)) void reportMessages(messages);
  }, [isEnabled, visibleMessages, projectId, api, queryClient]);
}
