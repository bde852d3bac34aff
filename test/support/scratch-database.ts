import { randomBytes } from "node:crypto";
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
