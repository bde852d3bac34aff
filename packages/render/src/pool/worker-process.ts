import { fork, type ChildProcess } from "node:child_process";
import { mkdtempSync, rmSync } from "node:fs";
import { getPriority, setPriority, tmpdir } from "node:os";
import path from "node:path";
import pidusage from "pidusage";
import { RenderError } from "../render-error.ts";
import type { TaskName, TaskOutput, TaskReply, TaskRequest } from "./tasks.ts";

export interface WorkerOptions {
  ghostscriptPath: string;
  timeoutMs: number;
  memoryLimitBytes: number;
  niceness?: number;
}

export interface WorkerProcess {
  /** The caller runs one task at a time. */
  runTask<Name extends TaskName>(request: TaskRequest<Name>): Promise<TaskOutput<Name>>;
  isRunning(): boolean;
  /** The memory in use at the end of the last task. */
  getResidentBytes(): number;
  stop(): Promise<void>;
}

const MEMORY_CHECK_INTERVAL_MS = 250;

function forkWorker({ ghostscriptPath, niceness }: WorkerOptions): ChildProcess {
  const extension = path.extname(import.meta.filename);
  const scratchDirectory = mkdtempSync(path.join(tmpdir(), "cropmark-render-"));
  const child = fork(path.join(import.meta.dirname, `render-worker${extension}`), {
    execArgv: extension === ".ts" ? ["--import", "tsx"] : [],
    // The process parses untrusted files, so it inherits none of the server's secrets.
    env: {
      PATH: process.env.PATH,
      GHOSTSCRIPT_PATH: ghostscriptPath,
      SCRATCH_DIRECTORY: scratchDirectory,
    },
    serialization: "advanced",
    stdio: ["ignore", "ignore", "inherit", "ipc"],
    // Its own process group lets one signal end Ghostscript too.
    detached: process.platform !== "win32",
  });
  child.once("exit", () => rmSync(scratchDirectory, { recursive: true, force: true }));
  if (child.pid !== undefined && niceness !== undefined) {
    setPriority(child.pid, Math.max(niceness, getPriority()));
  }
  return child;
}

export function startWorkerProcess(options: WorkerOptions): WorkerProcess {
  const { timeoutMs, memoryLimitBytes } = options;
  const child = forkWorker(options);
  let residentBytes = 0;
  let isReady = false;
  let exitError: Error | undefined;
  let rejectReceiver: ((error: Error) => void) | undefined;

  function describeExit(cause: string): Error {
    const message = `The render process ended with ${cause}`;
    // A failed start or a shutdown signal says nothing about the file.
    return isReady && cause !== "SIGTERM"
      ? new RenderError("crashed", message)
      : new Error(message);
  }

  const exited = new Promise<void>((resolve) => {
    function handleExit(cause: string): void {
      exitError ??= describeExit(cause);
      rejectReceiver?.(exitError);
      resolve();
    }
    child.on("exit", (code, signal) => handleExit(signal ?? `exit code ${code}`));
    child.on("error", (error) => handleExit(error.message));
  });

  function receiveMessage<Message>(): Promise<Message> {
    return new Promise((resolve, reject) => {
      rejectReceiver = reject;
      child.once("message", (message: Message) => resolve(message));
    });
  }

  function kill(reason: Error): void {
    if (exitError !== undefined || child.pid === undefined) return;
    exitError = reason;
    try {
      process.kill(-child.pid, "SIGKILL");
    } catch {
      // Windows has no process groups, and macOS refuses to signal one that has just ended.
      child.kill("SIGKILL");
    }
  }

  function checkMemory(): void {
    if (child.pid === undefined) return;
    pidusage(child.pid, (error, usage) => {
      if (error || usage.memory <= memoryLimitBytes) return;
      kill(new RenderError("out_of_memory", `${usage.memory} bytes exceed ${memoryLimitBytes}`));
    });
  }

  const ready = receiveMessage();

  async function runTask<Name extends TaskName>(
    request: TaskRequest<Name>,
  ): Promise<TaskOutput<Name>> {
    await ready;
    isReady = true;
    const timeoutMessage = `${request.name} exceeded ${timeoutMs} ms`;
    const timeout = setTimeout(() => kill(new RenderError("timeout", timeoutMessage)), timeoutMs);
    const memoryCheck = setInterval(checkMemory, MEMORY_CHECK_INTERVAL_MS);
    try {
      child.send(request);
      const reply = await receiveMessage<TaskReply<Name>>();
      residentBytes = reply.residentBytes;
      const { result } = reply;
      if (result.status === "done") return result.output;
      if (result.status === "system_error") throw new Error(result.message);
      const error = new RenderError(result.code, result.message);
      // A WebAssembly decoder that trapped may have corrupted the memory that later files use.
      if (error.code === "crashed") kill(error);
      throw error;
    } finally {
      clearTimeout(timeout);
      clearInterval(memoryCheck);
    }
  }

  return {
    runTask,
    isRunning: () => exitError === undefined,
    getResidentBytes: () => residentBytes,
    stop: () => {
      kill(new Error("The render process was stopped"));
      return exited;
    },
  };
}
