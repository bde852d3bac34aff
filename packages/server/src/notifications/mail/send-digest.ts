import { getProjectPath, getReviewPath } from "@cropmark/contract/app-paths";
import { groupBy, uniqBy } from "es-toolkit";
import { z } from "zod";
import { defineJob } from "../../jobs/job.ts";
import { composeMail } from "../../mail/layout.ts";
import { queueMail } from "../../mail/queue-mail.ts";
import { findActiveLinkToken } from "../../sharing/link-tokens.ts";
import type { Write } from "../../writes/write.ts";
import { loadMailPreferences } from "../mail-preferences.ts";
import {
  getViewerTarget,
  type SelectedNotification,
  selectNotifications,
  toNotification,
} from "../notification-query.ts";
import { createUnsubscribeParts } from "../unsubscribe.ts";
import { buildDigestMessage, type DigestItem } from "./digest-message.ts";

/** A little over five minutes, so that a burst of that length makes one mail. */
const DIGEST_DELAY_MS = 315_000;

export const sendDigestJob = defineJob({
  name: "send-digest",
  payload: z.object({ email: z.string() }),
  maxAttempts: 25,
});

/** Later notifications join the digest that is waiting, without postponing it. */
export function scheduleDigest(write: Write, email: string): void {
  const runAt = new Date(Date.now() + DIGEST_DELAY_MS);
  write.queueJob(
    sendDigestJob,
    { email },
    { runAt, jobKey: `digest:${email}`, jobKeyMode: "preserve_run_at" },
  );
}

/** Removes the notifications for `email` from the mail backlog, and returns those still worth mailing. */
async function takeUnmailed(write: Write, email: string): Promise<SelectedNotification[]> {
  const { database } = write;
  const taken = await database("notifications")
    .where({ mailTo: email })
    .update({ mailTo: null }, "id");
  const { mutedTopics } = await loadMailPreferences(write, email);
  return selectNotifications(database)
    .whereRaw("notifications.id = any(?)", [taken.map(({ id }) => id)])
    .where({ read: false })
    .whereNotIn("type", mutedTopics)
    .orderBy("notifications.createdAt");
}

/** Links one recipient's notifications. A guest whose access has ended gets none. */
async function createDigestItems(
  write: Write,
  rows: SelectedNotification[],
): Promise<DigestItem[]> {
  const { publicUrl } = write.settings;
  const [{ recipientKind, recipientId } = {}] = rows;
  if (!recipientId || recipientKind === "user") {
    return rows.map((row) => {
      const notification = toNotification(write, row);
      const projectUrl = publicUrl + getProjectPath({ projectId: row.projectId });
      return { ...notification, url: publicUrl + notification.path, projectUrl };
    });
  }

  const holder = recipientKind === "guest" ? { guestId: recipientId } : { reviewerId: recipientId };
  const token = await findActiveLinkToken(write, holder);
  if (!token) return [];
  return rows.map((row) => {
    const target = getViewerTarget(row);
    const url = target ? publicUrl + getReviewPath(token, target) : null;
    return { ...toNotification(write, row), url, projectUrl: publicUrl + getReviewPath(token) };
  });
}

export async function sendDigest(write: Write, email: string): Promise<void> {
  const rows = await takeUnmailed(write, email);
  const itemGroups: DigestItem[][] = [];
  for (const recipientRows of Object.values(groupBy(rows, (row) => row.recipientId))) {
    itemGroups.push(await createDigestItems(write, recipientRows));
  }
  // One address can belong to several guests of a project.
  const items = uniqBy(itemGroups.flat(), (item) => `${item.type} ${item.targetId}`);
  const hasPersonalLink = rows.some((row) => row.recipientKind === "reviewer");
  const message = buildDigestMessage({ items, hasPersonalLink });
  if (!message) return;

  const { unsubscribeUrl, footer } = createUnsubscribeParts(write, email);
  const blocks = [...message.blocks, footer];
  await queueMail(
    write,
    composeMail({ to: email, subject: message.subject, blocks, unsubscribeUrl }),
  );
}
