import type { ActivityEvent } from "@cropmark/contract/activity/schemas";
import { getProjectPath } from "@cropmark/contract/app-paths";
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
  /** Set instead of `path` when the subject is a share link, which has no screen of its own. */
  opensShareLinks?: boolean;
}

export type EventDescribers<Types extends EventType> = {
  [Type in Types]: (event: ActivityEvent<Type>, projectId: string) => EventDescription;
};

/** The Files tab, which also holds the project's reviewers, their decisions and its details. */
export function getFilesTabPath(projectId: string): string {
  return getProjectPath({ projectId, tab: "files" });
}
