import { refreshProjectStatus } from "../approvals/refresh-status.ts";
import type { Write } from "../writes/write.ts";
import { loadProject, updateProjectRow } from "./project-rows.ts";
import type { ProjectRow } from "./tables.ts";

/** Does nothing when the project is already archived. Hold the project's row lock. */
export async function archiveProject(write: Write, projectId: string): Promise<ProjectRow> {
  const project = await loadProject(write.database, projectId);
  if (project.status === "archived") return project;
  write.recordEvent(
    { workspaceId: project.workspaceId, projectId },
    { type: "project.archived", payload: { name: project.name } },
  );
  return updateProjectRow(write.database, {
    id: projectId,
    status: "archived",
    statusBeforeArchive: project.status,
  });
}

/** Does nothing unless the project is archived. Hold the project's row lock. */
export async function restoreProject(write: Write, projectId: string): Promise<ProjectRow> {
  const project = await loadProject(write.database, projectId);
  if (project.statusBeforeArchive === null) return project;
  write.recordEvent(
    { workspaceId: project.workspaceId, projectId },
    { type: "project.restored", payload: { name: project.name } },
  );
  // Starting from the earlier status keeps an old approval from being announced again.
  await updateProjectRow(write.database, {
    id: projectId,
    status: project.statusBeforeArchive,
    statusBeforeArchive: null,
  });
  await refreshProjectStatus(write, projectId);
  return loadProject(write.database, projectId);
}
