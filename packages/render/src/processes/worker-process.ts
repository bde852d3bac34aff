// The parent's side of the child processes in which pages, reports and templates are rendered.
import pidusage from "pidusage";
import { forkWorker, killProcessGroup, type ForkOptions } from "./fork-worker.ts";

interface WorkerOptions extends ForkOptions {
  /** For one request. It does not count the start of the process. */
  timeoutMs: number;
  /** Bounds resident memory, which includes buffers and native allocations. */
  memoryLimitBytes?: number;
}

export interface WorkerProcess {
  /** The caller sends one request at a time. */
  sendRequest<Reply>(request: object): Promise<Reply>;
  isRunning(): boolean;
  stop(): Promise<void>;
}

/** The request itself ended its process, so a retry would too. */
export class WorkerError extends Error {
  override readonly name = "WorkerError";
  readonly code: "timeout" | "out_of_memory" | "crashed";

  constructor(code: WorkerError["code"], message: string) {
    super(message);
    this.code = code;
  }
}

const MEMORY_CHECK_INTERVAL_MS = 250;

export function startWorkerProcess(options: WorkerOptions): WorkerProcess {
  const { timeoutMs, memoryLimitBytes } = options;
  const child = forkWorker(options);
  let isReady = false;
  let exitError: Error | undefined;
  let rejectReceiver: ((error: Error) => void) | undefined;

  function describeExit(cause: string): Error {
    const message = `The worker process ended with ${cause}`;
    // A failed start or a shutdown signal says nothing about the request.
    return isReady && cause !== "SIGTERM"
      ? new WorkerError("crashed", message)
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
    if (exitError) return;
    exitError = reason;
    child.ref();
    killProcessGroup(child);
  }

  function checkMemory(): void {
    if (child.pid === undefined || memoryLimitBytes === undefined) return;
    pidusage(child.pid, (error, usage) => {
      if (error || usage.memory <= memoryLimitBytes) return;
      kill(new WorkerError("out_of_memory", `${usage.memory} bytes exceed ${memoryLimitBytes}`));
    });
  }

  const ready = receiveMessage();

  async function sendRequest<Reply>(request: object): Promise<Reply> {
    await ready;
    isReady = true;
    const timeoutMessage = `The request exceeded ${timeoutMs} ms`;
    const timeout = setTimeout(() => kill(new WorkerError("timeout", timeoutMessage)), timeoutMs);
    const memoryCheck = setInterval(checkMemory, MEMORY_CHECK_INTERVAL_MS);
    // Those timers keep this process alive during a request, and an idle worker must not.
    child.unref();
    child.channel?.unref();
    try {
      child.send(request);
      return await receiveMessage<Reply>();
    } finally {
      clearTimeout(timeout);
      clearInterval(memoryCheck);
    }
  }

  return {
    sendRequest,
    isRunning: () => exitError === undefined,
    stop: () => {
      kill(new Error("The worker process was stopped"));
      return exited;
    },
  };
}
