import type { Feature } from "../feature.ts";
import { handleRead, handleWrite } from "../http/handlers.ts";
import { archiveProject, restoreProject } from "./archive-project.ts";
import { getBoard, listCards } from "./board.ts";
import { createProject } from "./create-project.ts";
import { getProject, listProjects } from "./read-projects.ts";
import { updateProject } from "./update-project.ts";

export const projectsFeature: Feature = {
  routes: [
    handleWrite("createProject", (write, { body, grant, caller }) =>
      createProject(write, { ...body, workspaceId: grant.workspaceId, createdBy: caller.id }),
    ),
    handleRead("listProjects", listProjects),
    handleRead("getProject", getProject),
    handleWrite("updateProject", updateProject),
    handleWrite("archiveProject", (write, { grant }) => archiveProject(write, grant.projectId)),
    handleWrite("restoreProject", (write, { grant }) => restoreProject(write, grant.projectId)),
    handleRead("getBoard", getBoard),
    handleRead("listCards", listCards),
  ],
};
