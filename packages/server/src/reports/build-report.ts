import { randomUUID } from "node:crypto";
import { withStrayFileCheck } from "../cleanup/stray-files.ts";
import { requireRow } from "../database/rows.ts";
import type { Services } from "../services.ts";
import { loadLog } from "./log.ts";
import { loadPageImages } from "./page-images.ts";
import type { ReportSnapshot } from "./snapshot.ts";
import { typesetInChildProcess } from "./typeset-in-child-process.ts";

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
    const { bytes, pageCount } = await typesetInChildProcess({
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
