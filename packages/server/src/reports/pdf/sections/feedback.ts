import { formatAnnotationLabel } from "@cropmark/contract/feedback/labels";
import { groupBy, partition } from "es-toolkit";
import type { AnnotationRow } from "../../../feedback/tables.ts";
import type { ReportComment } from "../../snapshot.ts";
import { type Column } from "../layout.ts";
import { COLORS, TEXT_STYLES } from "../styles.ts";
import {
  addFigureRow,
  addRuledRow,
  addSectionTitle,
  BESIDE_FIGURE,
  type ReportContext,
} from "./section.ts";

const REPLY_INDENT = 14;
/** Keeps a byline of up to two lines on the same page as the first line of its message. */
const MESSAGE_OPENING_HEIGHT = 40;

type Message = AnnotationRow | ReportComment;

interface Thread<Root extends Message> {
  root: Root;
  replies: ReportComment[] | undefined;
}

function addMessage(
  { layout, content, formatInstant }: ReportContext,
  message: Message,
  column: Column,
): void {
  const { authorName, guestId, body, createdAt, editedAt, deletedAt } = message;
  const details = [formatInstant(createdAt), authorName];
  if (guestId)
    details.push(content.unconfirmedGuestIds.includes(guestId) ? "unconfirmed guest" : "guest");
  if (editedAt && !deletedAt) details.push("edited");
  layout.reserveHeight(MESSAGE_OPENING_HEIGHT);
  layout.addText(details.join(" · "), TEXT_STYLES.caption, column);
  if (deletedAt)
    layout.addText("Deleted by its author", { ...TEXT_STYLES.body, color: COLORS.muted }, column);
  else layout.addText(body, TEXT_STYLES.message, column);
}

function addThread(
  context: ReportContext,
  { root, replies = [] }: Thread<Message>,
  column: Column,
): void {
  addMessage(context, root, column);
  for (const reply of replies) {
    context.layout.addSpace(5);
    addMessage(context, reply, { indent: column.indent + REPLY_INDENT });
  }
}

function describeState({ deletedAt, resolved }: AnnotationRow): string {
  if (deletedAt) return "deleted";
  return resolved ? "resolved" : "open";
}

export function addAnnotation(context: ReportContext, thread: Thread<AnnotationRow>): void {
  const { layout, findPage } = context;
  const annotation = thread.root;
  const details = [
    `Comment ${formatAnnotationLabel(annotation)}`,
    `page ${annotation.page}`,
    describeState(annotation),
  ];
  if (annotation.teamOnly) details.push("team only");
  addFigureRow(layout, {
    page: findPage(annotation.versionId, annotation.page),
    annotation,
    addContent() {
      layout.addText(details.join(" · "), TEXT_STYLES.strong, BESIDE_FIGURE);
      addThread(context, thread, BESIDE_FIGURE);
    },
  });
}

export function addDiscussion(context: ReportContext): void {
  const messages = context.content.comments.filter((comment) => comment.annotationId === null);
  if (messages.length === 0) return;
  const [roots, replies] = partition(messages, (message) => message.parentId === null);
  const repliesByThreadId = groupBy(replies, (reply) => reply.threadId);
  addSectionTitle(context.layout, "Discussion");
  for (const root of roots) {
    addRuledRow(context.layout, () =>
      addThread(context, { root, replies: repliesByThreadId[root.threadId] }, { indent: 0 }),
    );
  }
}
