import { fork, type ChildProcess } from "node:child_process";
import { mkdtempSync, rmSync } from "node:fs";
import { constants, getPriority, setPriority, tmpdir } from "node:os";
import path from "node:path";

export interface ForkOptions {
  /** A module that calls `serveRequests`, without its extension, which the build changes. */
  entryPath: string;
  /** The process handles untrusted input, so it inherits no variable but PATH. */
  env?: NodeJS.ProcessEnv;
  /** Bounds the JavaScript heap alone. A process that exceeds it crashes. */
  heapLimitMb?: number;
  hasLowPriority?: boolean;
}

export function forkWorker(options: ForkOptions): ChildProcess {
  const { entryPath, env, heapLimitMb, hasLowPriority } = options;
  const extension = path.extname(import.meta.filename);
  const execArgv = extension === ".ts" ? ["--import", "tsx"] : [];
  if (heapLimitMb) execArgv.push(`--max-old-space-size=${heapLimitMb}`);
  const scratchDirectory = mkdtempSync(path.join(tmpdir(), "cropmark-worker-"));
  const child = fork(entryPath + extension, {
    execArgv,
    env: { ...env, PATH: process.env.PATH, SCRATCH_DIRECTORY: scratchDirectory },
    serialization: "advanced",
    stdio: ["ignore", "ignore", "inherit", "ipc"],
    // Its own process group lets one signal end the programs that it runs too.
    detached: process.platform !== "win32",
  });
  child.once("exit", () => rmSync(scratchDirectory, { recursive: true, force: true }));
  if (child.pid !== undefined && hasLowPriority) {
    setPriority(child.pid, Math.max(constants.priority.PRIORITY_BELOW_NORMAL, getPriority()));
  }
  return child;
}

export function killProcessGroup(child: ChildProcess): void {
  if (child.pid === undefined) return;
  try {
    process.kill(-child.pid, "SIGKILL");
  } catch {
    // Windows has no process groups, and macOS refuses to signal one that has just ended.
    child.kill("SIGKILL");
  }
}
