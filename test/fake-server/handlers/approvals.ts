import { evaluateReview } from "@cropmark/contract/approvals/status";
import { ApiError } from "@cropmark/contract/http/errors";

const REVIEWER_DEFAULTS = {
  step: 1,
  userId: null,
  invitedAt: null,
  openedAt: null,
  decidedAt: null,
  note: null,
  lastMail: null,
  isHeld: false,
  isConfirmed: false,
};

/** Applies the shared status rule to the project, its files and its reviewers. */
export function refreshStatus({ projects, stages, assets, reviewers, decisions }, projectId) {
  const project = projects.get(projectId);
  const outcome = evaluateReview({
    ...project,
    files: assets
      .list({ projectId })
      .map((asset) => ({ assetId: asset.id, versionId: asset.currentVersionId })),
    reviewers: reviewers.list({ projectId }),
    decisions: decisions.list({ projectId }),
  });
  for (const { assetId, status } of outcome.files) assets.get(assetId).status = status;
  project.status = outcome.status;
  if (outcome.status === "approved")
    project.stageId = stages.find({ workspaceId: project.workspaceId, isFinal: true }).id;
  return outcome;
}

function findOrAddReviewer({ reviewers }, { projectId, email, name }) {
  return (
    reviewers.find({ projectId, email }) ??
    reviewers.insert({ ...REVIEWER_DEFAULTS, projectId, email, name: name ?? email })
  );
}

function createDecision(
  records,
  { caller, params: { id: projectId }, body: { versionId, kind, note = null } },
) {
  if (!records.assets.find({ currentVersionId: versionId })) {
    throw new ApiError({
      code: "version_outdated",
      message: "A newer version has replaced this one",
    });
  }
  const decision = records.decisions.insert({
    projectId,
    versionId,
    kind,
    note,
    reviewerId: findOrAddReviewer(records, { ...caller, projectId }).id,
    reviewerName: caller.name,
    reviewerEmail: caller.email,
    confirmation: caller.kind === "user" ? "account" : "none",
    outdated: false,
    outdatedReason: null,
    sequence: records.recordEvent({
      type: "decision.created",
      projectId,
      caller,
      payload: { versionId, kind },
    }),
  });
  refreshStatus(records, projectId);
  return decision;
}

export const approvalHandlers = {
  createDecision,
  createDecisionBatch: (records, request) =>
    request.body.versionIds.map((versionId) =>
      createDecision(records, { ...request, body: { ...request.body, versionId } }),
    ),
  listDecisions: ({ decisions }, { params }) => decisions.list({ projectId: params.id }),
  listReviewers: (records, { params }) => refreshStatus(records, params.id).reviewers,

  getDecisionSummary(records, { caller, params }) {
    const { standingDecisions, files } = refreshStatus(records, params.id);
    return {
      ownDecisions: standingDecisions.filter(({ reviewerEmail }) => reviewerEmail === caller.email),
      otherDecisions: standingDecisions.filter(
        ({ reviewerEmail }) => reviewerEmail !== caller.email,
      ),
      openMarkCounts: files.map(({ versionId }) => ({
        versionId,
        count: records.annotations.list({ versionId, resolved: false }).length,
      })),
    };
  },

  inviteReviewers(records, { params: { id: projectId }, body }) {
    return body.emails.map((recipient) => {
      const reviewer = findOrAddReviewer(records, { ...recipient, projectId });
      reviewer.invitedAt = new Date().toISOString();
      return refreshStatus(records, projectId).reviewers.find(({ id }) => id === reviewer.id);
    });
  },
};
