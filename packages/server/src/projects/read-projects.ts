import type { List } from "@cropmark/contract/http/pagination";
import {
  type Project,
  type ProjectSummary,
  projectSummarySchema,
} from "@cropmark/contract/projects/schemas";
import { paginateQuery } from "../database/pagination.ts";
import type { ApiRequest } from "../http/api-request.ts";
import type { Services } from "../services.ts";
import { buildFilteredProjectsQuery } from "./filters.ts";
import { loadProject } from "./project-rows.ts";

export async function getProject(
  { database }: Services,
  { caller, grant }: ApiRequest<"getProject">,
): Promise<Project | ProjectSummary> {
  const project = await loadProject(database, grant.projectId);
  return caller.kind === "guest" ? projectSummarySchema.parse(project) : project;
}

export function listProjects(
  { database }: Services,
  { grant: { workspaceId }, query }: ApiRequest<"listProjects">,
): Promise<List<Project>> {
  const projects = buildFilteredProjectsQuery(database, { workspaceId, filters: query });
  return paginateQuery(projects, { ...query, orderBy: ["createdAt", "id"], direction: "desc" });
}
