import type { ActivityEvent } from "@cropmark/contract/activity/schemas";
import type { EventType } from "@cropmark/contract/event-table";
import type { workspaceEvents } from "@cropmark/contract/workspaces/events";
import type { LucideIcon } from "lucide-react-native";
import type { Tone } from "@/styles/themes";

/** The events that can belong to a project. The others change the workspace itself. */
export type ProjectEventType = Exclude<
  EventType,
  keyof typeof workspaceEvents | `integration.${string}`
>;

export interface EventDescription {
  icon: LucideIcon;
  tone?: Tone;
  sentence: string;
  /** Paragraphs quoted below the sentence. Null ones are left out. */
  quotes?: (string | null)[];
  /** The app path of the event's subject. */
  path?: string;
}

export type EventDescribers<Types extends EventType> = {
  [Type in Types]: (event: ActivityEvent<Type>, projectId: string) => EventDescription;
};
