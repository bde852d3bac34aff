import { type ChildProcess, fork } from "node:child_process";
import path from "node:path";
import { MINUTE_MS } from "../durations.ts";
import type { ReportContent } from "./pdf/content.ts";
import type { ReportPdf } from "./pdf/typeset-report.ts";

const TYPESET_TIMEOUT_MS = 10 * MINUTE_MS;
const IDLE_TIMEOUT_MS = 60_000;

/** Starting a process costs more than typesetting most reports, so an idle one is reused. */
const idleTimersByWorker = new Map<ChildProcess, NodeJS.Timeout>();

function forkWorker(): ChildProcess {
  const extension = path.extname(import.meta.filename);
  const worker = fork(path.join(import.meta.dirname, `report-worker${extension}`), {
    execArgv: extension === ".ts" ? ["--import", "tsx"] : [],
    env: {},
    serialization: "advanced",
  });
  worker.once("disconnect", () => idleTimersByWorker.delete(worker));
  // An idle worker must not keep this process alive.
  worker.unref();
  worker.channel?.unref();
  return worker;
}

function acquireWorker(): ChildProcess {
  const [worker = forkWorker()] = idleTimersByWorker.keys();
  clearTimeout(idleTimersByWorker.get(worker));
  idleTimersByWorker.delete(worker);
  return worker;
}

function releaseWorker(worker: ChildProcess): void {
  const idleTimer = setTimeout(() => {
    idleTimersByWorker.delete(worker);
    worker.kill();
  }, IDLE_TIMEOUT_MS);
  idleTimersByWorker.set(worker, idleTimer.unref());
}

function requestPdf(worker: ChildProcess, content: ReportContent): Promise<ReportPdf> {
  return new Promise((resolve, reject) => {
    function handleExit(exitCode: number | null, signal: string | null): void {
      reject(new Error(`Report worker ended with ${signal ?? `exit code ${exitCode}`}`));
    }
    worker.on("error", reject).on("exit", handleExit);
    worker.once("message", (pdf: ReportPdf) => {
      worker.off("error", reject).off("exit", handleExit);
      resolve(pdf);
    });
    worker.send(content);
  });
}

/** Typesetting is synchronous, and would block the server's event loop. */
export async function typesetInChildProcess(content: ReportContent): Promise<ReportPdf> {
  const worker = acquireWorker();
  const timeout = setTimeout(() => worker.kill(), TYPESET_TIMEOUT_MS);
  const pdf = await requestPdf(worker, content).finally(() => clearTimeout(timeout));
  releaseWorker(worker);
  return pdf;
}
