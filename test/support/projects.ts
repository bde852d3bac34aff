import type { ApiClient } from "@cropmark/client/api-client";
import type { ProjectInput } from "@cropmark/contract/projects/schemas";

export function createProject(
  api: ApiClient,
  workspaceId: string,
  details: Partial<ProjectInput> = {},
) {
  const body = { name: "Spring label", ...details };
  return api.call("createProject", { params: { id: workspaceId }, body });
}

/** A project's latest 200 events, oldest first. */
export async function listEvents(api: ApiClient, projectId: string) {
  const input = { params: { id: projectId }, query: { limit: 200 } };
  const { items } = await api.call("listActivity", input);
  return items.toReversed();
}
