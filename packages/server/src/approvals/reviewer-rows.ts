import type { Knex } from "knex";
import type { ReviewerRow } from "../sharing/tables.ts";

export function findReviewerByEmail(
  database: Knex,
  { projectId, email }: { projectId: string; email: string },
): Promise<ReviewerRow | undefined> {
  return database("reviewers").where({ projectId, email, removedAt: null }).first();
}

/** Records that the address's owner has appeared, and detaches the guests who only typed it. */
export async function confirmReviewer(database: Knex, reviewer: ReviewerRow): Promise<void> {
  const now = new Date().toISOString();
  await database("reviewers")
    .where({ id: reviewer.id })
    .update({ confirmedAt: reviewer.confirmedAt ?? now, openedAt: reviewer.openedAt ?? now });
  await detachUnconfirmedGuests(database, reviewer.id);
}

export async function detachUnconfirmedGuests(database: Knex, reviewerId: string): Promise<void> {
  await database("guests").where({ reviewerId, confirmedAt: null }).update({ reviewerId: null });
}
