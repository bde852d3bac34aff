import type { z } from "zod";
import { approvalEvents } from "./approvals/events.ts";
import { feedbackEvents } from "./feedback/events.ts";
import { fileEvents } from "./files/events.ts";
import { integrationEvents } from "./integrations/events.ts";
import { projectEvents } from "./projects/events.ts";
import { reportEvents } from "./reports/events.ts";
import { sharingEvents } from "./sharing/events.ts";
import { workspaceEvents } from "./workspaces/events.ts";

/** Every ActivityEvent by type. The type is also the name of its realtime event. */
export const events = {
  ...workspaceEvents,
  ...projectEvents,
  ...fileEvents,
  ...feedbackEvents,
  ...sharingEvents,
  ...approvalEvents,
  ...reportEvents,
  ...integrationEvents,
};

export type EventType = keyof typeof events;

/** An event's type with its payload, as a union that narrows on `type`. */
export type EventContent<Type extends EventType = EventType> = {
  [Each in Type]: { type: Each; payload: z.output<(typeof events)[Each]["payload"]> };
}[Type];
