import type { EventContent } from "@cropmark/contract/event-table";
import type { Message, MessageInput } from "@cropmark/contract/feedback/schemas";
import { ApiError, createConflictError } from "@cropmark/contract/http/errors";
import { difference, xor } from "es-toolkit";
import type { ProjectGrant } from "../access/policy.ts";
import type { Write } from "../writes/write.ts";
import { resolveMessageMentions } from "./mentions.ts";
import type { MessageRow, MessageTables } from "./tables.ts";
import type { Thread } from "./threads.ts";

interface StoredMessage {
  table: keyof MessageTables;
  message: Message;
}

interface MessageEdit extends StoredMessage {
  grant: ProjectGrant;
  thread: Thread;
  input: MessageInput;
}

type EditFields = Pick<
  EventContent<"comment.edited">["payload"],
  "body" | "mentions" | "previousBody" | "previousMentions"
>;

export function assertOwnMessage(message: Message): void {
  if (!message.isOwn) {
    throw new ApiError({ code: "forbidden", message: "You can change only your own comments" });
  }
}

export function assertNotDeleted(message: Message): void {
  if (message.deletedAt) {
    throw createConflictError("This comment was deleted");
  }
}

/** Returns the fields of the edit's event, or undefined when `input` changes nothing. */
export async function editMessage(
  { database }: Write,
  { table, message, grant, thread, input }: MessageEdit,
): Promise<EditFields | undefined> {
  assertOwnMessage(message);
  assertNotDeleted(message);
  const { id, projectId, body: previousBody, mentions: previousMentions } = message;
  const { body } = input;
  const lookup = { grant, thread, input, previous: message };
  const { mentions, mentionNames } = await resolveMessageMentions(database, lookup);
  if (body === previousBody && xor(mentions, previousMentions).length === 0) return undefined;

  await database<MessageRow>(table)
    .where({ id })
    .update({ body, mentions, mentionNames, editedAt: database.fn.now() });
  for (const readerId of difference(mentions, [...previousMentions, message.authorId ?? ""])) {
    await database("unreadMessages")
      .insert({ projectId, readerId, threadId: thread.id, messageId: id })
      .onConflict()
      .ignore();
  }
  return { body, mentions, previousBody, previousMentions };
}

/** Erases the text and keeps the row, so that numbering and replies stay as they were. */
export async function eraseMessage(
  { database }: Write,
  { table, message }: StoredMessage,
): Promise<void> {
  const { id, projectId } = message;
  await database<MessageRow>(table)
    .where({ id })
    .update({ body: "", mentions: [], mentionNames: [], deletedAt: database.fn.now() });
  await database("unreadMessages").where({ projectId, messageId: id }).delete();
}
