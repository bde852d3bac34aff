import { randomUUID } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import type { AddressInfo } from "node:net";
import { tmpdir } from "node:os";
import path from "node:path";
import { createApiClient } from "@cropmark/client/api-client";
import { sendWithFetch, type Transport } from "@cropmark/client/transport";
import { createServer, type ServerOptions } from "@cropmark/server/create-server";
import { createLogger } from "@cropmark/server/logger";
import type { MailMessage } from "@cropmark/server/mail/mail-sender";
import { parseSettings } from "@cropmark/server/settings";
import { createScratchDatabase } from "./scratch-database.ts";

const fetchTransport: Transport = {
  send: sendWithFetch,
  upload({ fields, file, ...request }) {
    const body = new FormData();
    for (const [name, value] of Object.entries(fields)) body.append(name, value);
    body.append("file", file.source as Blob, file.name);
    return sendWithFetch({ ...request, body });
  },
};

export function createTestClient(serverUrl: string, token: string | null = null) {
  return createApiClient({
    serverUrl,
    transport: fetchTransport,
    createId: randomUUID,
    credentials: { getToken: () => token },
  });
}

interface TestServerOptions extends Partial<ServerOptions> {
  environment?: Record<string, string>;
}

/** Starts the real server and worker on a scratch database. Mail is collected in `sentMail`. */
export async function startTestServer({ environment, ...overrides }: TestServerOptions = {}) {
  const database = await createScratchDatabase();
  const storageDirectory = await mkdtemp(path.join(tmpdir(), "cropmark-test-"));
  const settings = parseSettings({
    DATABASE_URL: database.url,
    PUBLIC_URL: "http://127.0.0.1",
    PORT: "0",
    APP_SECRET: randomUUID(),
    SMTP_URL: "smtp://127.0.0.1:1",
    MAIL_FROM: "Cropmark <proofs@example.com>",
    STORAGE_DIR: storageDirectory,
    LOG_LEVEL: "error",
    ...environment,
  });
  const sentMail: MailMessage[] = [];
  const server = createServer({
    settings,
    logger: createLogger(settings),
    mailSender: { send: async (message) => void sentMail.push(message) },
    ...overrides,
  });
  await server.start();
  // The port is known only after listening.
  settings.publicUrl = `http://127.0.0.1:${(server.httpServer.address() as AddressInfo).port}`;

  return {
    url: settings.publicUrl,
    services: server.services,
    sentMail,
    async stop() {
      await server.stop();
      await Promise.all([database.drop(), rm(storageDirectory, { recursive: true })]);
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
