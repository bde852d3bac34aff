import { availableParallelism } from "node:os";
import type { RenderedPreview } from "./images/render-preview.ts";
import { PROCESS_MEMORY_LIMIT_BYTES, TASK_TIMEOUT_MS } from "./limits.ts";
import { createProcessPool } from "./pool/process-pool.ts";
import type { TaskInput, TaskOutput } from "./pool/tasks.ts";
import { isGhostscriptAvailable } from "./readers/pdf/press/ghostscript.ts";
import type { PageAddress } from "./readers/reader.ts";

/** A person is waiting for an `interactive` task. A `background` task never delays one. */
export type RenderPriority = "interactive" | "background";

/** Each method that takes a file runs in child processes, and throws RenderError for a bad one. */
export interface Renderer {
  renderPreview(address: PageAddress, priority?: RenderPriority): Promise<RenderedPreview>;
  /** Skips the tile if `signal` aborts before a process is free. */
  renderTile(
    input: TaskInput<"renderTile">,
    signal?: AbortSignal,
  ): Promise<TaskOutput<"renderTile">>;
  comparePages(input: TaskInput<"comparePages">): Promise<TaskOutput<"comparePages">>;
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

  async function renderPreview(
    address: PageAddress,
    priority: RenderPriority = "interactive",
  ): Promise<RenderedPreview> {
    const { runTask, countIdleProcesses } = pools[priority];
    // One process stays free for another file.
    const input = { ...address, maxBandCount: countIdleProcesses() - 1 };
    const output = await runTask({ name: "renderOrSplitPreview", input });
    if (!Array.isArray(output)) return output;
    const bands = await Promise.all(
      output.map((region, copyIndex) =>
        runTask({ name: "renderBand", input: { ...address, region }, copyIndex }),
      ),
    );
    return runTask({ name: "joinBands", input: { ...address, bands } });
  }

  return {
    renderPreview,
    renderTile: (input, signal) => pools.interactive.runTask({ name: "renderTile", input, signal }),
    comparePages: (input) => pools.interactive.runTask({ name: "comparePages", input }),
    isPressViewAvailable: () => isGhostscriptAvailable(ghostscriptPath),
    close: async () => {
      await Promise.all([pools.interactive.close(), pools.background.close()]);
    },
  };
}
