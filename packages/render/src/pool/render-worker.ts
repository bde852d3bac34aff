// The entry point of a render process. It runs one task at a time.
import { availableParallelism } from "node:os";
import sharp from "sharp";
import { RenderError } from "../render-error.ts";
import { executeTask, type TaskReply, type TaskRequest, type TaskResult } from "./tasks.ts";

const MAX_THREAD_COUNT = 4;

function describeFailure(error: unknown): TaskResult {
  if (error instanceof RenderError) {
    return { status: "file_error", code: error.code, message: error.message };
  }
  if (error instanceof Error && "syscall" in error) {
    return { status: "system_error", message: error.message };
  }
  // The decoders report malformed input as plain errors.
  return { status: "file_error", code: "damaged", message: String(error) };
}

async function handleRequest(request: TaskRequest): Promise<void> {
  const result = await executeTask(request).then(
    (output): TaskResult => ({ status: "done", output }),
    describeFailure,
  );
  process.send?.({ result, residentBytes: process.memoryUsage.rss() } satisfies TaskReply);
}

// sharp defaults to one thread under glibc, and its cache would keep whole images alive.
sharp.concurrency(Math.min(availableParallelism(), MAX_THREAD_COUNT));
sharp.cache(false);

process.on("message", handleRequest);
process.on("disconnect", () => process.exit());
process.send?.("ready");
