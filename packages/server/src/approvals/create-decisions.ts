import { randomUUID } from "node:crypto";
import type { CoveredVersion } from "@cropmark/contract/approvals/events";
import type { Decision, DecisionBatchInput } from "@cropmark/contract/approvals/schemas";
import { ApiError, createConflictError, createNotFoundError } from "@cropmark/contract/http/errors";
import type { Knex } from "knex";
import type { Caller } from "../access/callers.ts";
import type { ProjectGrant } from "../access/policy.ts";
import { requireRow } from "../database/rows.ts";
import type { Write } from "../writes/write.ts";
import { redactDecisions, toStandingDecision } from "./list-decisions.ts";
import { loadCurrentVersions } from "./load-review.ts";
import { sendReceipt } from "./mail/receipt.ts";
import { refreshProjectStatus } from "./refresh-status.ts";
import { resolveDecider } from "./resolve-decider.ts";

interface DecisionRequest {
  caller: Caller;
  grant: ProjectGrant;
  body: DecisionBatchInput;
}

/** Throws unless every version is current and has finished rendering. */
async function loadCoveredVersions(
  database: Knex,
  { caller, grant: { projectId }, body }: DecisionRequest,
): Promise<CoveredVersion[]> {
  const versionIds = new Set(body.versionIds);
  const visibleVersions = database("versions")
    .join("assets", "assets.id", "versions.assetId")
    .where("versions.projectId", projectId)
    .whereIn("versions.id", body.versionIds);
  if (caller.kind === "guest") visibleVersions.whereNull("assets.withdrawnAt");
  const versions = await visibleVersions.select("renderState", "withdrawnAt");
  if (versions.length < versionIds.size) throw createNotFoundError();
  if (versions.some((version) => version.withdrawnAt !== null)) {
    throw createConflictError("This file was withdrawn from the review");
  }

  const currentVersions = await loadCurrentVersions(database, projectId);
  const coveredVersions = currentVersions.filter(({ versionId }) => versionIds.has(versionId));
  if (coveredVersions.length < versionIds.size) {
    throw new ApiError({
      code: "version_outdated",
      message: "A newer version was uploaded. Review it before you decide.",
    });
  }
  if (versions.some((version) => version.renderState === "pending")) {
    throw new ApiError({
      code: "version_not_ready",
      message: "The preview is still being prepared. Decide once you have seen it.",
    });
  }
  return coveredVersions;
}

/** Records one decision for each version. Hold the project's row lock. */
export async function createDecisions(write: Write, request: DecisionRequest): Promise<Decision[]> {
  const { database } = write;
  const { caller, grant, body } = request;
  const versions = await loadCoveredVersions(database, request);
  const { reviewer, confirmation } = await resolveDecider(database, request);
  const details = {
    reviewerId: reviewer.id,
    reviewerName: reviewer.name,
    confirmation,
    kind: body.kind,
    note: body.note ?? null,
  };

  const payloads = versions.map((version, index) => ({
    decisionId: index === 0 ? write.key : randomUUID(),
    ...details,
    ...version,
  }));
  const rows = payloads.map(({ decisionId, versionId }) => ({
    ...details,
    id: decisionId,
    projectId: grant.projectId,
    versionId,
    deciderId: caller.id,
    reviewerEmail: reviewer.email,
  }));
  const decisions = await database("decisions").insert(rows, "*");
  for (const payload of payloads) write.recordEvent(grant, { type: "decision.created", payload });

  await database("reviewers").where({ id: reviewer.id }).update({ silentSince: database.fn.now() });
  await refreshProjectStatus(write, grant.projectId);
  if (confirmation !== "none") {
    await sendReceipt(write, { reviewer, decision: requireRow(decisions), versions });
  }
  return redactDecisions(decisions.map(toStandingDecision), caller);
}
