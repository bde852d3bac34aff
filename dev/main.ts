import { mkdir, rm } from "node:fs/promises";
import path from "node:path";
import { parseArgs } from "node:util";
import { createServer } from "@cropmark/server/create-server";
import { createLogger } from "@cropmark/server/logger";
import { describeStartupError } from "@cropmark/server/startup-errors";
import pretty from "pino-pretty";
import {
  createDatabaseIfMissing,
  DatabaseSetupError,
  dropDatabase,
  loadDatabaseUrl,
} from "./database.ts";
import { createInboxRouter, INBOX_PATH } from "./inbox/inbox-page.ts";
import { createInbox } from "./inbox/inbox.ts";
import { createWebhookReceiver } from "./inbox/webhook-receiver.ts";
import { startMetro } from "./metro.ts";
import { loadOrSeedSamples } from "./samples/load-samples.ts";
import { SAMPLE_ACCOUNTS, SAMPLE_PASSWORD } from "./samples/people.ts";
import type { SampleLinks } from "./samples/seed.ts";
import { createDevSettings, getDataDirectory } from "./settings.ts";

function printSummary(url: string, links: SampleLinks | undefined): void {
  const rows = [
    ...Object.entries(SAMPLE_ACCOUNTS).map(([role, { email }]) => [`Sign in as ${role}`, email]),
    ["Password", SAMPLE_PASSWORD],
    ["Mail and webhooks", url + INBOX_PATH],
    ...Object.entries(links ?? {}).map(([label, linkPath]) => [label, url + linkPath]),
  ];
  console.log(`\nCropmark is ready at ${url}\n`);
  for (const [label = "", value] of rows) console.log(`  ${label.padEnd(20)}${value}`);
  if (!links) {
    console.log("\nThis checkout lacks the files of that database's samples. To start afresh:");
    console.log("  npm run dev -- --reset");
  }
}

async function startDevServer(): Promise<void> {
  const { values: flags } = parseArgs({
    options: { lan: { type: "boolean", default: false }, reset: { type: "boolean" } },
  });
  const databaseUrl = loadDatabaseUrl();
  const settings = createDevSettings(databaseUrl, flags);
  const dataDirectory = getDataDirectory(databaseUrl);
  if (flags.reset) {
    await dropDatabase(databaseUrl);
    await rm(dataDirectory, { recursive: true, force: true });
  }
  await createDatabaseIfMissing(databaseUrl);
  await mkdir(dataDirectory, { recursive: true });

  console.log("Starting Cropmark. The first start takes about a minute.");
  const inbox = createInbox(path.join(dataDirectory, "inbox.jsonl"));
  const metro = await startMetro(settings.publicUrl);
  const server = createServer({
    settings,
    logger: createLogger(settings, pretty({ ignore: "pid,hostname" })),
    mailSender: inbox.mailSender,
    smsSender: inbox.smsSender,
    webApp: createInboxRouter(inbox.messages).use(createWebhookReceiver(inbox), metro.webApp),
  });
  metro.proxyUpgrades(server.httpServer);
  await server.start();

  const links = await loadOrSeedSamples({
    server: { url: settings.publicUrl, sentMail: inbox.messages },
    database: server.services.database,
    filePath: path.join(dataDirectory, "sample-links.json"),
  });
  await metro.waitForBundle();
  printSummary(settings.publicUrl, links);
}

// Exiting runs the handler that ends Metro. Interrupted jobs are retried after the next start.
for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) process.once(signal, () => process.exit(0));

try {
  await startDevServer();
} catch (error) {
  const message = error instanceof DatabaseSetupError ? error.message : describeStartupError(error);
  console.error(message ?? error);
  process.exit(1);
}
