import {
  startRenderProcess,
  type RenderProcess,
  type RenderProcessOptions,
} from "./render-process.ts";
import { selectSlot, type PageCopy, type SlotState } from "./select-slot.ts";
import type { TaskName, TaskOutput, TaskRequest } from "./tasks.ts";

interface PoolTask<Name extends TaskName> extends TaskRequest<Name>, Pick<PageCopy, "copyIndex"> {
  /** Skips the task if it aborts before a process is free. */
  signal?: AbortSignal;
}

interface ProcessPool {
  runTask<Name extends TaskName>(task: PoolTask<Name>): Promise<TaskOutput<Name>>;
  countIdleProcesses(): number;
  close(): Promise<void>;
}

interface Slot extends SlotState {
  worker?: RenderProcess;
}

interface Waiter {
  page: PageCopy;
  resolve(slot: Slot): void;
}

/** Above this share of its limit a process is replaced, so that the next file gets the rest. */
const RECYCLE_MEMORY_FRACTION = 0.4;

export function createProcessPool(
  processCount: number,
  options: RenderProcessOptions,
): ProcessPool {
  const slots = Array.from({ length: processCount }, (): Slot => ({ isBusy: false, usedAt: 0 }));
  const waiters = new Set<Waiter>();
  let isClosed = false;

  function assignSlot(slot: Slot, page: PageCopy): void {
    const residentBytes = slot.worker?.getResidentBytes() ?? 0;
    const isOversized = residentBytes > options.memoryLimitBytes * RECYCLE_MEMORY_FRACTION;
    if (isOversized && slot.page?.filePath !== page.filePath) void slot.worker?.stop();
    slot.isBusy = true;
    slot.page = page;
    slot.usedAt = performance.now();
  }

  function dispatchWaiters(): void {
    for (const waiter of waiters) {
      const slot = selectSlot(slots, waiter.page);
      if (!slot) continue;
      waiters.delete(waiter);
      assignSlot(slot, waiter.page);
      waiter.resolve(slot);
    }
  }

  async function runTask<Name extends TaskName>({
    name,
    input,
    signal,
    copyIndex = 0,
  }: PoolTask<Name>): Promise<TaskOutput<Name>> {
    const page = { filePath: input.filePath, pageNumber: input.pageNumber, copyIndex };
    const slot = await new Promise<Slot>((resolve) => {
      waiters.add({ page, resolve });
      dispatchWaiters();
    });
    try {
      signal?.throwIfAborted();
      if (isClosed) throw new Error("The renderer is closed");
      if (!slot.worker?.isRunning()) slot.worker = startRenderProcess(options);
      return await slot.worker.runTask({ name, input });
    } finally {
      slot.isBusy = false;
      dispatchWaiters();
    }
  }

  async function close(): Promise<void> {
    isClosed = true;
    await Promise.all(slots.map(async (slot) => slot.worker?.stop()));
  }

  return { runTask, countIdleProcesses: () => slots.filter((slot) => !slot.isBusy).length, close };
}
