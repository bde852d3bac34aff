import type { Project } from "@cropmark/contract/projects/schemas";
import type { ApiRequest } from "../http/api-request.ts";
import type { Write } from "../writes/write.ts";
import { moveProjectToStage } from "./move-project.ts";
import { loadProject } from "./project-rows.ts";
import { updateProjectDetails } from "./update-details.ts";

export async function updateProject(
  write: Write,
  { grant: { projectId }, body }: ApiRequest<"updateProject">,
): Promise<Project> {
  const project = await loadProject(write.database, projectId);
  await updateProjectDetails(write, { project, details: body });

  const { stageId = project.stageId, afterProjectId } = body;
  if (stageId !== project.stageId || afterProjectId !== undefined) {
    await moveProjectToStage(write, { projectId, stageId, afterProjectId });
  }
  return loadProject(write.database, projectId);
}
