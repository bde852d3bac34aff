import type { ApiClient } from "@cropmark/client/api-client";
import type { RouteInput } from "@cropmark/client/route-types";
import type { DecisionKind } from "@cropmark/contract/approvals/schemas";
import type { ProjectFilters } from "@cropmark/contract/projects/schemas";
import { createProject, createProof } from "../../dev/scenario/proofs.ts";
import { createDecision, inviteReviewer } from "../../dev/scenario/reviewers.ts";
import type { Team } from "../../dev/scenario/team.ts";

/** Creates projects so that the first stage lists them in the order of `names`. */
export async function createProjects(team: Team, names: string[]) {
  const projects = [];
  for (const name of names.toReversed()) projects.unshift(await createProject(team, { name }));
  return projects;
}

/** Creates a proof on which its only reviewer has decided. */
export async function createDecidedProof(team: Team, kind: DecisionKind) {
  const { project, version } = await createProof(team);
  const reviewer = await inviteReviewer(team, project.id);
  await createDecision(reviewer, version, { kind });
  return { project, version, reviewer };
}

export function updateProject(
  { owner }: Team,
  id: string,
  body: RouteInput<"updateProject">["body"],
) {
  return owner.api.call("updateProject", { params: { id }, body });
}

/** The names on each column's first page. */
export async function listCardNames({ owner, workspace }: Team, query: ProjectFilters = {}) {
  const { columns } = await owner.api.call("getBoard", { params: { id: workspace.id }, query });
  return columns.map((column) => column.items.map((card) => card.name));
}

/** A project's latest 200 events, oldest first. */
export async function listEvents(api: ApiClient, projectId: string) {
  const input = { params: { id: projectId }, query: { limit: 200 } };
  const { items } = await api.call("listActivity", input);
  return items.toReversed();
}
