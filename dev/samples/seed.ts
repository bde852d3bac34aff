import type { RunningServer } from "../scenario/mail.ts";
import { addMember, createTeam } from "../scenario/team.ts";
import { seedBusinessCard, seedCoffeeLabel, seedFestivalPoster } from "./client-reviews.ts";
import { seedOutgoingIntegrations } from "./integrations.ts";
import { seedExhibitionBanner, seedSkincareBrochure, seedSodaCampaign } from "./internal-drafts.ts";
import { SAMPLE_ACCOUNTS } from "./people.ts";
import { seedShirtOrder } from "./store-order.ts";

/** Paths to open while signed out, by label. */
export type SampleLinks = Record<string, string>;

/**
 * Creates the sample workspace through the API, as its people would have. It gets a chat channel and
 * an automation only when there is a `webhookReceiverUrl` for them to post to.
 */
export async function seedSamples(
  server: RunningServer,
  webhookReceiverUrl?: string,
): Promise<SampleLinks> {
  const team = await createTeam(server, SAMPLE_ACCOUNTS.owner);
  const priya = await addMember(team, { ...SAMPLE_ACCOUNTS.admin, role: "admin" });
  const sam = await addMember(team, SAMPLE_ACCOUNTS.member);
  const studio = { ...team, priya, sam };
  if (webhookReceiverUrl) await seedOutgoingIntegrations(studio, webhookReceiverUrl);

  const [[firstReviewerLink, secondReviewerLink], shareLink, expiredLink] = await Promise.all([
    seedCoffeeLabel(studio),
    seedFestivalPoster(studio),
    seedExhibitionBanner(studio),
    seedSkincareBrochure(studio),
    seedBusinessCard(studio),
    seedSodaCampaign(studio),
    seedShirtOrder(studio),
  ]);
  return {
    "Share link": shareLink,
    "First reviewer": firstReviewerLink,
    "Second reviewer": secondReviewerLink,
    "Expired link": expiredLink,
  };
}
