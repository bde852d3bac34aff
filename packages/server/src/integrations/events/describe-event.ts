import type { ActivityEvent } from "@cropmark/contract/activity/schemas";

interface EventDescription {
  summary: string;
  text?: string | null;
}

function nameVersion(version: { assetTitle?: string; versionNumber?: number }): string {
  return `${version.assetTitle} (v${version.versionNumber})`;
}

function describeDecision({ payload }: ActivityEvent<"decision.created">): EventDescription {
  const decider = payload.reviewerName + (payload.confirmation === "none" ? " (unconfirmed)" : "");
  const verb = payload.kind === "approved" ? "approved" : "requested changes to";
  return { summary: `${decider} ${verb} ${nameVersion(payload)}`, text: payload.note };
}

function describeComment({ actor, payload }: ActivityEvent<"comment.created">): EventDescription {
  const action = payload.annotationId
    ? `replied to comment ${payload.label} on ${nameVersion(payload)}`
    : "wrote in the discussion";
  return { summary: `${actor} ${action}`, text: payload.body };
}

export function describeEvent(event: ActivityEvent): EventDescription {
  const { type, payload, actor } = event;
  switch (type) {
    case "project.created":
      return { summary: `${actor} created the project` };
    case "project.moved":
      return {
        summary: `The project moved from ${payload.previousStageName} to ${payload.stageName}`,
      };
    case "project.archived":
      return { summary: `${actor} archived the project` };
    case "version.created":
      return { summary: `${actor} uploaded ${nameVersion(payload)}` };
    case "version.render_failed":
      return { summary: `${nameVersion(payload)} has no preview`, text: payload.renderError };
    case "file.import_failed":
      return { summary: `${payload.fileName} could not be imported`, text: payload.reason };
    case "annotation.created":
      return {
        summary: `${actor} added comment ${payload.label} to ${nameVersion(payload)}`,
        text: payload.body,
      };
    case "comment.created":
      return describeComment(event);
    case "decision.created":
      return describeDecision(event);
    case "project.changes_requested":
      return { summary: "The project's status is now Changes requested" };
    case "project.approved": {
      const names = payload.reviewers.map((reviewer) => reviewer.reviewerName);
      return {
        summary: `The project is approved by ${new Intl.ListFormat("en-GB").format(names)}`,
      };
    }
    case "project.approval_lost":
      return { summary: "The project is no longer approved" };
    default:
      return { summary: `${actor}: ${type.replaceAll(/[._]/g, " ")}` };
  }
}
