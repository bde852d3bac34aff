import type { ApiClient } from "@cropmark/client/api-client";
import type { QueryClient } from "@tanstack/react-query";
import { getRouteKey } from "@/data/query-keys";
import {
  refreshAnnotation,
  storeAnnotation,
  storeComment,
} from "@/features/feedback/data/feedback-cache";
import { hasRoute, type OutboxItem } from "./outbox-storage";

interface SendOptions {
  item: Pick<OutboxItem, "id" | "route">;
  api: ApiClient;
  queryClient: QueryClient;
}

/** Sends `item` and caches its record, before the outbox removes the pending copy. */
export async function sendOutboxItem({ item, api, queryClient }: SendOptions): Promise<void> {
  const options = { idempotencyKey: item.id };
  if (hasRoute(item, "createAnnotation")) {
    storeAnnotation(queryClient, await api.call(item.route, item.input, options));
  } else if (hasRoute(item, "createComment")) {
    const comment = await api.call(item.route, item.input, options);
    storeComment(queryClient, comment);
    // Updates the thread's reply count even when the socket is down.
    const queryKey = getRouteKey("listDiscussionThreads", comment.projectId);
    if (comment.annotationId) void refreshAnnotation({ queryClient, api }, comment.annotationId);
    else void queryClient.invalidateQueries({ queryKey });
  } else {
    throw new Error(`The outbox cannot send the route ${item.route}`);
  }
}
