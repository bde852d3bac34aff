import { availableParallelism } from "node:os";
import { PROCESS_MEMORY_LIMIT_BYTES, TASK_TIMEOUT_MS } from "./limits.ts";
import { createProcessPool, type PoolTask } from "./pool/process-pool.ts";
import type { TaskName, TaskOutput } from "./pool/tasks.ts";
import { isGhostscriptAvailable } from "./readers/pdf/press/ghostscript.ts";

/** A person is waiting for an `interactive` task. A `background` task never delays one. */
export type RenderPriority = "interactive" | "background";

export interface Renderer {
  /** Runs a task from `pool/tasks.ts` in a child process. Throws RenderError for a bad file. */
  runTask<Name extends TaskName>(
    task: PoolTask<Name> & { priority?: RenderPriority },
  ): Promise<TaskOutput<Name>>;
  /** False when Ghostscript is not installed. */
  isPressViewAvailable(): Promise<boolean>;
  close(): Promise<void>;
}

interface RendererOptions {
  /** The most child processes for interactive tasks. Background tasks share one more. */
  processCount?: number;
  ghostscriptPath?: string;
  timeoutMs?: number;
  memoryLimitBytes?: number;
}

const DEFAULT_PROCESS_COUNT = Math.min(Math.max(availableParallelism(), 2), 4);

/** Child processes start on first use and then stay warm. */
export function createRenderer(options: RendererOptions = {}): Renderer {
  const {
    processCount = DEFAULT_PROCESS_COUNT,
    ghostscriptPath = "gs",
    timeoutMs = TASK_TIMEOUT_MS,
    memoryLimitBytes = PROCESS_MEMORY_LIMIT_BYTES,
  } = options;
  const workerOptions = { ghostscriptPath, timeoutMs, memoryLimitBytes };
  const pools = {
    interactive: createProcessPool(processCount, workerOptions),
    background: createProcessPool(1, { ...workerOptions, hasLowPriority: true }),
  };

  return {
    runTask: ({ priority = "interactive", ...task }) => pools[priority].runTask(task),
    isPressViewAvailable: () => isGhostscriptAvailable(ghostscriptPath),
    close: async () => {
      await Promise.all([pools.interactive.close(), pools.background.close()]);
    },
  };
}
