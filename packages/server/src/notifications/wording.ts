import type { Notification } from "@cropmark/contract/notifications/schemas";

function describeAction(notification: Notification): string {
  switch (notification.type) {
    case "mention":
      return "mentioned you";
    case "reply":
      return "replied";
    case "comment":
      return "commented";
    case "version":
      return notification.versionNumber === 1 ? "added a file" : "uploaded a new version";
    case "decision":
      return notification.decisionKind === "approved" ? "approved a file" : "requested changes";
  }
}

/** Who did what, such as "Sam Okafor mentioned you". */
export function formatHeadline(notification: Notification): string {
  const { actorName, isActorUnconfirmed } = notification;
  return `${actorName}${isActorUnconfirmed ? " (unconfirmed)" : ""} ${describeAction(notification)}`;
}

/** Where in the project it happened, such as "Comment 3 on label.png v2". */
export function formatLocation({
  annotationLabel,
  assetTitle,
  versionNumber,
}: Notification): string {
  if (assetTitle === null) return "Discussion";
  const version = `${assetTitle} v${versionNumber}`;
  return annotationLabel === null ? version : `Comment ${annotationLabel} on ${version}`;
}
