import type { CoveredVersion } from "@cropmark/contract/approvals/events";
import type { Review } from "@cropmark/contract/approvals/status";
import type { Knex } from "knex";
import { requireRow } from "../database/rows.ts";
import type { ProjectRow } from "../projects/tables.ts";
import type { ReviewerRow } from "../sharing/tables.ts";
import type { EventScope } from "../writes/write.ts";
import type { DecisionRow } from "./tables.ts";

export interface ProjectReview extends Review {
  project: ProjectRow;
  scope: EventScope;
  files: CoveredVersion[];
  reviewers: ReviewerRow[];
  decisions: DecisionRow[];
}

/** The current version of each file under review, in the order in which files are listed. */
export function selectCurrentVersions(
  database: Knex,
  projectId: string,
): Knex.QueryBuilder<object, CoveredVersion[]> {
  return database
    .from("assets")
    .join("versions", "versions.id", "assets.currentVersionId")
    .where({ "assets.projectId": projectId, "assets.withdrawnAt": null })
    .orderBy(["assets.createdAt", "assets.id"])
    .select<CoveredVersion[]>(
      "assets.id as assetId",
      "assets.title as assetTitle",
      "versions.id as versionId",
      "versions.number as versionNumber",
      "versions.fileName",
      "versions.sha256",
    );
}

/** Loads the input of `evaluateReview`. */
export async function loadReview(database: Knex, projectId: string): Promise<ProjectReview> {
  const latestUpload = database("versions").where({ projectId }).max("sequence");
  const { latestUploadSequence, ...project } = requireRow(
    await database("projects")
      .where({ id: projectId })
      .select<(ProjectRow & { latestUploadSequence: number | null })[]>(
        "*",
        latestUpload.as("latestUploadSequence"),
      ),
  );
  const files = await selectCurrentVersions(database, projectId);
  const reviewers = await database("reviewers")
    .where({ projectId, removedAt: null })
    .orderBy(["step", "createdAt", "id"]);
  const decisions = await database("decisions").whereIn(
    "versionId",
    files.map((file) => file.versionId),
  );
  return {
    project,
    scope: { workspaceId: project.workspaceId, projectId },
    files,
    reviewers,
    decisions,
    latestUploadSequence: latestUploadSequence ?? 0,
    reopenedSequence: project.reopenedSequence,
  };
}
