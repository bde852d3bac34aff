import { setTimeout as sleep } from "node:timers/promises";
import type pg from "pg";

const RETRY_INTERVAL_MS = 500;

/** Resolves once `pool` answers a query, or once `signal` aborts. */
export async function waitForDatabase(pool: pg.Pool, signal: AbortSignal): Promise<void> {
  while (!signal.aborted) {
    try {
      await pool.query("select 1");
      return;
    } catch {
      await sleep(RETRY_INTERVAL_MS);
    }
  }
}
