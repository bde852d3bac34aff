import { randomBytes } from "node:crypto";
import pg from "pg";

const SERVER_URL =
  process.env.DATABASE_URL ?? "postgres://postgres:postgres@localhost:5432/cropmark_dev";

function getDatabaseUrl(name: string) {
  const url = new URL(SERVER_URL);
  url.pathname = name;
  return url.href;
}

async function runMaintenanceQuery(sql: string) {
  const client = new pg.Client(getDatabaseUrl("postgres"));
  await client.connect();
  await client.query(sql).finally(() => client.end());
}

export async function createScratchDatabase() {
  const name = `cropmark_test_${randomBytes(6).toString("hex")}`;
  await runMaintenanceQuery(`create database ${name} encoding 'UTF8' template template0`);
  return {
    url: getDatabaseUrl(name),
    drop: () => runMaintenanceQuery(`drop database ${name} with (force)`),
  };
}
