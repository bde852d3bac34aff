import path from "node:path";
import {
  startWorkerProcess,
  WorkerError,
  type WorkerProcess,
} from "../processes/worker-process.ts";
import { RenderError } from "../render-error.ts";
import type { TaskName, TaskOutput, TaskReply, TaskRequest } from "./tasks.ts";

export interface RenderProcessOptions {
  ghostscriptPath: string;
  timeoutMs: number;
  memoryLimitBytes: number;
  hasLowPriority?: boolean;
}

export interface RenderProcess extends Pick<WorkerProcess, "isRunning" | "stop"> {
  /** The caller runs one task at a time. */
  runTask<Name extends TaskName>(request: TaskRequest<Name>): Promise<TaskOutput<Name>>;
  /** The memory in use at the end of the last task. */
  getResidentBytes(): number;
}

function rethrowAsRenderError(error: unknown): never {
  throw error instanceof WorkerError ? new RenderError(error.code, error.message) : error;
}

export function startRenderProcess({
  ghostscriptPath,
  ...options
}: RenderProcessOptions): RenderProcess {
  const { sendRequest, isRunning, stop } = startWorkerProcess({
    ...options,
    entryPath: path.join(import.meta.dirname, "render-worker"),
    env: { GHOSTSCRIPT_PATH: ghostscriptPath },
  });
  let residentBytes = 0;

  async function runTask<Name extends TaskName>(
    request: TaskRequest<Name>,
  ): Promise<TaskOutput<Name>> {
    const reply = await sendRequest<TaskReply<Name>>(request).catch(rethrowAsRenderError);
    residentBytes = reply.residentBytes;
    const { result } = reply;
    if (result.status === "done") return result.output;
    if (result.status === "system_error") throw new Error(result.message);
    // A WebAssembly decoder that trapped may have corrupted the memory that later files use.
    if (result.code === "crashed") await stop();
    throw new RenderError(result.code, result.message);
  }

  return { runTask, isRunning, stop, getResidentBytes: () => residentBytes };
}
