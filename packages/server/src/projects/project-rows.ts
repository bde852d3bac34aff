import { createFieldError } from "@cropmark/contract/http/errors";
import type { Knex } from "knex";
import { isUniqueViolation } from "../database/errors.ts";
import { requireRow } from "../database/rows.ts";
import type { Write } from "../writes/write.ts";
import type { ProjectRow } from "./tables.ts";

type ProjectValues = Knex.DbRecord<ProjectRow>;

function rethrowOrderNumberConflict(error: unknown): never {
  if (!isUniqueViolation(error, "projects_order_number_unique")) throw error;
  throw createFieldError({
    code: "conflict",
    field: "orderNumber",
    message: "Another project, on the board or archived, has this order number",
  });
}

export async function loadProject(database: Knex, projectId: string): Promise<ProjectRow> {
  return requireRow(await database("projects").where({ id: projectId }));
}

/** Takes the project's row lock where no access policy has: in a job or on a guest's own route. */
export async function lockProject({ database }: Write, projectId: string): Promise<ProjectRow> {
  return requireRow(await database("projects").where({ id: projectId }).forNoKeyUpdate());
}

export async function insertProjectRow(database: Knex, values: ProjectValues): Promise<ProjectRow> {
  const insert = database("projects").insert(values, "*");
  return requireRow(await insert.catch(rethrowOrderNumberConflict));
}

/** Also sets `updatedAt`. */
export async function updateProjectRow(
  database: Knex,
  { id, ...values }: ProjectValues & { id: string },
): Promise<ProjectRow> {
  const update = database("projects")
    .where({ id })
    .update({ ...values, updatedAt: database.raw("clock_timestamp()") }, "*");
  return requireRow(await update.catch(rethrowOrderNumberConflict));
}
