import type { ApiClient } from "@cropmark/client/api-client";

/** A project's latest 200 events, oldest first. */
export async function listEvents(api: ApiClient, projectId: string) {
  const input = { params: { id: projectId }, query: { limit: 200 } };
  const { items } = await api.call("listActivity", input);
  return items.toReversed();
}
