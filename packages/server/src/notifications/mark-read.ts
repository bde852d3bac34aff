import type { Caller } from "../access/callers.ts";
import { getPersonIds } from "../feedback/person-ids.ts";
import type { Write } from "../writes/write.ts";

interface ReadSelection {
  caller: Caller;
  ids?: string[];
  targetIds?: string[];
}

/** Marks all the caller's notifications as read, or those that `ids` or `targetIds` select. */
export async function markNotificationsRead(
  write: Write,
  { caller, ids, targetIds }: ReadSelection,
): Promise<void> {
  const unread = write
    .database("notifications")
    .whereIn("recipientId", getPersonIds(caller))
    .where({ read: false });
  if (ids) unread.whereIn("id", ids);
  if (targetIds) unread.whereIn("targetId", targetIds);
  if ((await unread.update({ read: true })) === 0) return;
  write.runAfterCommit(() =>
    write.broadcaster.sendToUser(caller.id, { type: "notification.read", projectId: null }),
  );
}
