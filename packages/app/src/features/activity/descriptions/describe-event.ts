import type { ActivityEvent } from "@cropmark/contract/activity/schemas";
import { t } from "i18next";
import { approvalDescribers } from "./approval-events";
import type { EventDescribers, EventDescription, ProjectEventType } from "./description";
import { feedbackDescribers } from "./feedback-events";
import { fileDescribers } from "./file-events";
import { projectDescribers } from "./project-events";
import { reportDescribers } from "./report-events";
import { sharingDescribers } from "./sharing-events";

/** A project event without a description fails the type check. */
const describers: EventDescribers<ProjectEventType> = {
  ...projectDescribers,
  ...fileDescribers,
  ...feedbackDescribers,
  ...sharingDescribers,
  ...approvalDescribers,
  ...reportDescribers,
};

/** False for a type that only a server newer than this app knows. */
export function isDescribable(event: ActivityEvent): event is ActivityEvent<ProjectEventType> {
  return event.type in describers;
}

export function describeEvent<Type extends ProjectEventType>(
  event: ActivityEvent<Type> & { type: Type },
  projectId: string,
): EventDescription {
  const { actor: name, isActorUnconfirmed } = event;
  const actor = isActorUnconfirmed ? t("activity.unconfirmed", { name }) : name;
  return describers[event.type]({ ...event, actor }, projectId);
}
