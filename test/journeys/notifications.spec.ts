import { expect } from "@playwright/test";
import { extractLink } from "../../dev/scenario/mail.ts";
import { createProject, createProof } from "../../dev/scenario/proofs.ts";
import { createShareLink } from "../../dev/scenario/reviewers.ts";
import { addMember, generateEmail } from "../../dev/scenario/team.ts";
import { waitUntil } from "../../dev/scenario/wait-until.ts";
import { test } from "../support/browser/fixtures.ts";
import { submitGuestEntry } from "../support/browser/guest-entry.ts";
import { addPin, openCommentList } from "../support/browser/viewer.ts";
import { addComment } from "../support/feedback.ts";
import type { ProductionServer } from "../support/production-server.ts";
import { createTestPool } from "../support/scratch-database.ts";

/** Ends the delay of the address's digest, and returns that mail. */
async function receiveDigest(server: ProductionServer, email: string) {
  const database = createTestPool(server.environment.DATABASE_URL);
  return waitUntil(`a digest to ${email}`, async () => {
    await database.query(
      `select graphile_worker.reschedule_jobs(array_agg(id), run_at := now())
       from graphile_worker.jobs where key = $1 and run_at > now()`,
      [`digest:${email}`],
    );
    return server.sentMail.find(({ to, text }) => to === email && text.includes("/unsubscribe/"));
  }).finally(() => database.end());
}

test(
  "a mailed link opens its reply after signing in",
  { tag: "@desktop" },
  async ({ page, server, team }) => {
    const password = "correct horse battery";
    const { user } = await addMember(team, { password });
    const project = await createProject(team);
    const { id: parentId } = await addComment(team.owner, project.id);
    await Promise.all(
      Array.from({ length: 20 }, () => addComment(team.owner, project.id, { parentId })),
    );
    await addComment(team.owner, project.id, { parentId, body: "@Sam your turn" });

    await page.goto(extractLink(await receiveDigest(server, user.email), "/projects/"));
    await page.getByRole("textbox", { name: "E-mail" }).fill(user.email);
    await page.getByRole("textbox", { name: "Password" }).fill(password);
    await page.getByRole("button", { name: "Sign in", exact: true }).click();
    await expect(
      page.getByRole("region", { name: "Thread" }).getByText("your turn"),
    ).toBeInViewport();
  },
);

test(
  "a guest opts in, follows a mailed reply to their thread, and unsubscribes",
  { tag: "@phone" },
  async ({ page, server, team }) => {
    const { project, version } = await createProof(team);
    const { api } = team.owner;
    const link = await createShareLink(team, project.id);
    const email = generateEmail("guest");
    await page.goto(link.url);
    await submitGuestEntry(page, email);
    await addPin(page, "Wrong price");
    await (await openCommentList(page)).getByText("Wrong price").click();
    const optInResponse = page.waitForResponse("**/guest/mail-opt-in");
    await page.getByRole("switch", { name: "E-mail me updates" }).click();
    await optInResponse;

    const [pin] = await api.listAll("listAnnotations", { params: { id: version.id } });
    await page.goto("about:blank");
    await addComment(team.owner, project.id, {
      annotationId: pin.id,
      body: "Fixed in the next one",
    });
    const digest = await receiveDigest(server, email);
    await page.goto(extractLink(digest, "/review/"));
    await expect(page.getByText("Fixed in the next one")).toBeVisible();

    await page.goto(extractLink(digest, "/unsubscribe/"));
    await expect(page.getByRole("switch", { name: "Replies" })).toBeChecked();
    await page.getByRole("button", { name: "Unsubscribe from all" }).click();
    await expect(page.getByText("You’re unsubscribed")).toBeVisible();
  },
);
