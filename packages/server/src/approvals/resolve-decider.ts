import { randomUUID } from "node:crypto";
import type { Confirmation } from "@cropmark/contract/approvals/schemas";
import { ApiError, createForbiddenError } from "@cropmark/contract/http/errors";
import type { Knex } from "knex";
import { reloadCaller } from "../access/authenticate.ts";
import type { Caller, GuestCaller, UserCaller } from "../access/callers.ts";
import type { ProjectGrant } from "../access/policy.ts";
import { requireRow } from "../database/rows.ts";
import type { ReviewerRow } from "../sharing/tables.ts";
import { findMemberByEmail, loadWorkspace } from "../workspaces/workspace-rows.ts";
import { confirmReviewer, findReviewerByEmail } from "./reviewer-rows.ts";

interface Decider {
  reviewer: ReviewerRow;
  confirmation: Confirmation;
}

async function getConfirmation(
  database: Knex,
  person: UserCaller | GuestCaller,
): Promise<Confirmation> {
  if (person.kind === "user") return "account";
  if (person.confirmedAt === null) return "none";
  const link = requireRow(await database("shareLinks").where({ id: person.shareLinkId }));
  return link.reviewerId === null ? "code" : "personal_link";
}

/**
 * Finds the caller's reviewer, or makes them one. Throws a 403 for a guest who must first confirm
 * a mailed code. Hold the project's row lock.
 */
export async function resolveDecider(
  database: Knex,
  { caller, grant: { workspaceId, projectId } }: { caller: Caller; grant: ProjectGrant },
): Promise<Decider> {
  // The caller may have been removed or detached while the request waited for the lock.
  const person = await reloadCaller(database, caller);
  if (person.kind === "integration") throw createForbiddenError();
  const { name, email } = person;
  const confirmation = await getConfirmation(database, person);
  const member = await findMemberByEmail(database, { workspaceId, email });
  const existing = await findReviewerByEmail(database, { projectId, email });

  if (person.kind === "guest" && confirmation === "none") {
    const workspace = await loadWorkspace(database, workspaceId);
    const isOtherReviewer = existing !== undefined && existing.id !== person.reviewerId;
    if (member || isOtherReviewer || workspace.requireDecisionCode) {
      throw new ApiError({
        code: "confirmation_required",
        message: "Confirm your e-mail address with a code before you decide",
      });
    }
  }

  const values = {
    id: existing?.id ?? randomUUID(),
    projectId,
    email,
    name,
    userId: member?.id ?? null,
  };
  const reviewer = requireRow(
    await database("reviewers").insert(values, "*").onConflict("id").merge(["name", "userId"]),
  );
  if (person.kind === "guest" && person.reviewerId !== reviewer.id) {
    await database("guests").where({ id: person.id }).update({ reviewerId: reviewer.id });
  }
  if (confirmation !== "none" && reviewer.confirmedAt === null) {
    await confirmReviewer(database, reviewer);
  }
  return { reviewer, confirmation };
}
