import { ApiError } from "@cropmark/contract/http/errors";
import type { Project } from "@cropmark/contract/projects/schemas";
import type { ApiRequest } from "../../http/api-request.ts";
import type { Services } from "../../services.ts";

export async function getProjectByOrderNumber(
  { database }: Services,
  { params }: ApiRequest<"getProjectByOrderNumber">,
): Promise<Project> {
  const project = await database("projects")
    .where({ workspaceId: params.id, orderNumber: params.orderNumber })
    .first();
  if (!project)
    throw new ApiError({ code: "not_found", message: "No project has this order number" });
  return project;
}
