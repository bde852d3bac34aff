import type { Caller } from "../access/callers.ts";

/** The ids that stand for `caller`. A guest is also their Reviewer only once confirmed. */
export function getPersonIds(caller: Caller): string[] {
  return caller.kind === "guest" && caller.confirmedAt && caller.reviewerId
    ? [caller.id, caller.reviewerId]
    : [caller.id];
}
