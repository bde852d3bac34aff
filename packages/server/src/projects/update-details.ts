import type { DetailChange } from "@cropmark/contract/projects/events";
import { type ProjectInput, projectInputSchema } from "@cropmark/contract/projects/schemas";
import type { Write } from "../writes/write.ts";
import { updateProjectRow } from "./project-rows.ts";
import { buildSearchText } from "./search-text.ts";
import type { ProjectRow } from "./tables.ts";

const DETAIL_FIELDS = projectInputSchema.keyof().options;

function findDetailChanges(project: ProjectRow, details: Partial<ProjectInput>): DetailChange[] {
  return DETAIL_FIELDS.flatMap((field) => {
    const value = details[field];
    const previousValue = project[field];
    return value === undefined || value === previousValue ? [] : { field, value, previousValue };
  });
}

/** Saves and records the `details` that differ from the project's. Null clears a value. */
export async function updateProjectDetails(
  write: Write,
  { project, details }: { project: ProjectRow; details: Partial<ProjectInput> },
): Promise<void> {
  const changes = findDetailChanges(project, details);
  if (changes.length === 0) return;

  const values = Object.fromEntries(changes.map(({ field, value }) => [field, value]));
  const searchText = buildSearchText({ ...project, ...values });
  const { name } = await updateProjectRow(write.database, {
    ...values,
    id: project.id,
    searchText,
  });
  write.recordEvent(
    { workspaceId: project.workspaceId, projectId: project.id },
    { type: "project.updated", payload: { name, changes }, teamOnly: "description" in values },
  );
}
