import pg from "pg";
import { SettingsError } from "./settings.ts";

const SETTING_BY_SYSTEM_CALL: Record<string, string> = {
  connect: "DATABASE_URL",
  getaddrinfo: "DATABASE_URL or HOST",
  listen: "HOST or PORT",
  mkdir: "STORAGE_DIR",
};

/** Gives one line that names the setting behind `error`, or undefined when no setting is. */
export function describeStartupError(error: unknown): string | undefined {
  if (error instanceof SettingsError) return error.message;
  // A host with both an IPv4 and an IPv6 address fails once for each.
  if (error instanceof AggregateError) return describeStartupError(error.errors[0]);
  if (error instanceof pg.DatabaseError && error.severity === "FATAL") {
    return `DATABASE_URL is not usable: ${error.message}`;
  }
  if (!(error instanceof Error && "syscall" in error)) return undefined;
  const setting = SETTING_BY_SYSTEM_CALL[String(error.syscall)];
  return setting && `${setting} is not usable: ${error.message}`;
}
