import type { Caller } from "../access/callers.ts";
import { getPersonIds } from "../feedback/person-ids.ts";
import type { Write } from "../writes/write.ts";

interface ReadSelection {
  caller: Caller;
  ids?: string[];
  targetIds?: string[];
  /** Selects the upload and the decisions. Each message has a read mark of its own. */
  versionId?: string;
}

/** Marks all the caller's notifications as read, or the selected ones. */
export async function markNotificationsRead(
  write: Write,
  { caller, ids, targetIds, versionId }: ReadSelection,
): Promise<void> {
  const unread = write
    .database("notifications")
    .whereIn("recipientId", getPersonIds(caller))
    .where({ read: false });
  if (ids) unread.whereIn("id", ids);
  if (targetIds) unread.whereIn("targetId", targetIds);
  if (versionId) unread.where({ versionId }).whereIn("type", ["version", "decision"]);
  if ((await unread.update({ read: true })) === 0) return;
  write.runAfterCommit(() =>
    write.broadcaster.sendToUser(caller.id, { type: "notification.read", projectId: null }),
  );
}
