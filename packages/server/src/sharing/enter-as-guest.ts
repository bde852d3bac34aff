import { randomUUID } from "node:crypto";
import { createFieldError } from "@cropmark/contract/http/errors";
import type { GuestDetails, GuestSession } from "@cropmark/contract/sharing/schemas";
import { generateToken, hashToken, TOKEN_PREFIXES } from "../crypto/tokens.ts";
import { requireRow } from "../database/rows.ts";
import type { ApiRequest } from "../http/api-request.ts";
import type { RateLimit } from "../rate-limits/rate-limiter.ts";
import type { Write } from "../writes/write.ts";
import { renameGuest, toGuest } from "./guest-identity.ts";
import { type Link, requireActiveLink } from "./links.ts";
import type { GuestRow } from "./tables.ts";

const ENTRIES_PER_LINK_AND_CLIENT: RateLimit = {
  name: "guest-entries",
  points: 1_000,
  durationSeconds: 60 * 60,
  message: "This link was opened 1,000 times from your network in an hour. Try again later.",
};

type Entry = Partial<GuestDetails> & { link: Link };

function recordFirstVisit(write: Write, link: Link, guest: GuestRow): void {
  const { id: guestId, name, email, isConfirmed } = toGuest(guest);
  write.recordEvent(link, {
    type: "guest.entered",
    payload: { guestId, name, email, isConfirmed },
  });
}

/** Typed details prove nothing, so each entry is a new guest who inherits nothing. */
async function enterSharedLink(
  write: Write,
  { link, name, email, mailOptIn }: Entry,
): Promise<GuestRow> {
  if (!name) throw createFieldError({ field: "name", message: "Enter your name" });
  if (!email) throw createFieldError({ field: "email", message: "Enter an e-mail address" });
  const guest = requireRow(
    await write
      .database("guests")
      .insert({ id: randomUUID(), shareLinkId: link.id, name, email }, "*"),
  );
  if (mailOptIn) await write.database("guestMailOptIns").insert({ guestId: guest.id });
  recordFirstVisit(write, link, guest);
  return guest;
}

async function enterPersonalLink(write: Write, { link, name }: Entry): Promise<GuestRow> {
  const { database } = write;
  const invitee = requireRow(await database("guests").where({ shareLinkId: link.id }));
  const guest = name
    ? await renameGuest(write, { id: invitee.id, projectId: link.projectId, name })
    : invitee;
  const updatedRowCount = await database("reviewers")
    .where("id", link.reviewerId)
    .whereNull("openedAt")
    .update({ openedAt: database.fn.now(), confirmedAt: database.fn.now() });
  if (updatedRowCount > 0) recordFirstVisit(write, link, guest);
  return guest;
}

export async function enterAsGuest(
  write: Write,
  { body: { token: linkToken, ...details }, clientAddress }: ApiRequest<"enterAsGuest">,
): Promise<GuestSession> {
  const link = await requireActiveLink(write.database, linkToken);
  await write.rateLimiter.consume(ENTRIES_PER_LINK_AND_CLIENT, `${link.id} ${clientAddress}`);

  const enter = link.reviewerId ? enterPersonalLink : enterSharedLink;
  const guest = await enter(write, { link, ...details });
  const token = generateToken(TOKEN_PREFIXES.guest);
  await write.database("guestTokens").insert({ tokenHash: hashToken(token), guestId: guest.id });
  return { token, projectId: link.projectId, permission: link.permission, guest: toGuest(guest) };
}
