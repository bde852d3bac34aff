import { getReviewPath } from "@cropmark/contract/app-paths";
import { encodePdf } from "../artwork/encode-pdf.ts";
import { encodePng } from "../artwork/encode-png.ts";
import { drawExhibitionBanner } from "../artwork/exhibition-banner.ts";
import { drawSkincareBrochure } from "../artwork/skincare-brochure.ts";
import { drawSodaPost } from "../artwork/soda-post.ts";
import { uploadVersion } from "../scenario/proofs.ts";
import { addMark, addProject, addReply, getInstantInDays, type Studio } from "./studio.ts";

export async function seedSkincareBrochure(studio: Studio): Promise<void> {
  const version = await addProject(studio, {
    name: "Verde spring brochure",
    description: "Four A5 pages, packed with every spring order.",
    dueInDays: 9,
    stageName: "Under Review",
    file: { name: "Verde brochure.pdf", content: await encodePdf(drawSkincareBrochure()) },
  });
  const inkMark = await addMark(studio.priya, version, {
    shape: "pin",
    geometry: { x: 0.84, y: 0.4 },
    teamOnly: true,
    body: "@Alex this green is heavy for uncoated stock. Shall we ask for a wet proof first?",
  });
  await addReply(studio.sam, inkMark, "The printer can do one on Tuesday.");
  await addMark(studio.priya, version, {
    shape: "rect",
    geometry: { x: 0.07, y: 0.8, width: 0.85, height: 0.08 },
    page: 2,
    body: "The captions are 9 pt. Let’s try 10.",
  });
}

/** Gives a share link that has expired. */
export async function seedExhibitionBanner(studio: Studio): Promise<string> {
  const { projectId } = await addProject(studio, {
    name: "Form Follows Play banner",
    description: "Entrance banner for the summer exhibition.",
    dueInDays: 14,
    stageName: "Under Review",
    file: { name: "Entrance banner.pdf", content: await encodePdf([drawExhibitionBanner()]) },
  });
  const { token } = await studio.owner.api.call("createShareLink", {
    params: { id: projectId },
    body: { permission: "comment", expiresAt: getInstantInDays(-2) },
  });
  return getReviewPath(token);
}

/** The owner must approve both files before the client is invited. */
export async function seedSodaCampaign(studio: Studio): Promise<void> {
  const { projectId } = await addProject(studio, {
    name: "Pip Soda launch posts",
    description: "One square post for each new flavour.",
    dueInDays: 21,
    stageName: "Initiated",
    file: { name: "Grapefruit.png", content: await encodePng(drawSodaPost("grapefruit")) },
  });
  const file = { name: "Lime.png", content: await encodePng(drawSodaPost("lime")) };
  await uploadVersion(studio.sam, { projectId, file });
  const reviewersByStep = [studio.owner.user.email, "Imogen Hart <imogen.hart@example.com>"];
  for (const [index, email] of reviewersByStep.entries()) {
    await studio.sam.api.call("inviteReviewers", {
      params: { id: projectId },
      body: { emails: [email], step: index + 1 },
    });
  }
}
