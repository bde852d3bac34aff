import type { ActivityEvent } from "@cropmark/contract/activity/schemas";
import { t } from "i18next";

/** A guest chooses their own name, which could be a member's. */
export function describeActor(
  event: Pick<ActivityEvent, "actor" | "actorKind" | "isActorUnconfirmed">,
): string {
  const { actor: name, actorKind, isActorUnconfirmed } = event;
  if (actorKind !== "guest") return name;
  return t(isActorUnconfirmed ? "activity.unconfirmed" : "activity.guestActor", { name });
}
