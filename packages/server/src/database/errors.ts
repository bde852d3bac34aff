import pg from "pg";
import { hasErrorCode } from "../error-codes.ts";

const UNIQUE_VIOLATION = "23505";
const FOREIGN_KEY_VIOLATION = "23503";
const DEADLOCK_DETECTED = "40P01";

// Connection exceptions, insufficient resources, a shutdown, and a standby after a failover.
const UNAVAILABLE_STATE_PATTERN = /^(?:08(?!P01)|53|57P|25006|25P03)/;
// pg gives these errors no code.
const LOST_CONNECTION_PATTERN =
  /Connection terminated|is not queryable|timeout expired|timeout exceeded when trying to connect/;
const NETWORK_ERROR_CODES = [
  "EAI_AGAIN",
  "ECONNREFUSED",
  "ECONNRESET",
  "EHOSTUNREACH",
  "ENETUNREACH",
  "ENOTFOUND",
  "EPIPE",
  "ETIMEDOUT",
];

export function isUniqueViolation(error: unknown, constraint: string): boolean {
  return (
    error instanceof pg.DatabaseError &&
    error.code === UNIQUE_VIOLATION &&
    error.constraint === constraint
  );
}

/** True when another transaction took the same id, removed a referenced row or deadlocked. */
export function isWriteConflict(error: unknown): boolean {
  return (
    error instanceof pg.DatabaseError &&
    [UNIQUE_VIOLATION, FOREIGN_KEY_VIOLATION, DEADLOCK_DETECTED].includes(error.code ?? "")
  );
}

/** True when no reply arrived, so a statement may or may not have committed. */
export function isConnectionLost(error: unknown): boolean {
  if (!(error instanceof Error) || error instanceof pg.DatabaseError) return false;
  return hasErrorCode(error, NETWORK_ERROR_CODES) || LOST_CONNECTION_PATTERN.test(error.message);
}

/** True when the same request may succeed once PostgreSQL is reachable and has capacity. */
export function isDatabaseUnavailable(error: unknown): boolean {
  if (error instanceof pg.DatabaseError) return UNAVAILABLE_STATE_PATTERN.test(error.code ?? "");
  return isConnectionLost(error) || (error instanceof Error && error.name === "KnexTimeoutError");
}
