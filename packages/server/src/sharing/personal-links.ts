import { randomUUID } from "node:crypto";
import type { Write } from "../writes/write.ts";
import { findActivePersonalLink, insertLink } from "./links.ts";
import type { ReviewerRow } from "./tables.ts";

/**
 * Keeps an active link, so that earlier mail still works. A new link gets its one guest at once:
 * every device that opens it is the same author, and its page can sign a preview URL without a write.
 */
export async function ensurePersonalLink(
  write: Write,
  { reviewer, allowDownload }: { reviewer: ReviewerRow; allowDownload?: boolean },
): Promise<void> {
  const { database } = write;
  const { id: reviewerId, projectId, name, email } = reviewer;
  const activeLink = await findActivePersonalLink(database, reviewerId);
  if (activeLink) {
    await database("guests").where({ shareLinkId: activeLink.id }).update({ name });
    if (allowDownload !== undefined) {
      await database("shareLinks").where({ id: activeLink.id }).update({ allowDownload });
    }
    return;
  }
  const link = await insertLink(write, {
    id: randomUUID(),
    projectId,
    reviewerId,
    permission: "comment",
    allowDownload,
  });
  await database("guests").insert({
    id: randomUUID(),
    shareLinkId: link.id,
    reviewerId,
    name,
    email,
    confirmedAt: link.createdAt,
  });
}
