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

type MessagePayload = { annotationId: string } | { commentId: string; threadId: string };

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

function getMessageTarget(payload: MessagePayload): MessageTarget {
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

const notifyOfMessage = subscribeToEvents(
  ["annotation.created", "comment.created"],
  async (write, event) => {
    const target = getMessageTarget(event.payload);
    const mentionIds = event.payload.mentions;
    const recipients = chooseMessageRecipients(await listPeople(write, event, mentionIds), {
      mentionIds,
      participantIds: await listParticipantIds(write.database, target),
      isShared: event.audience === "everyone",
    });
    await addNotifications(write, { ...target, event, recipients });
  },
);

const notifyOfAddedMentions = subscribeToEvents(
  ["annotation.edited", "comment.edited"],
  async (write, event) => {
    const addedIds = difference(event.payload.mentions, event.payload.previousMentions);
    const recipients = chooseMentioned(await listPeople(write, event, addedIds), addedIds);
    await addNotifications(write, { ...getMessageTarget(event.payload), event, recipients });
  },
);

const notifyOfVersion = subscribeToEvents(["version.created"], async (write, event) => {
  const recipients = chooseVersionRecipients(await listPeople(write, event));
  await addNotifications(write, { event, recipients, targetId: event.payload.versionId });
});

const notifyOfDecision = subscribeToEvents(["decision.created"], async (write, event) => {
  const recipients = chooseDecisionRecipients(await listPeople(write, event));
  await addNotifications(write, { event, recipients, targetId: event.payload.decisionId });
});

export const notificationSubscribers = [
  notifyOfMessage,
  notifyOfAddedMentions,
  notifyOfVersion,
  notifyOfDecision,
];
