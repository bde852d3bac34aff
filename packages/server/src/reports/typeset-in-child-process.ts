import path from "node:path";
import { startWorkerProcess, type WorkerProcess } from "@cropmark/render/processes/worker-process";
import { MINUTE_MS } from "../durations.ts";
import type { ReportContent } from "./pdf/content.ts";
import type { ReportPdf } from "./pdf/typeset-report.ts";

const WORKER_OPTIONS = {
  entryPath: path.join(import.meta.dirname, "report-worker"),
  timeoutMs: 10 * MINUTE_MS,
  hasLowPriority: true,
};

const IDLE_TIMEOUT_MS = MINUTE_MS;

/** Starting a process costs more than typesetting most reports, so an idle one is reused. */
const idleTimersByWorker = new Map<WorkerProcess, NodeJS.Timeout>();

function acquireWorker(): WorkerProcess {
  const worker = [...idleTimersByWorker.keys()].find(({ isRunning }) => isRunning());
  if (!worker) return startWorkerProcess(WORKER_OPTIONS);
  clearTimeout(idleTimersByWorker.get(worker));
  idleTimersByWorker.delete(worker);
  return worker;
}

function releaseWorker(worker: WorkerProcess): void {
  const idleTimer = setTimeout(() => {
    idleTimersByWorker.delete(worker);
    void worker.stop();
  }, IDLE_TIMEOUT_MS);
  idleTimersByWorker.set(worker, idleTimer.unref());
}

/** Typesetting is synchronous, and would block the server's event loop. */
export async function typesetInChildProcess(content: ReportContent): Promise<ReportPdf> {
  const worker = acquireWorker();
  return worker.sendRequest<ReportPdf>(content).finally(() => releaseWorker(worker));
}
