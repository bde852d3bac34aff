import { fork } from "node:child_process";
import { randomUUID } from "node:crypto";
import path from "node:path";
import { withStrayFileCheck } from "../cleanup/stray-files.ts";
import { requireRow } from "../database/rows.ts";
import type { Services } from "../services.ts";
import { loadLog } from "./log.ts";
import { loadPageImages } from "./page-images.ts";
import type { ReportContent } from "./pdf/content.ts";
import type { ReportPdf } from "./pdf/typeset-report.ts";
import type { ReportSnapshot } from "./snapshot.ts";

const WORKER_TIMEOUT_MS = 10 * 60_000;

/** Typesetting is synchronous, so it runs in a child process. */
function runReportWorker(content: ReportContent): Promise<ReportPdf> {
  const extension = path.extname(import.meta.filename);
  const worker = fork(path.join(import.meta.dirname, `report-worker${extension}`), {
    execArgv: extension === ".ts" ? ["--import", "tsx"] : [],
    env: {},
    serialization: "advanced",
    timeout: WORKER_TIMEOUT_MS,
  });
  return new Promise((resolve, reject) => {
    worker.once("message", (pdf: ReportPdf) => resolve(pdf));
    worker.on("error", reject);
    worker.once("close", (exitCode, signal) => {
      reject(new Error(`Report worker ended with ${signal ?? `exit code ${exitCode}`}`));
    });
    worker.send(content);
  });
}

export async function buildReport(
  services: Services,
  { reportId }: { reportId: string },
): Promise<void> {
  const { database, storage } = services;
  const report = requireRow(await database("reports").where({ id: reportId }));
  if (report.snapshot === null) return;
  const snapshot: ReportSnapshot = JSON.parse(report.snapshot);
  const unfinishedReport = database("reports").where({ id: reportId }).whereNot({ state: "ready" });

  try {
    const { bytes, pageCount } = await runReportWorker({
      ...snapshot,
      log: await loadLog(database, reportId, snapshot),
      pageImages: await loadPageImages(services, snapshot),
    });
    // A random key, so that a job that runs twice cannot replace a finished report.
    const storagePath = `reports/${randomUUID()}`;
    await withStrayFileCheck(services, storagePath, async () => {
      await storage.write(storagePath, bytes);
      await unfinishedReport
        .clone()
        .update({ state: "ready", storagePath, pageCount, snapshot: null });
    });
  } catch (error) {
    // Whoever waits learns of the failure now. The job is still retried.
    await unfinishedReport.clone().update({ state: "failed" });
    throw error;
  }
}
