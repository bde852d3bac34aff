import path from "node:path";
import { ApiError } from "@cropmark/contract/http/errors";
import {
  startWorkerProcess,
  WorkerError,
  type WorkerProcess,
} from "@cropmark/render/processes/worker-process";
import pLimit, { type LimitFunction } from "p-limit";

const WORKER_OPTIONS = {
  entryPath: path.join(import.meta.dirname, "template-worker"),
  // Liquid checks its own time limit only between tags, so one expression can run far longer.
  timeoutMs: 3_000,
  heapLimitMb: 256,
};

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
let worker: WorkerProcess | undefined;

function describeFailure(error: unknown): TemplateReply {
  if (!(error instanceof WorkerError)) throw error;
  return { errorMessage: "The template needs too much time or memory" };
}

async function runInWorker(task: TemplateTask): Promise<unknown> {
  if (!worker?.isRunning()) worker = startWorkerProcess(WORKER_OPTIONS);
  const reply = await worker.sendRequest<TemplateReply>(task).catch(describeFailure);
  if (reply.errorMessage) throw new ApiError({ code: "invalid", message: reply.errorMessage });
  return reply.value;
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
