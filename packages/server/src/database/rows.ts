import { createNotFoundError } from "@cropmark/contract/http/errors";
import type { Knex } from "knex";

/** Returns the first row of a select or a `returning`, or throws a 404. */
export function requireRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined) throw createNotFoundError();
  return row;
}

/** Runs `query` as a prepared statement, which skips planning. `name` must identify its SQL text. */
export async function runPrepared<Row>(name: string, query: Knex.Raw): Promise<Row[]> {
  const result: { rows: Row[] } = await query.options({ name });
  return result.rows;
}
