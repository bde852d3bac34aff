import type { Services } from "../services.ts";
import { findActivePersonalLink, findLinkById, type Link } from "./links.ts";

type LinkHolder = { reviewerId: string } | { guestId: string };

/** A reviewer's personal link, or else the link by which the reviewer or guest entered. */
async function findActiveLink(
  { database }: Services,
  holder: LinkHolder,
): Promise<Link | undefined> {
  if ("reviewerId" in holder) {
    const personalLink = await findActivePersonalLink(database, holder.reviewerId);
    if (personalLink) return personalLink;
  }
  const guests = await database("guests")
    .where("reviewerId" in holder ? { reviewerId: holder.reviewerId } : { id: holder.guestId })
    .whereNull("removedAt")
    .orderBy("createdAt", "desc");
  for (const guest of guests) {
    const link = await findLinkById(database, guest.shareLinkId);
    if (link?.isActive) return link;
  }
  return undefined;
}

/** Null once the holder's access has ended. Put the token only in mail to the holder's address. */
export async function findActiveLinkToken(
  services: Services,
  holder: LinkHolder,
): Promise<string | null> {
  const link = await findActiveLink(services, holder);
  return link ? services.cipher.decrypt(link.encryptedToken) : null;
}
