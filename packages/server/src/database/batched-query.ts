import DataLoader from "dataloader";
import { groupBy } from "es-toolkit";
import type { Knex } from "knex";
import { runPrepared } from "./rows.ts";

const MAX_BATCH_SIZE = 16;

interface BatchedQuery {
  /** Identifies the SQL text. */
  name: string;
  /** The properties of a key as column definitions, such as `id uuid, "userId" uuid`. */
  keyColumns: string;
  /** A SELECT that reads its parameters from the columns of `key`. */
  sql: string;
}

type Loader = DataLoader<object, unknown[]>;

// A transaction is its own Knex instance, so its lookups never join another request's batch.
const loadersByDatabase = new WeakMap<Knex, Map<string, Loader>>();

function createLoader(database: Knex, { name, keyColumns, sql }: BatchedQuery): Loader {
  // LIMIT tells the planner how few keys there are, and OFFSET 0 keeps the plan of a single lookup.
  const batchSql = `
    select key.index as key_index, result.*
    from (
      select * from json_to_recordset(?) as key (index integer, ${keyColumns})
      limit ${MAX_BATCH_SIZE}
    ) as key, lateral (${sql} offset 0) as result`;

  async function loadBatch(keys: readonly object[]): Promise<unknown[][]> {
    const keysJson = JSON.stringify(keys.map((key, index) => ({ index, ...key })));
    const rows = await runPrepared<{ keyIndex: number }>(name, database.raw(batchSql, [keysJson]));
    const rowsByKeyIndex = groupBy(rows, (row) => row.keyIndex);
    return keys.map((_key, index) => rowsByKeyIndex[index] ?? []);
  }

  return new DataLoader(loadBatch, {
    cache: false,
    maxBatchSize: MAX_BATCH_SIZE,
    batchScheduleFn: (dispatch) => setImmediate(dispatch),
  });
}

/**
 * Returns the rows of `query` for `key`. The calls of one event loop turn share a round trip, and
 * nothing is cached. Validate `key` first: a value that does not fit its column fails the batch.
 */
export function runBatched<Row>(
  database: Knex,
  query: BatchedQuery & { key: object },
): Promise<Row[]> {
  const loaders = loadersByDatabase.get(database) ?? new Map<string, Loader>();
  const loader = loaders.get(query.name) ?? createLoader(database, query);
  loadersByDatabase.set(database, loaders.set(query.name, loader));
  return loader.load(query.key) as Promise<Row[]>;
}
