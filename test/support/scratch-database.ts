import { randomBytes } from "node:crypto";
import pg from "pg";
import {
  createDatabaseIfMissing,
  dropDatabase,
  loadDatabaseUrl,
  replaceDatabaseName,
} from "../../dev/database.ts";

export async function createScratchDatabase() {
  const url = replaceDatabaseName(
    loadDatabaseUrl(),
    `cropmark_test_${randomBytes(6).toString("hex")}`,
  );
  await createDatabaseIfMissing(url);
  return { url, drop: () => dropDatabase(url) };
}

/** `end()` resolves before the sockets close, so dropping the database can still raise an error. */
export function createTestPool(connectionString: string, config: pg.PoolConfig = {}) {
  const pool = new pg.Pool({ connectionString, ...config });
  pool.on("error", (error) => console.warn(`Idle test connection failed: ${error.message}`));
  return pool;
}
