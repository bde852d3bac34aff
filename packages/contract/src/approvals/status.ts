import { groupBy } from "es-toolkit/array";
import type { ProjectStatus } from "../projects/schemas.ts";
import type { Confirmation, DecisionKind, ReviewerProgress } from "./schemas.ts";

type ReviewStatus = Exclude<ProjectStatus, "archived">;

/** The facts that decide a status. Sequence values order uploads, decisions and reopenings. */
export interface Review {
  /** The current version of each file that is not withdrawn. */
  files: { assetId: string; versionId: string }[];
  /** The reviewers who are not removed. */
  reviewers: { id: string; invitedAt: string | null; step: number }[];
  decisions: {
    reviewerId: string;
    versionId: string;
    kind: DecisionKind;
    confirmation: Confirmation;
    sequence: number;
  }[];
  latestUploadSequence: number;
  reopenedSequence: number;
}

export interface ReviewOutcome<Input extends Review = Review> {
  status: ReviewStatus;
  files: (Input["files"][number] & { status: ReviewStatus })[];
  reviewers: (Input["reviewers"][number] & ReviewerProgress)[];
  /** Oldest first. */
  standingDecisions: Input["decisions"][number][];
}

type Decisions = Review["decisions"];

function isChangeRequest({ kind }: Decisions[number]): boolean {
  return kind === "changes_requested";
}

/** True for a request for changes that no upload has followed. */
export function isUnansweredRequest(decision: Decisions[number], review: Review): boolean {
  return isChangeRequest(decision) && decision.sequence > review.latestUploadSequence;
}

/** Each reviewer's latest decision on each current version. An invited one's must be confirmed. */
function findStandingDecisions<Input extends Review>(review: Input): Input["decisions"][number][] {
  const currentVersionIds = new Set(review.files.map((file) => file.versionId));
  const reviewersById = new Map(review.reviewers.map((reviewer) => [reviewer.id, reviewer]));
  const countedDecisions = review.decisions.filter((decision) => {
    const reviewer = reviewersById.get(decision.reviewerId);
    return (
      reviewer !== undefined &&
      (reviewer.invitedAt === null || decision.confirmation !== "none") &&
      currentVersionIds.has(decision.versionId) &&
      decision.sequence > review.reopenedSequence
    );
  });
  countedDecisions.sort((first, second) => first.sequence - second.sequence);
  const latestByKey = new Map(
    countedDecisions.map((decision) => [`${decision.reviewerId} ${decision.versionId}`, decision]),
  );
  const latestDecisions = new Set(latestByKey.values());
  return countedDecisions.filter((decision) => latestDecisions.has(decision));
}

function getReviewerState(decisions: Decisions, fileCount: number): ReviewerProgress["state"] {
  if (decisions.some(isChangeRequest)) return "changes_requested";
  return fileCount > 0 && decisions.length === fileCount ? "approved" : "undecided";
}

function evaluateReviewers<Input extends Review>(
  review: Input,
  standingDecisions: Decisions,
): ReviewOutcome<Input>["reviewers"] {
  const decisionsByReviewer = groupBy(standingDecisions, ({ reviewerId }) => reviewerId);
  const versionIds = review.files.map((file) => file.versionId);
  const isAnyoneInvited = review.reviewers.some((reviewer) => reviewer.invitedAt !== null);
  const reviewers = review.reviewers.map((reviewer: Input["reviewers"][number]) => {
    const decisions = decisionsByReviewer[reviewer.id] ?? [];
    // A reviewer who is not invited exists only because they decided on the project.
    const isRequired = reviewer.invitedAt !== null || !isAnyoneInvited;
    const decidedVersionIds = new Set(decisions.map((decision) => decision.versionId));
    const undecidedVersionIds = versionIds.filter((id) => !decidedVersionIds.has(id));
    return {
      ...reviewer,
      state: getReviewerState(decisions, review.files.length),
      approvedFileCount: decisions.filter((decision) => !isChangeRequest(decision)).length,
      undecidedVersionIds,
      isRequired,
      isAwaited: isRequired && undecidedVersionIds.length > 0,
    };
  });
  const currentStep = reviewers
    .filter((reviewer) => reviewer.isRequired && reviewer.state !== "approved")
    .reduce((lowestStep, reviewer) => Math.min(lowestStep, reviewer.step), Infinity);
  return reviewers.map((reviewer) => ({ ...reviewer, isStepOpen: reviewer.step <= currentStep }));
}

/** Works out the status of the project, of each file and of each reviewer. */
export function evaluateReview<Input extends Review>(review: Input): ReviewOutcome<Input> {
  const standingDecisions = findStandingDecisions(review);
  const reviewers = evaluateReviewers(review, standingDecisions);
  const requiredIds = new Set(reviewers.filter(({ isRequired }) => isRequired).map(({ id }) => id));
  const decisionsByVersion = groupBy(standingDecisions, ({ versionId }) => versionId);

  function getFileStatus(versionId: string): ReviewStatus {
    const decisions = decisionsByVersion[versionId] ?? [];
    if (decisions.some(isChangeRequest)) return "changes_requested";
    const approvalCount = decisions.filter(({ reviewerId }) => requiredIds.has(reviewerId)).length;
    return requiredIds.size > 0 && approvalCount === requiredIds.size ? "approved" : "active";
  }

  const files = review.files.map((file: Input["files"][number]) => ({
    ...file,
    status: getFileStatus(file.versionId),
  }));

  function getProjectStatus(): ReviewStatus {
    if (files.length > 0 && files.every((file) => file.status === "approved")) return "approved";
    const hasUnansweredRequest = standingDecisions.some((each) =>
      isUnansweredRequest(each, review),
    );
    return hasUnansweredRequest ? "changes_requested" : "active";
  }

  return { status: getProjectStatus(), files, reviewers, standingDecisions };
}

export interface Removal {
  withoutReviewerId?: string;
  withoutAssetId?: string;
}

/** True when the project is not approved now, but would be without that reviewer or file. */
export function wouldRemovalApprove(review: Review, removal: Removal): boolean {
  const remainingReview = {
    ...review,
    files: review.files.filter((file) => file.assetId !== removal.withoutAssetId),
    reviewers: review.reviewers.filter((reviewer) => reviewer.id !== removal.withoutReviewerId),
  };
  return (
    evaluateReview(review).status !== "approved" &&
    evaluateReview(remainingReview).status === "approved"
  );
}
