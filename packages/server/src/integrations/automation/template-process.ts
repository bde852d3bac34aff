import { type ChildProcess, fork } from "node:child_process";
import path from "node:path";
import { ApiError } from "@cropmark/contract/http/errors";
import pLimit, { type LimitFunction } from "p-limit";

/** Liquid checks its own time limit only between tags, so one expression can run far longer. */
const KILL_TIMEOUT_MS = 3_000;
const HEAP_LIMIT_MB = 256;

export interface TemplateTask {
  workspaceId: string;
  template: string;
  /** Without them, only the template's syntax is checked. */
  variables?: object;
}

export interface TemplateReply {
  value?: unknown;
  errorMessage?: string;
}

const processQueue = pLimit(1);
/** A workspace has at most one task in `processQueue`, so workspaces take turns. */
const queuesByWorkspace = new Map<string, LimitFunction>();
let currentWorker: ChildProcess | undefined;

/** Resolves with undefined when the worker exits instead of replying. */
function waitForReply(worker: ChildProcess): Promise<TemplateReply | undefined> {
  return new Promise<TemplateReply | undefined>((resolve, reject) => {
    worker.on("message", (reply: TemplateReply) => resolve(reply));
    worker.on("exit", () => resolve(undefined)).on("error", reject);
  }).finally(() => {
    for (const eventName of ["message", "exit", "error"]) worker.removeAllListeners(eventName);
  });
}

async function startWorker(): Promise<ChildProcess> {
  const extension = path.extname(import.meta.filename);
  const loaderArguments = extension === ".ts" ? ["--import", "tsx"] : [];
  const worker = fork(path.join(import.meta.dirname, `template-worker${extension}`), {
    execArgv: [...loaderArguments, `--max-old-space-size=${HEAP_LIMIT_MB}`],
    env: {},
  });
  if (!(await waitForReply(worker))) throw new Error("The template worker exited at start");
  // An idle worker must not keep the server running.
  worker.unref();
  worker.channel?.unref();
  return worker;
}

async function runInWorker(task: TemplateTask): Promise<unknown> {
  const worker =
    currentWorker?.connected && !currentWorker.killed ? currentWorker : await startWorker();
  currentWorker = worker;
  worker.send(task);
  const killTimer = setTimeout(() => worker.kill("SIGKILL"), KILL_TIMEOUT_MS);
  const reply = await waitForReply(worker).finally(() => clearTimeout(killTimer));
  const message = reply ? reply.errorMessage : "The template needs too much time or memory";
  if (message) throw new ApiError({ code: "invalid", message });
  return reply?.value;
}

/** Gives the template's JSON value, or throws a 400. A child process keeps the event loop free. */
export async function runTemplate(task: TemplateTask): Promise<unknown> {
  const workspaceQueue = queuesByWorkspace.get(task.workspaceId) ?? pLimit(1);
  queuesByWorkspace.set(task.workspaceId, workspaceQueue);
  return workspaceQueue(() =>
    processQueue(runInWorker, task).finally(() => {
      if (workspaceQueue.pendingCount === 0) queuesByWorkspace.delete(task.workspaceId);
    }),
  );
}
