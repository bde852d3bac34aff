import { expect } from "@playwright/test";
import { createProof } from "../../dev/scenario/proofs.ts";
import { inviteReviewer } from "../../dev/scenario/reviewers.ts";
import { expectAccessible } from "../support/browser/accessibility.ts";
import { downloadFile } from "../support/browser/controls.ts";
import { test } from "../support/browser/fixtures.ts";
import { signIn } from "../support/browser/sign-in.ts";
import { addMark } from "../support/feedback.ts";
import { readPdfText } from "../support/reports.ts";
import { approveVersion } from "../support/reviews.ts";

test("a manager previews and downloads the report of an approved project", async ({
  page,
  team,
}) => {
  const { project, version } = await createProof(team);
  const reviewers = {
    Maya: await inviteReviewer(team, project.id, { name: "Maya" }),
    Jonas: await inviteReviewer(team, project.id, { name: "Jonas" }),
  };
  for (const [name, reviewer] of Object.entries(reviewers)) {
    await addMark(reviewer, version.id, { body: `Note from ${name}` });
    await approveVersion(reviewer, version);
  }
  await signIn(page, team.owner);
  await page.goto(`/projects/${project.id}`);
  const isPhone = test.info().project.name === "phone";

  if (isPhone) await page.getByRole("button", { name: "Project actions" }).click();
  await page.getByRole(isPhone ? "menuitem" : "button", { name: "Generate report" }).click();
  const firstPage = page.getByRole("img", { name: /^Page 1 of \d+ of the report$/ });
  await expect(firstPage).toHaveJSProperty("naturalHeight", 2048, { timeout: 60_000 });
  await expectAccessible(page);

  const download = await downloadFile(page, "Download PDF");
  expect(download.suggestedFilename()).toBe("Spring label - proof report.pdf");
  const { text } = await readPdfText(await download.path());
  expect(text).toMatch(
    /label.png v1 .* Approved by Maya \d+ \w+ \d{4}.* Approved by Jonas \d+ \w+ \d{4}.* Note from Maya .* Note from Jonas/,
  );

  if (isPhone) await page.getByRole("button", { name: "Reports" }).click();
  await expect(page.getByRole("button", { name: /Made at approval/ })).toBeVisible();
});
