import type { CoveredVersion } from "@cropmark/contract/approvals/events";
import type { Review } from "@cropmark/contract/approvals/status";
import type { Knex } from "knex";
import { loadProject } from "../projects/project-rows.ts";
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
export function loadCurrentVersions(database: Knex, projectId: string): Promise<CoveredVersion[]> {
  return database("assets")
    .join("versions", "versions.id", "assets.currentVersionId")
    .where("assets.projectId", projectId)
    .whereNull("assets.withdrawnAt")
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
  const project = await loadProject(database, projectId);
  const latestUpload = await database("versions")
    .where({ projectId })
    .orderBy("sequence", "desc")
    .first("sequence");
  const files = await loadCurrentVersions(database, projectId);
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
    latestUploadSequence: latestUpload?.sequence ?? 0,
    reopenedSequence: project.reopenedSequence,
  };
}
