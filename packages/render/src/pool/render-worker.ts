// The entry point of a render process. It runs one task at a time.
import { availableParallelism } from "node:os";
import sharp from "sharp";
import { serveRequests } from "../processes/serve-requests.ts";
import { RenderError } from "../render-error.ts";
import { executeTask, type TaskReply, type TaskRequest, type TaskResult } from "./tasks.ts";

const MAX_THREAD_COUNT = 4;
const RESOURCE_ERROR_PATTERN = /^RangeError: .*(?:call stack|allocation failed)/;

function isSystemError(error: unknown): boolean {
  if (!(error instanceof Error && "code" in error)) return false;
  return "syscall" in error || String(error.code).endsWith("MODULE_NOT_FOUND");
}

function describeFailure(error: unknown): TaskResult {
  if (error instanceof RenderError) {
    return { status: "file_error", code: error.code, message: error.message };
  }
  const message = String(error);
  if (isSystemError(error)) return { status: "system_error", message };
  if (error instanceof WebAssembly.RuntimeError || RESOURCE_ERROR_PATTERN.test(message)) {
    return { status: "file_error", code: "crashed", message };
  }
  // The decoders report malformed input as plain errors.
  return { status: "file_error", code: "damaged", message };
}

async function handleRequest(request: TaskRequest): Promise<TaskReply> {
  const result = await executeTask(request).then(
    (output): TaskResult => ({ status: "done", output }),
    describeFailure,
  );
  return { result, residentBytes: process.memoryUsage.rss() };
}

// sharp defaults to one thread under glibc, and its cache would keep whole images alive.
sharp.concurrency(Math.min(availableParallelism(), MAX_THREAD_COUNT));
sharp.cache(false);

serveRequests(handleRequest);
