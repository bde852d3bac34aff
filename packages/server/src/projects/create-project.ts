import type { ProjectInput } from "@cropmark/contract/projects/schemas";
import type { Write } from "../writes/write.ts";
import { insertProjectRow } from "./project-rows.ts";
import { buildSearchText } from "./search-text.ts";
import { loadFirstStage } from "./stage-lookup.ts";
import type { ProjectRow } from "./tables.ts";

interface NewProject extends ProjectInput {
  workspaceId: string;
  /** A user's or an integration's id. */
  createdBy: string;
}

/** The project's id is `write.key`. Throws a 409 when the order number is taken. */
export async function createProject(write: Write, input: NewProject): Promise<ProjectRow> {
  const stage = await loadFirstStage(write.database, input.workspaceId);
  const project = await insertProjectRow(write.database, {
    ...input,
    id: write.key,
    stageId: stage.id,
    searchText: buildSearchText(input),
  });
  write.recordEvent(
    { workspaceId: project.workspaceId, projectId: project.id },
    { type: "project.created", payload: { name: project.name } },
  );
  return project;
}
