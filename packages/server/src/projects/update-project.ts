import { ApiError, createConflictError } from "@cropmark/contract/http/errors";
import { isReopeningMove } from "@cropmark/contract/projects/rules";
import type { Project } from "@cropmark/contract/projects/schemas";
import { reopenProject } from "../approvals/reopen-project.ts";
import type { ApiRequest } from "../http/api-request.ts";
import type { Write } from "../writes/write.ts";
import { moveProjectToStage } from "./move-project.ts";
import { loadProject } from "./project-rows.ts";
import { updateProjectDetails } from "./update-details.ts";

function createUnconfirmedReopeningError(): ApiError {
  return createConflictError(
    "A reviewer has just decided on this project, so moving it would reopen it.",
  );
}

export async function updateProject(
  write: Write,
  { grant: { projectId }, body }: ApiRequest<"updateProject">,
): Promise<Project> {
  const project = await loadProject(write.database, projectId);
  await updateProjectDetails(write, { project, details: body });

  const { stageId = project.stageId, afterProjectId } = body;
  if (stageId !== project.stageId || afterProjectId !== undefined) {
    const move = { projectId, stageId, afterProjectId, isManual: true };
    const stages = await moveProjectToStage(write, move);
    if (isReopeningMove({ status: project.status, ...stages })) {
      if (!body.allowReopen) throw createUnconfirmedReopeningError();
      await reopenProject(write, projectId);
    }
  }
  return loadProject(write.database, projectId);
}
