import { randomUUID } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { createScratchDatabase } from "./scratch-database.ts";

/** The server's environment variables, with a database and a storage directory of their own. */
export async function createScratchEnvironment() {
  const database = await createScratchDatabase();
  const storageDirectory = await mkdtemp(path.join(tmpdir(), "cropmark-test-"));
  return {
    variables: {
      DATABASE_URL: database.url,
      PUBLIC_URL: "http://127.0.0.1",
      PORT: "0",
      APP_SECRET: randomUUID(),
      SMTP_URL: "smtp://smtp.invalid",
      MAIL_FROM: "Cropmark <proofs@example.com>",
      STORAGE_DIR: storageDirectory,
      LOG_LEVEL: "error",
    },
    remove: () => Promise.all([database.drop(), rm(storageDirectory, { recursive: true })]),
  };
}
