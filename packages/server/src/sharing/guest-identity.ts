import { CODE_LIFETIME_MINUTES } from "@cropmark/contract/accounts/schemas";
import type { Guest } from "@cropmark/contract/sharing/schemas";
import { reloadCaller } from "../access/authenticate.ts";
import type { GuestCaller } from "../access/callers.ts";
import { issueCode, redeemCode } from "../accounts/codes.ts";
import { confirmReviewer, findReviewerByEmail } from "../approvals/reviewer-rows.ts";
import { requireRow } from "../database/rows.ts";
import type { ApiRequest } from "../http/api-request.ts";
import { composeMail } from "../mail/layout.ts";
import { queueMail } from "../mail/queue-mail.ts";
import { loadProject, lockProject } from "../projects/project-rows.ts";
import type { RateLimit } from "../rate-limits/rate-limiter.ts";
import type { Write } from "../writes/write.ts";
import type { GuestRow } from "./tables.ts";

// A guest types any address, so the limit for each address alone would not stop a flood of mail.
const CODES_PER_LINK_AND_CLIENT: RateLimit = {
  name: "guest-codes",
  points: 200,
  durationSeconds: 60 * 60,
  message: "This link has sent 200 codes for your network in an hour. Try again later.",
};

export function toGuest({ id, shareLinkId, name, email, confirmedAt }: GuestRow): Guest {
  return { id, shareLinkId, name, email, isConfirmed: confirmedAt !== null };
}

function getCodeTarget(guest: GuestCaller): { purpose: string; address: string } {
  return { purpose: `guest:${guest.id}`, address: guest.email };
}

export async function requestGuestCode(
  write: Write,
  { caller, clientAddress }: ApiRequest<"requestGuestCode">,
): Promise<void> {
  const limitKey = `${caller.shareLinkId} ${clientAddress}`;
  await write.rateLimiter.consume(CODES_PER_LINK_AND_CLIENT, limitKey);
  const project = await loadProject(write.database, caller.projectId);
  const code = await issueCode(write, getCodeTarget(caller));
  const subject = "Confirm your address";
  const mail = composeMail({
    to: caller.email,
    subject,
    blocks: [
      { type: "heading", text: subject },
      { type: "code", text: code },
      { type: "paragraph", text: `Enter this code to record your decision on “${project.name}”.` },
      {
        type: "footer",
        text: `The code works once and expires in ${CODE_LIFETIME_MINUTES} minutes. Don’t pass it on: whoever has it can decide in your name.`,
      },
    ],
  });
  await queueMail(write, mail);
}

export async function confirmGuest(
  write: Write,
  { caller, body }: ApiRequest<"confirmGuest">,
): Promise<Guest> {
  const { database } = write;
  const { id, projectId, name, email } = caller;
  const { workspaceId } = await lockProject(write, projectId);
  await reloadCaller(database, caller);
  await redeemCode(write, { ...getCodeTarget(caller), code: body.code });

  const reviewer = await findReviewerByEmail(database, { projectId, email });
  const guest = requireRow(
    await database("guests")
      .where({ id })
      .update({ confirmedAt: database.fn.now(), reviewerId: reviewer?.id }, "*"),
  );
  if (reviewer) await confirmReviewer(database, reviewer);
  write.recordEvent(
    { workspaceId, projectId },
    { type: "guest.confirmed", payload: { guestId: id, name, email } },
  );
  return toGuest(guest);
}

/** Earlier decisions keep the name under which they were made. */
export async function renameGuest(
  write: Write,
  { id, projectId, name }: { id: string; projectId: string; name: string },
): Promise<GuestRow> {
  const { database } = write;
  const { workspaceId } = await lockProject(write, projectId);
  const guest = requireRow(await database("guests").where({ id }));
  if (name === guest.name) return guest;

  await database("guests").where({ id }).update({ name });
  await database("reviewers").where("id", guest.reviewerId).update({ name });
  write.recordEvent(
    { workspaceId, projectId },
    {
      type: "guest.renamed",
      payload: { guestId: id, name, email: guest.email, previousName: guest.name },
    },
  );
  return { ...guest, name };
}
