import type { ActivityEvent } from "@cropmark/contract/activity/schemas";
import type { AnnotationSubject } from "@cropmark/contract/feedback/events";
import type { ReportInput } from "@cropmark/contract/reports/schemas";

const FIELD_NAMES = {
  name: "name",
  orderNumber: "order number",
  dueDate: "due date",
  description: "description",
};

const FEEDBACK_VERBS = {
  "annotation.created": "added",
  "annotation.edited": "edited",
  "annotation.resolved": "resolved",
  "annotation.reopened": "reopened",
  "annotation.deleted": "deleted",
  "comment.created": "wrote",
  "comment.edited": "edited",
  "comment.deleted": "deleted",
};

const PROJECT_VERBS = {
  "project.created": "created",
  "project.archived": "archived",
  "project.restored": "restored",
  "project.reopened": "reopened",
};

function hasTypeIn<Table extends object>(
  event: ActivityEvent,
  table: Table,
): event is Extract<ActivityEvent, { type: keyof Table }> {
  return event.type in table;
}

function describeVersion({ assetTitle, versionNumber }: Partial<AnnotationSubject>): string {
  return `${assetTitle} v${versionNumber}`;
}

function describeFeedback({ type, payload }: ActivityEvent<keyof typeof FEEDBACK_VERBS>): string {
  if (!payload.annotationId) return "a message in the discussion";
  const mark = `comment ${payload.label} on ${describeVersion(payload)}`;
  return type.startsWith("comment.") ? `a reply to ${mark}` : mark;
}

/**
 * The report log's allow-list: any other event gives null. No sentence quotes a comment, so text
 * that its author edited or deleted stays out of the report.
 */
export function composeLogSentence(
  event: ActivityEvent,
  { includeInternal }: Pick<ReportInput, "includeInternal">,
): string | null {
  const { actor } = event;
  if (hasTypeIn(event, FEEDBACK_VERBS))
    return `${actor} ${FEEDBACK_VERBS[event.type]} ${describeFeedback(event)}`;
  if (hasTypeIn(event, PROJECT_VERBS)) return `${actor} ${PROJECT_VERBS[event.type]} the project`;

  switch (event.type) {
    case "project.updated":
      return `${actor} changed the project’s ${event.payload.changes.map(({ field }) => FIELD_NAMES[field]).join(", ")}`;
    case "version.created":
      return `${actor} uploaded ${describeVersion(event.payload)}`;
    case "version.render_failed":
      return `${describeVersion(event.payload)} could not be previewed`;
    case "asset.renamed":
      return `${actor} renamed ${event.payload.previousTitle} to ${event.payload.assetTitle}`;
    case "asset.withdrawn":
      return `${actor} withdrew ${event.payload.assetTitle}`;
    case "decision.created": {
      const verb = event.payload.kind === "approved" ? "approved" : "requested changes to";
      return `${actor} ${verb} ${describeVersion(event.payload)}`;
    }
    case "reviewer.removed": {
      const removal = `${actor} removed ${event.payload.reviewerName} as a reviewer`;
      return includeInternal ? `${removal}. Reason: ${event.payload.reason}` : removal;
    }
    case "project.approved":
      return "The project was approved";
    case "project.approval_lost":
      return "The project stopped being approved";
    case "project.moved":
      return `The project moved from ${event.payload.previousStageName} to ${event.payload.stageName}`;
    case "reviewer.invited":
      return `${actor} invited ${event.payload.email} to review`;
    default:
      return null;
  }
}
