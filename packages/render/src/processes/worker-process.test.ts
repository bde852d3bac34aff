import { existsSync } from "node:fs";
import { fileURLToPath } from "node:url";
import { expect, onTestFinished, test } from "vitest";
import { startWorkerProcess, WorkerError } from "./worker-process.ts";

const entryUrl = new URL("../../../../test/support/render/scripted-worker.ts", import.meta.url);
const entryPath = fileURLToPath(entryUrl).replace(/\.ts$/, "");

function startWorker(options = {}) {
  const worker = startWorkerProcess({ entryPath, timeoutMs: 60_000, ...options });
  onTestFinished(worker.stop);
  return worker;
}

test.each([
  { code: "timeout", options: { timeoutMs: 10 } },
  { code: "out_of_memory", options: { memoryLimitBytes: 1024 } },
])("a request past a limit ends its process with $code", async ({ code, options }) => {
  const worker = startWorker(options);

  await expect(worker.sendRequest({ action: "hang" })).rejects.toMatchObject({ code });

  expect(worker.isRunning()).toBe(false);
});

test("a request that ends its process fails as a crash", async () => {
  const reply = startWorker().sendRequest({ action: "exit" });

  await expect(reply).rejects.toMatchObject({ code: "crashed" });
});

test("stopping a process is not blamed on its request", async () => {
  const worker = startWorker();
  await worker.sendRequest({ action: "describeProcess" });

  const [result] = await Promise.allSettled([
    worker.sendRequest({ action: "hang" }),
    worker.stop(),
  ]);

  expect(result).toMatchObject({ status: "rejected" });
  expect(result.reason).not.toBeInstanceOf(WorkerError);
});

test("a process gets the heap limit", async () => {
  const reply = await startWorker({ heapLimitMb: 64 }).sendRequest({ action: "describeProcess" });

  expect(reply.heapLimitBytes).toBeLessThan(512 * 1024 ** 2);
});

test("a process inherits none of its parent's settings", async () => {
  const { env } = await startWorker().sendRequest({ action: "describeProcess" });

  expect(process.env).toHaveProperty("VITEST");
  expect(env).not.toHaveProperty("VITEST");
});

test("a process leaves no scratch directory behind", async () => {
  const worker = startWorker();
  const { env } = await worker.sendRequest({ action: "describeProcess" });
  expect(existsSync(env.SCRATCH_DIRECTORY)).toBe(true);

  await worker.stop();

  expect(existsSync(env.SCRATCH_DIRECTORY)).toBe(false);
});
