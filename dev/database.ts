import { existsSync } from "node:fs";
import pg from "pg";

const DEFAULT_DATABASE_URL = "postgres://postgres:postgres@localhost:5432/cropmark_dev";
const LOGIN_REFUSED_CLASS = "28";
const UNKNOWN_DATABASE = "3D000";
const INSUFFICIENT_PRIVILEGE = "42501";

/** Its message holds the commands that fix the problem. */
export class DatabaseSetupError extends Error {
  override name = "DatabaseSetupError";
}

/** Reads DATABASE_URL from the environment, then from `.env`. */
export function loadDatabaseUrl(): string {
  if (existsSync(".env")) process.loadEnvFile(".env");
  return process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
}

export function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function listRoleCommands({ user = "postgres", password }: pg.Client): string[] {
  const verb = user === "postgres" ? "alter" : "create";
  const passwordClause = password ? ` password ${pg.escapeLiteral(password)}` : "";
  const sql = `role ${user} login createdb${passwordClause}`;
  return [
    `  Debian, Ubuntu:  sudo -u postgres psql -c "${verb} ${sql}"`,
    `  Homebrew:        psql postgres -c "create ${sql}"`,
    'If the role exists already, write "alter role" in place of "create role".',
  ];
}

function describeProblem(error: unknown, client: pg.Client): string[] {
  const code = error instanceof pg.DatabaseError ? error.code : undefined;
  // pg itself refuses to start SCRAM authentication without a password.
  if (code?.startsWith(LOGIN_REFUSED_CLASS) || String(error).includes("SASL")) {
    return [
      `PostgreSQL refused the login of "${client.user}". To make it accept this login, run:`,
      ...listRoleCommands(client),
    ];
  }
  if (code === INSUFFICIENT_PRIVILEGE) {
    return [`"${client.user}" may not create databases. Run:`, ...listRoleCommands(client)];
  }
  if (code !== undefined) return [`PostgreSQL answered with ${error}`];
  return [
    `PostgreSQL is unreachable at ${client.host}:${client.port}. Start it:`,
    "  Debian, Ubuntu:  sudo service postgresql start",
    "  Homebrew:        brew services start postgresql",
    "  Docker:          docker run -d -p 127.0.0.1:5432:5432 -e POSTGRES_PASSWORD=postgres postgres",
  ];
}

async function runStatement(databaseUrl: string, sql: string): Promise<void> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 15_000 });
  try {
    await client.connect();
    await client.query(sql);
  } catch (error) {
    const lines = describeProblem(error, client);
    lines.push("To use another server or role, set DATABASE_URL in the environment or in .env.");
    throw new DatabaseSetupError(lines.join("\n"), { cause: error });
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await runStatement(databaseUrl, "select 1");
  } catch (error) {
    const cause = error instanceof DatabaseSetupError ? error.cause : undefined;
    if (!(cause instanceof pg.DatabaseError && cause.code === UNKNOWN_DATABASE)) throw error;
    const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));
    // A cluster that was initialised under the C locale defaults to SQL_ASCII.
    await runStatement(
      replaceDatabaseName(databaseUrl, "postgres"),
      `create database ${name} template template0 encoding 'UTF8'`,
    );
  }
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  await runStatement(
    replaceDatabaseName(databaseUrl, "postgres"),
    `drop database if exists ${name} with (force)`,
  );
}
