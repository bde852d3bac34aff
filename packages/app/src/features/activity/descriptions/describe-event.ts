import type { ActivityEvent } from "@cropmark/contract/activity/schemas";
import { approvalDescribers } from "./approval-events";
import { describeActor } from "./describe-actor";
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
  return describers[event.type]({ ...event, actor: describeActor(event) }, projectId);
}
