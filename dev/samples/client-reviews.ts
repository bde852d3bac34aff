import { drawBusinessCard } from "../artwork/business-card.ts";
import { drawCoffeeLabel } from "../artwork/coffee-label.ts";
import { encodePdf } from "../artwork/encode-pdf.ts";
import { encodePng } from "../artwork/encode-png.ts";
import { drawFestivalPoster } from "../artwork/festival-poster.ts";
import { uploadVersion } from "../scenario/proofs.ts";
import { createDecision, enterAsGuest, inviteReviewer } from "../scenario/reviewers.ts";
import { addMark, addProject, addReply, type Studio } from "./studio.ts";

/** A second version that awaits two invited reviewers. Gives their personal links. */
export async function seedCoffeeLabel(studio: Studio): Promise<[string, string]> {
  const { owner, sam } = studio;
  const version = await addProject(studio, {
    name: "Alder & Ash coffee label",
    description: "Front label for the 250 g bag. Uncoated stock, four colours.",
    orderNumber: "AA-2207",
    dueInDays: 3,
    stageName: "Client Feedback",
    file: {
      name: "Huila label.png",
      content: await encodePng(drawCoffeeLabel({ isRevised: false })),
    },
  });
  const { projectId, assetId } = version;
  const maya = await inviteReviewer(studio, projectId, {
    name: "Maya Lindqvist",
    email: "maya.lindqvist@example.com",
  });
  const jonas = await inviteReviewer(studio, projectId, {
    name: "Jonas Weber",
    email: "jonas.weber@example.com",
  });

  const logoMark = await addMark(maya, version, {
    shape: "rect",
    geometry: { x: 0.26, y: 0.09, width: 0.48, height: 0.11 },
    body: "Our name gets lost on the shelf. Could it be as wide as the picture?",
  });
  await addReply(sam, logoMark, "Good call. I’ll take it up to 60 pt.");
  const spellingMark = await addMark(jonas, version, {
    shape: "circle",
    geometry: { x: 0.55, y: 0.785, width: 0.19, height: 0.055 },
    color: "#1d6fe0",
    body: "Typo: this should read “Cocoa”.",
  });
  await addMark(jonas, version, {
    shape: "arrow",
    geometry: { from: { x: 0.91, y: 0.82 }, to: { x: 0.88, y: 0.89 } },
    color: "#1d6fe0",
    body: "Do we need the weight in ounces too, for export?",
  });
  await createDecision(maya, version, {
    kind: "changes_requested",
    note: "Nearly there. We love the illustration.",
  });

  const content = await encodePng(drawCoffeeLabel({ isRevised: true }));
  const revision = await uploadVersion(sam, {
    projectId,
    assetId,
    file: { name: "Huila label v2.png", content },
  });
  for (const { id } of [logoMark, spellingMark]) {
    await sam.api.call("updateAnnotation", { params: { id }, body: { resolved: true } });
  }
  await addMark(maya, revision, {
    shape: "pin",
    geometry: { x: 0.87, y: 0.11 },
    body: "Much better, thank you!",
  });
  const roastMark = await addMark(jonas, revision, {
    shape: "circle",
    geometry: { x: 0.4, y: 0.875, width: 0.2, height: 0.06 },
    color: "#1d6fe0",
    body: "Is three dots right for a medium roast?",
  });
  await addReply(sam, roastMark, "Yes, it matches your Sidama bag.");
  await addMark(studio.priya, revision, {
    shape: "rect",
    geometry: { x: 0.35, y: 0.665, width: 0.3, height: 0.045 },
    body: "This line may print too light on uncoated stock.",
  });
  const question = await sam.api.call("createComment", {
    params: { id: projectId },
    body: { body: "@Alex version 2 is up. The printer needs it by Friday noon." },
  });
  await owner.api.call("createComment", {
    params: { id: projectId },
    body: { body: "Thanks. I’ll ring Jonas about the ounces.", parentId: question.id },
  });
  return [maya.reviewPath, jonas.reviewPath];
}

/** Changes requested through a share link. Gives that link. */
export async function seedFestivalPoster(studio: Studio): Promise<string> {
  const version = await addProject(studio, {
    name: "Harbour Jazz poster",
    description: "A3 street poster, 400 copies.",
    dueInDays: -1,
    stageName: "Client Feedback",
    file: { name: "Harbour Jazz A3.pdf", content: await encodePdf([drawFestivalPoster()]) },
  });
  const guest = await enterAsGuest(studio, version.projectId, {
    name: "Tomás Ferreira",
    email: "tomas@example.com",
  });
  const priceMark = await addMark(guest, version, {
    shape: "rect",
    geometry: { x: 0.285, y: 0.92, width: 0.25, height: 0.032 },
    body: "The weekend pass is 52 this year.",
  });
  await addReply(studio.priya, priceMark, "Noted. Shall we add the day ticket as well?");
  await addMark(guest, version, {
    shape: "freehand",
    geometry: {
      points: [0.452, 0.459, 0.452, 0.459, 0.452].map((y, index) => ({
        x: 0.06 + index * 0.045,
        y,
      })),
    },
    body: "Please add the year here.",
  });
  await createDecision(guest, version, {
    kind: "changes_requested",
    note: "Two small fixes and we can print.",
  });
  return guest.reviewPath;
}

/** Approved by two reviewers, and so ready for a report. */
export async function seedBusinessCard(studio: Studio): Promise<void> {
  const version = await addProject(studio, {
    name: "Northline business card",
    description: "85 × 55 mm, two sides, 400 gsm.",
    orderNumber: "NC-0418",
    dueInDays: 1,
    stageName: "Client Feedback",
    file: { name: "Northline card.pdf", content: await encodePdf(drawBusinessCard()) },
  });
  const hana = await inviteReviewer(studio, version.projectId, {
    name: "Hana Sato",
    email: "hana.sato@example.com",
  });
  const owen = await inviteReviewer(studio, version.projectId, {
    name: "Owen Price",
    email: "owen.price@example.com",
  });
  await addMark(hana, version, {
    shape: "pin",
    geometry: { x: 0.55, y: 0.69 },
    page: 2,
    body: "These opening hours are right.",
  });
  await createDecision(hana, version, { kind: "approved", note: "Perfect. Please print 500." });
  await createDecision(owen, version, { kind: "approved" });
}
