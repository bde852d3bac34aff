import { leaveAllWorkspaces } from "../workspaces/leave-all-workspaces.ts";
import type { Write } from "../writes/write.ts";
import { setAvatar } from "./avatars.ts";
import { updateUser } from "./profile.ts";
import { endSessions } from "./sessions.ts";

/** Keeps only the row's id and name, which stay on what the user wrote and decided. */
export async function deleteAccount(write: Write, userId: string): Promise<void> {
  await leaveAllWorkspaces(write, userId);
  await setAvatar(write, userId, null);
  await updateUser(write, userId, {
    // Frees the address for a new account. This is not a valid address, so nobody can sign in to it.
    email: `deleted:${userId}`,
    passwordHash: null,
    phoneNumber: null,
    deletedAt: new Date().toISOString(),
  });
  await endSessions(write, { userId });
}
