import { spawn } from "node:child_process";
import { once } from "node:events";
import { findFreePort } from "../../dev/free-port.ts";
import { waitUntil } from "../../dev/scenario/wait-until.ts";
import { createScratchEnvironment } from "./scratch-environment.ts";
import { startSmtpServer } from "./smtp-server.ts";

/** Runs the output of `npm run build` as `npm start` does, on a free port. */
export async function spawnServerProcess(
  environment: Record<string, string>,
  { publicUrl, cwd }: { publicUrl?: string; cwd?: string } = {},
) {
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const child = spawn(process.execPath, ["--enable-source-maps", "packages/server/dist/main.js"], {
    env: {
      PATH: process.env.PATH,
      ...environment,
      PORT: String(port),
      PUBLIC_URL: publicUrl ?? url,
    },
    cwd,
    stdio: ["ignore", "inherit", "inherit"],
  });
  const exited = once(child, "exit");
  const killChild = () => child.kill();
  process.once("exit", killChild);
  child.once("exit", () => process.off("exit", killChild));
  await waitUntil("the server to be ready", async () => {
    if (child.exitCode !== null) throw new Error(`The server exited with code ${child.exitCode}`);
    const response = await fetch(`${url}/api/v1/health`).catch(() => undefined);
    return response?.ok;
  });
  return {
    url,
    pid: child.pid!,
    /** Null while the process runs, and after a signal has killed it. */
    getExitCode: () => child.exitCode,
    async stop(signal: NodeJS.Signals = "SIGTERM") {
      child.kill(signal);
      await exited;
    },
  };
}

/** Starts the production build on a scratch database, with a loopback SMTP server. */
export async function startProductionServer(overrides: Record<string, string> = {}) {
  const scratch = await createScratchEnvironment();
  const smtp = await startSmtpServer();
  const environment = { ...scratch.variables, SMTP_URL: smtp.url, ...overrides };
  const server = await spawnServerProcess(environment);
  return {
    url: server.url,
    pid: server.pid,
    environment,
    sentMail: smtp.receivedMail,
    mailRefusals: smtp.refusals,
    async stop() {
      await server.stop();
      await Promise.all([smtp.stop(), scratch.remove()]);
    },
  };
}

export type ProductionServer = Awaited<ReturnType<typeof startProductionServer>>;
