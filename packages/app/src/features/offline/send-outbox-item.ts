import type { ApiClient } from "@cropmark/client/api-client";
import type { QueryClient } from "@tanstack/react-query";
import type { OutboxItem } from "./outbox-storage";

interface SendOptions {
  item: OutboxItem;
  api: ApiClient;
  queryClient: QueryClient;
}

/** Sends `item` and brings the cache up to date, before the outbox removes the pending copy. */
export async function sendOutboxItem({ item, api, queryClient }: SendOptions): Promise<void> {
  await api.call(item.route, item.input, { idempotencyKey: item.id });
  await queryClient.invalidateQueries({ queryKey: [] });
}
