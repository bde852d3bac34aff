import { difference } from "es-toolkit";
import type { Knex } from "knex";
import { runPrepared } from "../database/rows.ts";
import { subscribeToEvents } from "../writes/subscribers.ts";
import type { RecordedEvent, Write } from "../writes/write.ts";
import { addNotifications } from "./add-notifications.ts";
import { followAndListPeople, type Person } from "./project-people.ts";
import {
  chooseDecisionRecipients,
  chooseMentioned,
  chooseMessageRecipients,
  chooseVersionRecipients,
} from "./recipients.ts";

const CREATION_EVENT_TYPES = ["annotation.created", "comment.created"] as const;
const EDIT_EVENT_TYPES = ["annotation.edited", "comment.edited"] as const;

type CreationEvent = RecordedEvent<(typeof CREATION_EVENT_TYPES)[number]>;
type EditEvent = RecordedEvent<(typeof EDIT_EVENT_TYPES)[number]>;

interface MessageTarget {
  targetId: string;
  threadId: string;
}

const SELECT_PARTICIPANTS_SQL = `
  select distinct unnest(mentions || coalesce(author_id, guest_id)) as id
  from (
    select mentions, author_id, guest_id from annotations where id = :threadId
    union all
    select mentions, author_id, guest_id from comments
    where (id = :threadId or (thread_id = :threadId and thread_id <> id))
      and created_at <= (select created_at from comments where id = :targetId)
  ) as messages`;

/** The people who wrote or were mentioned in the thread up to the target. */
async function listParticipantIds(database: Knex, target: MessageTarget): Promise<string[]> {
  if (target.targetId === target.threadId) return [];
  const query = database.raw(SELECT_PARTICIPANTS_SQL, { ...target });
  const rows = await runPrepared<{ id: string }>("selectThreadParticipants", query);
  return rows.map(({ id }) => id);
}

function getMessageTarget({ payload }: CreationEvent | EditEvent): MessageTarget {
  return "commentId" in payload
    ? { targetId: payload.commentId, threadId: payload.threadId }
    : { targetId: payload.annotationId, threadId: payload.annotationId };
}

async function listPeople(
  { database }: Write,
  { projectId, actorId }: RecordedEvent,
  mentionIds: string[] = [],
): Promise<Person[]> {
  if (projectId === null) return [];
  return followAndListPeople(database, { projectId, involvedIds: [actorId, ...mentionIds] });
}

async function notifyOfMessage(write: Write, event: CreationEvent): Promise<void> {
  const target = getMessageTarget(event);
  const mentionIds = event.payload.mentions;
  const recipients = chooseMessageRecipients(await listPeople(write, event, mentionIds), {
    mentionIds,
    participantIds: await listParticipantIds(write.database, target),
    isShared: event.audience === "everyone",
  });
  await addNotifications(write, { ...target, event, recipients });
}

async function notifyOfAddedMentions(write: Write, event: EditEvent): Promise<void> {
  const addedIds = difference(event.payload.mentions, event.payload.previousMentions);
  const recipients = chooseMentioned(await listPeople(write, event, addedIds), addedIds);
  await addNotifications(write, { ...getMessageTarget(event), event, recipients });
}

async function notifyOfVersion(
  write: Write,
  event: RecordedEvent<"version.created">,
): Promise<void> {
  const recipients = chooseVersionRecipients(await listPeople(write, event));
  await addNotifications(write, { event, recipients, targetId: event.payload.versionId });
}

async function notifyOfDecision(
  write: Write,
  event: RecordedEvent<"decision.created">,
): Promise<void> {
  const recipients = chooseDecisionRecipients(await listPeople(write, event));
  await addNotifications(write, { event, recipients, targetId: event.payload.decisionId });
}

export const notificationSubscribers = [
  subscribeToEvents(CREATION_EVENT_TYPES, notifyOfMessage),
  subscribeToEvents(EDIT_EVENT_TYPES, notifyOfAddedMentions),
  subscribeToEvents(["version.created"], notifyOfVersion),
  subscribeToEvents(["decision.created"], notifyOfDecision),
];
