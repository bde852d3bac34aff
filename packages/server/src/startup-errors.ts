import { ApiError } from "@cropmark/contract/http/errors";
import pg from "pg";
import type { Services } from "./services.ts";
import { SettingsError } from "./settings.ts";
import { probeStorage } from "./storage/create-storage.ts";
import { StorageUnavailableError } from "./storage/storage.ts";

const SETTING_BY_SYSTEM_CALL: Record<string, string> = {
  getaddrinfo: "HOST",
  listen: "HOST or PORT",
  mkdir: "STORAGE_DIR",
};

/** Fails before any pool exists, since each would log the same failure. */
export async function checkDatabaseConnection(connectionString: string): Promise<void> {
  try {
    const client = new pg.Client({ connectionString, connectionTimeoutMillis: 15_000 });
    await client.connect();
    await client.end();
  } catch (error) {
    // A host with both an IPv4 and an IPv6 address fails once for each.
    const cause: unknown = error instanceof AggregateError ? error.errors[0] : error;
    throw new SettingsError(
      `DATABASE_URL is not usable: ${cause instanceof Error ? cause.message : cause}`,
    );
  }
}

/** A refusal means wrong settings. An outage is only logged, because comments work without files. */
export async function checkStorage({ storage, logger }: Services): Promise<void> {
  try {
    await probeStorage(storage);
  } catch (error) {
    if (!(error instanceof StorageUnavailableError)) {
      throw new SettingsError(`S3_URL, S3_REGION or the S3 access key is not usable: ${error}`);
    }
    logger.error({ err: error }, "S3_URL is unreachable");
  }
}

/** Gives one line that names the setting behind `error`, or undefined when no setting is. */
export function describeStartupError(error: unknown): string | undefined {
  if (error instanceof SettingsError || error instanceof ApiError) return error.message;
  if (!(error instanceof Error && "syscall" in error)) return undefined;
  const setting = SETTING_BY_SYSTEM_CALL[String(error.syscall)];
  return setting && `${setting} is not usable: ${error.message}`;
}
