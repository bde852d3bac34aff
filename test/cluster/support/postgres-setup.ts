import { startEmptyPostgres } from "./postgres-server.ts";

/** The suite needs more than PostgreSQL's default of 100 connections, so it starts its own. */
export default async function setUpPostgres() {
  const postgres = await startEmptyPostgres();
  process.env.DATABASE_URL = postgres.url;
  return postgres.stop;
}
