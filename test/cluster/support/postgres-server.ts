import { execFile, spawn } from "node:child_process";
import { once } from "node:events";
import { chmod, mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { promisify } from "node:util";
import { findFreePort } from "../../../dev/free-port.ts";
import { waitUntil } from "../../../dev/scenario/wait-until.ts";

const runCommand = promisify(execFile);
const binaryDirectory = (await runCommand("pg_config", ["--bindir"])).stdout.trim();

// PostgreSQL refuses to run as root.
const NOBODY = { uid: 65_534, gid: 65_534 };

// Three test files run at once, each with up to five processes of up to 27 connections.
const MAX_CONNECTIONS = 450;

export function runPostgresTool(name: string, toolArguments: string[], options = {}) {
  return runCommand(path.join(binaryDirectory, name), toolArguments, options);
}

/** Starts a newly initialised PostgreSQL on loopback. Its transaction ids start from the beginning. */
export async function startEmptyPostgres() {
  const directory = await mkdtemp(path.join(tmpdir(), "cropmark-postgres-"));
  await chmod(directory, 0o777);
  const options = { cwd: directory, ...(process.getuid?.() === 0 && NOBODY) };
  const initArguments = ["--username=postgres", "--encoding=UTF8", "--no-locale", "--no-sync"];
  await runPostgresTool("initdb", [...initArguments, "data"], options);

  const port = await findFreePort();
  const url = `postgres://postgres@127.0.0.1:${port}/postgres`;
  const serverArguments = [
    "-D",
    "data",
    "-h",
    "127.0.0.1",
    "-p",
    String(port),
    "-k",
    "",
    "-N",
    String(MAX_CONNECTIONS),
  ];
  const server = spawn(path.join(binaryDirectory, "postgres"), serverArguments, {
    ...options,
    stdio: "ignore",
  });
  const exited = once(server, "exit");
  process.once("exit", () => server.kill("SIGQUIT"));
  await waitUntil("PostgreSQL to accept connections", () =>
    runPostgresTool("pg_isready", ["--dbname", url]).catch(() => false),
  );
  return {
    url,
    async stop() {
      server.kill("SIGQUIT");
      await exited;
      await rm(directory, { recursive: true });
    },
  };
}
