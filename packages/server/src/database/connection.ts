import { isPlainObject, mapKeys, memoize } from "es-toolkit";
import knex, { type Knex } from "knex";
import pg from "pg";
import type { Logger } from "pino";
import type { ConnectionConfig } from "./connection-monitor.ts";

const { builtins } = pg.types;

const parseTimestamp: (value: string) => Date = pg.types.getTypeParser(builtins.TIMESTAMPTZ);

/** Parses columns into the API's own value types, so that a row needs no further conversion. */
const PARSERS_BY_TYPE_ID: Record<number, (value: string) => unknown> = {
  [builtins.TIMESTAMPTZ]: (value) => parseTimestamp(value).toISOString(),
  // A Date would shift a calendar date by the process's time zone.
  [builtins.DATE]: String,
  [builtins.INT8]: Number,
};

function getTypeParser(typeId: number): (value: string) => unknown {
  return PARSERS_BY_TYPE_ID[typeId] ?? pg.types.getTypeParser(typeId);
}

const toSnakeCase = memoize((name: string) =>
  name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`),
);

const toCamelCase = memoize((name: string) =>
  name.replace(/_([a-z])/g, (_match, letter: string) => letter.toUpperCase()),
);

function convertColumnNames(result: unknown): unknown {
  if (Array.isArray(result)) return result.map(convertColumnNames);
  if (result instanceof pg.Result)
    return { rows: convertColumnNames(result.rows), rowCount: result.rowCount };
  return isPlainObject(result)
    ? mapKeys(result, (_value, name) => toCamelCase(String(name)))
    : result;
}

/** Identifiers are camelCase in code and snake_case in PostgreSQL. Raw SQL uses snake_case. */
export function createDatabase(config: ConnectionConfig, logger: Logger): Knex {
  return knex({
    client: "pg",
    connection: { ...config, types: { getTypeParser } },
    pool: { min: 0, max: 12 },
    acquireConnectionTimeout: 15_000,
    // Keeps users' text and credential hashes out of error messages, and so out of the logs.
    compileSqlOnError: false,
    wrapIdentifier: (name, quoteIdentifier) => quoteIdentifier(toSnakeCase(name)),
    postProcessResponse: convertColumnNames,
    log: { warn: (message) => logger.warn(message), error: (message) => logger.error(message) },
  });
}

/** A plain pool for the libraries that take one: the job queue, socket adapter and rate limiter. */
export function createPool(config: pg.PoolConfig, logger: Logger): pg.Pool {
  const pool = new pg.Pool({ max: 12, ...config });
  function logConnectionError(error: Error): void {
    logger.warn({ err: error }, "PostgreSQL connection failed");
  }
  // An "error" event without a listener would terminate the process when PostgreSQL restarts.
  pool.on("error", logConnectionError);
  pool.on("connect", (client) => client.on("error", logConnectionError));
  return pool;
}
