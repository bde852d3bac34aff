import { difference, groupBy, uniq } from "es-toolkit";
import type { Knex } from "knex";
import type { RecordedEvent, Write } from "../writes/write.ts";
import { addNotifications, type PlannedNotification } from "./add-notifications.ts";
import { listProjectPeople, type Person } from "./project-people.ts";
import {
  chooseDecisionRecipients,
  chooseMentioned,
  chooseMessageRecipients,
  chooseVersionRecipients,
} from "./recipients.ts";

const NOTIFYING_EVENT_TYPES = [
  "annotation.created",
  "annotation.edited",
  "comment.created",
  "comment.edited",
  "version.created",
  "decision.created",
] as const;

type NotifyingEvent = RecordedEvent<(typeof NOTIFYING_EVENT_TYPES)[number]> & { projectId: string };

function isNotifyingEvent(event: RecordedEvent): event is NotifyingEvent {
  return NOTIFYING_EVENT_TYPES.some((type) => type === event.type);
}

const SELECT_PARTICIPANTS_SQL = `
  select thread_id, array_agg(distinct person_id) as person_ids
  from (
    select id as thread_id, mentions, author_id, guest_id from annotations where id = any(:threadIds)
    union all
    select thread_id, mentions, author_id, guest_id from comments
    where id = any(:threadIds) or (thread_id = any(:threadIds) and thread_id <> id)
  ) as messages, unnest(mentions || coalesce(author_id, guest_id)) as person_id
  group by thread_id`;

/** Finds who has written or been mentioned in each thread that `events` reply to. */
async function loadParticipants(
  database: Knex,
  events: NotifyingEvent[],
): Promise<Map<string, string[]>> {
  const threadIds = events.flatMap(({ type, payload }) =>
    type === "comment.created" && payload.threadId !== payload.commentId ? payload.threadId : [],
  );
  if (threadIds.length === 0) return new Map();
  const { rows } = await database.raw<{ rows: { threadId: string; personIds: string[] }[] }>(
    SELECT_PARTICIPANTS_SQL,
    { threadIds: uniq(threadIds) },
  );
  return new Map(rows.map(({ threadId, personIds }) => [threadId, personIds]));
}

function getMessageTarget(
  payload: { annotationId: string } | { commentId: string; threadId: string },
): { targetId: string; threadId: string } {
  return "commentId" in payload
    ? { targetId: payload.commentId, threadId: payload.threadId }
    : { targetId: payload.annotationId, threadId: payload.annotationId };
}

interface Audience {
  people: Person[];
  participantsByThread: Map<string, string[]>;
}

function planNotifications(
  event: NotifyingEvent,
  { people, participantsByThread }: Audience,
): PlannedNotification {
  switch (event.type) {
    case "annotation.created":
    case "comment.created": {
      const target = getMessageTarget(event.payload);
      // Replies can arrive before this event is dispatched, but a thread's first message answers nobody.
      const isReply = target.targetId !== target.threadId;
      const recipients = chooseMessageRecipients(people, {
        mentionIds: event.payload.mentions,
        participantIds: isReply ? (participantsByThread.get(target.threadId) ?? []) : [],
        isShared: event.audience === "everyone",
      });
      return { ...target, event, recipients };
    }
    case "annotation.edited":
    case "comment.edited": {
      const addedIds = difference(event.payload.mentions, event.payload.previousMentions);
      return {
        ...getMessageTarget(event.payload),
        event,
        recipients: chooseMentioned(people, addedIds),
      };
    }
    case "version.created":
      return {
        targetId: event.payload.versionId,
        event,
        recipients: chooseVersionRecipients(people),
      };
    case "decision.created":
      return {
        targetId: event.payload.decisionId,
        event,
        recipients: chooseDecisionRecipients(people),
      };
  }
}

/** A member follows a project from their first action or mention in it. Updates `people` too. */
async function addFollowers(
  database: Knex,
  { event, people }: { event: NotifyingEvent; people: Person[] },
): Promise<void> {
  const { projectId, actorId, payload } = event;
  const involvedIds = new Set([actorId, ...("mentions" in payload ? payload.mentions : [])]);
  for (const person of people) {
    if (person.kind !== "user" || person.isFollower || !involvedIds.has(person.id)) continue;
    await database("projectFollowers")
      .insert({ projectId, userId: person.id })
      .onConflict()
      .ignore();
    person.isFollower = true;
  }
}

export async function notifyOfEvents(write: Write, allEvents: RecordedEvent[]): Promise<void> {
  const { database } = write;
  const events = allEvents.filter(isNotifyingEvent);
  const participantsByThread = await loadParticipants(database, events);
  const eventsByProject = groupBy(events, (event) => event.projectId);
  const plans: PlannedNotification[] = [];
  for (const [projectId, projectEvents] of Object.entries(eventsByProject)) {
    const people = await listProjectPeople(database, projectId);
    for (const event of projectEvents) {
      await addFollowers(database, { event, people });
      plans.push(planNotifications(event, { people, participantsByThread }));
    }
  }
  await addNotifications(write, plans);
}
