import type { EventType } from "../event-table.ts";

/** The events that chat can post, and that Settings offers to choose from. */
export const EVENT_TOPICS = [
  {
    name: "progress",
    events: [
      "project.created",
      "version.created",
      "version.render_failed",
      "file.import_failed",
      "project.moved",
      "project.archived",
    ],
  },
  { name: "comments", events: ["annotation.created", "comment.created"] },
  {
    name: "approval",
    events: [
      "decision.created",
      "project.changes_requested",
      "project.approved",
      "project.approval_lost",
    ],
  },
] as const satisfies { name: string; events: EventType[] }[];

export const TOPIC_EVENT_TYPES = EVENT_TOPICS.flatMap((topic) => topic.events);

export type TopicEventType = (typeof TOPIC_EVENT_TYPES)[number];
