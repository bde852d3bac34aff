import { randomUUID } from "node:crypto";
import type { Report, ReportInput } from "@cropmark/contract/reports/schemas";
import type { Write } from "../writes/write.ts";
import { buildReportJob } from "./jobs.ts";
import { takeSnapshot } from "./snapshot.ts";

/** A person waits for a requested report, and nobody waits for an automatic one. */
const PRIORITY_BY_TRIGGER = { request: 0, approval: 1 };

type ReportRequest = ReportInput & Pick<Report, "id" | "projectId" | "trigger">;

/**
 * Takes the snapshot under the project's row lock, so that the report shows this moment however
 * long its job waits.
 */
export async function requestReport(
  write: Write,
  { id, trigger, ...input }: ReportRequest,
): Promise<void> {
  const { projectId, includeInternal } = input;
  const snapshot = await takeSnapshot(write.database, input);
  const { name, workspaceId } = snapshot.project;
  await write.database("reports").insert({
    id,
    projectId,
    trigger,
    includeInternal,
    fileName: `${name.replaceAll(/[/\\\s]+/g, " ")} - ${includeInternal ? "internal" : "proof"} report.pdf`,
    snapshot: JSON.stringify(snapshot),
    createdAt: snapshot.createdAt,
  });
  write.recordEvent(
    { workspaceId, projectId },
    { type: "report.created", payload: { reportId: id, trigger, includeInternal } },
  );
  write.queueJob(buildReportJob, { reportId: id }, { priority: PRIORITY_BY_TRIGGER[trigger] });
}

export function requestApprovalReport(write: Write, projectId: string): Promise<void> {
  return requestReport(write, {
    id: randomUUID(),
    projectId,
    trigger: "approval",
    includeInternal: false,
    timeZone: "UTC",
  });
}
