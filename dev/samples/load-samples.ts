import { existsSync } from "node:fs";
import { readFile, writeFile } from "node:fs/promises";
import type { Services } from "@cropmark/server/services";
import { WEBHOOK_RECEIVER_PATH } from "../inbox/webhook-receiver.ts";
import type { RunningServer } from "../scenario/mail.ts";
import { seedSamples, type SampleLinks } from "./seed.ts";

interface SampleOptions extends Pick<Services, "database"> {
  server: RunningServer;
  /** Where the links are kept between starts. */
  filePath: string;
}

/** Seeds an empty database. Gives undefined when seeding was interrupted or ran in another checkout. */
export async function loadOrSeedSamples({
  server,
  database,
  filePath,
}: SampleOptions): Promise<SampleLinks | undefined> {
  const firstUser = await database("users").first("id");
  if (!firstUser) {
    const links = await seedSamples(server, server.url + WEBHOOK_RECEIVER_PATH);
    await writeFile(filePath, JSON.stringify(links));
  }
  return existsSync(filePath) ? JSON.parse(await readFile(filePath, "utf8")) : undefined;
}
