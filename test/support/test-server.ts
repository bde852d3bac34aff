import type { AddressInfo } from "node:net";
import { createServer, type ServerOptions } from "@cropmark/server/create-server";
import { createLogger } from "@cropmark/server/logger";
import type { MailMessage } from "@cropmark/server/mail/mail-sender";
import { parseSettings } from "@cropmark/server/settings";
import { afterAll } from "vitest";
import { waitUntil } from "../../dev/scenario/wait-until.ts";
import { sharedRenderer } from "./render/shared-renderer.ts";
import { createScratchEnvironment } from "./scratch-environment.ts";

interface TestServerOptions extends Partial<ServerOptions> {
  environment?: Record<string, string>;
}

/** Starts the real server and worker in this process. Mail is collected in `sentMail`. */
export async function startTestServer({ environment, ...overrides }: TestServerOptions = {}) {
  const scratch = await createScratchEnvironment();
  const settings = parseSettings({ ...scratch.variables, ...environment });
  const sentMail: MailMessage[] = [];
  const server = createServer({
    settings,
    logger: createLogger(settings),
    mailSender: { send: async (message) => void sentMail.push(message) },
    renderer: sharedRenderer,
    ...overrides,
  });
  await server.start();
  // The port is known only after listening.
  settings.publicUrl = `http://127.0.0.1:${(server.httpServer.address() as AddressInfo).port}`;

  async function isQueueIdle() {
    const { rows } = await server.services.database.raw(
      `select from pending_events union all select from graphile_worker.jobs
       where locked_at is not null or (run_at <= now() and attempts < max_attempts) limit 1`,
    );
    return rows.length === 0;
  }

  return {
    url: settings.publicUrl,
    services: server.services,
    sentMail,
    /** Resolves once no job is running or due. Jobs scheduled for later do not count. */
    waitForJobs: () => waitUntil("the job queue to drain", isQueueIdle),
    /** Makes every scheduled job and retry due now. */
    runScheduledJobs: async () => {
      await server.services.database.raw(
        `select graphile_worker.reschedule_jobs(array_agg(id), run_at := now())
         from graphile_worker.jobs where run_at > now()`,
      );
      // Rescheduling notifies no worker. A new job wakes them ahead of their next poll.
      server.services.triggerDispatch();
      await waitUntil("the job queue to drain", isQueueIdle);
    },
    async stop() {
      await server.stop();
      await scratch.remove();
    },
  };
}

/** Starts a server that stops after the current test file or suite. */
export async function setUpTestServer(options?: TestServerOptions) {
  const server = await startTestServer(options);
  afterAll(() => server.stop());
  return server;
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
