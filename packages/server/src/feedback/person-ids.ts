import type { Caller } from "../access/callers.ts";

/** A confirmed guest is the same person on every device and link, so their Reviewer's id is used. */
export const GUEST_PERSON_ID_SQL =
  "coalesce(case when guests.confirmed_at is not null then guests.reviewer_id end, guests.id)";

/** The caller's own id, which a guest used before confirming, and any Reviewer id proven since. */
export function getPersonIds(caller: Caller): string[] {
  return caller.kind === "guest" && caller.confirmedAt && caller.reviewerId
    ? [caller.id, caller.reviewerId]
    : [caller.id];
}
