import { requireRow } from "../database/rows.ts";
import type { ProjectRow } from "../projects/tables.ts";
import type { Write } from "../writes/write.ts";

/** Takes the project's row lock where no access policy has: in a job or on a guest's own route. */
export async function lockProject({ database }: Write, projectId: string): Promise<ProjectRow> {
  return requireRow(await database("projects").where({ id: projectId }).forNoKeyUpdate());
}
