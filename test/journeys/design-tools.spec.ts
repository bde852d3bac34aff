import { hash } from "node:crypto";
import { readFile } from "node:fs/promises";
import { expect, type Locator } from "@playwright/test";
import { extractCode, waitForMail } from "../../dev/scenario/mail.ts";
import { createProof } from "../../dev/scenario/proofs.ts";
import { inviteReviewer } from "../../dev/scenario/reviewers.ts";
import { addMember, type Team } from "../../dev/scenario/team.ts";
import { createPdf } from "../support/artwork.ts";
import { expectAccessible } from "../support/browser/accessibility.ts";
import { clickButton, downloadFile, fillField } from "../support/browser/controls.ts";
import { test } from "../support/browser/fixtures.ts";
import { signIn } from "../support/browser/sign-in.ts";
import { getOpenedUrls, openDocument, startPanel } from "../support/design-tools/panel.ts";
import { addMark } from "../support/feedback.ts";
import { buildPsd } from "../support/render/raster-files.ts";

async function signInToPanel(panel: Locator, { server, owner }: Team) {
  const fromIndex = server.sentMail.length;
  await fillField(panel, "Server address", server.url);
  await fillField(panel, "E-mail", owner.user.email);
  await clickButton(panel, "E-mail me a code");
  const mail = await waitForMail(server, { to: owner.user.email, matching: /^Sign in/, fromIndex });
  await fillField(panel, "Code", extractCode(mail));
  await clickButton(panel, "Sign in");
}

test.describe("design tools", { tag: "@desktop" }, () => {
  for (const hostName of ["figma", "photoshop", "indesign"] as const) {
    test(`${hostName} sends a new project, and after a restart its next version`, async ({
      page,
      server,
      team,
    }) => {
      const exports = await Promise.all(
        [1, 2].map(async (number) =>
          hostName === "photoshop"
            ? buildPsd({ samples: [number, 0, 0] })
            : createPdf({ pageCount: number }),
        ),
      );
      const panel = await startPanel(page, hostName);
      await signInToPanel(panel, team);
      await expect(panel.getByText(/(Open a document|Select one frame) to send it/)).toBeVisible();

      await openDocument(page, "Café 中文", exports[0]);
      await clickButton(panel, "Send as new project");
      await clickButton(panel, "Create project and send");
      await expect(panel.getByRole("status")).toHaveText("Sent as v1.");

      await openDocument(page, "Café 中文", exports[1]);
      await startPanel(page, hostName);
      await clickButton(panel, "Send “Café 中文” as v2");
      await expect(panel.getByRole("status")).toHaveText("Sent as v2.");
      await clickButton(panel, "Open in browser");

      const { api } = team.owner;
      const [project] = await api.listAll("listProjects", { params: { id: team.workspace.id } });
      const assets = await api.listAll("listAssets", { params: { id: project.id } });
      expect(project.name).toBe("Café 中文");
      expect(assets).toMatchObject([
        { currentVersion: { number: 2, sha256: hash("sha256", exports[1]) } },
      ]);
      await expect
        .poll(() => getOpenedUrls(page))
        .toEqual([`${server.url}/projects/${project.id}/versions/${assets[0].currentVersionId}`]);
    });
  }

  test("the panel finds a project, resolves a mark and adds a file", async ({ page, team }) => {
    await createProof(team, { name: "Summer poster" });
    const { project, version } = await createProof(team, { name: "Spring label" });
    const reviewer = await inviteReviewer(team, project.id, { name: "Noor Haddad" });
    const mark = await addMark(reviewer, version.id, { body: "Logo too small" });
    const panel = await startPanel(page, "indesign");
    await signInToPanel(panel, team);

    await fillField(panel, "Search by name or order number", "spring");
    await expect(panel.getByText("Summer poster")).toBeHidden();
    await clickButton(panel, "Spring label Active");
    await expect(panel.getByText("Noor Haddad")).toBeVisible();
    await panel.getByRole("button", { name: "v1" }).click();
    await expect(panel.getByText("Logo too small")).toBeVisible();
    await expectAccessible(page);
    await clickButton(panel, "Resolve");
    await expect(panel.getByText("No open comments")).toBeVisible();
    expect(await reviewer.api.call("getAnnotation", { params: { id: mark.id } })).toMatchObject({
      resolved: true,
    });

    await openDocument(page, "Back panel", await createPdf());
    await clickButton(panel, "‹ Back");
    await clickButton(panel, "Send “Back panel” as new file");
    await expect(panel.getByRole("status")).toHaveText("Sent as v1.");
    expect(await reviewer.api.listAll("listAssets", { params: { id: project.id } })).toHaveLength(
      2,
    );
  });

  test("the panel explains an unreachable server and an expired sign-in", async ({
    page,
    context,
    team,
  }) => {
    const panel = await startPanel(page, "photoshop");
    await openDocument(page, "Label", await createPdf());
    await signInToPanel(panel, team);
    await clickButton(panel, "Send as new project");

    await context.setOffline(true);
    await clickButton(panel, "Create project and send");
    await expect(panel.getByRole("alert")).toContainText("Can’t reach your Cropmark server");

    await context.setOffline(false);
    await team.owner.api.call("deleteAccount", {});
    await clickButton(panel, "Create project and send");
    await expect(panel.getByRole("textbox", { name: "E-mail" })).toHaveValue(team.owner.user.email);
    await expect(panel.getByRole("alert")).toHaveText("Your sign-in has expired. Sign in again.");
  });

  test("Settings offers a member each tool's archive", async ({ page, team }) => {
    await signIn(page, await addMember(team));
    await page.goto(`/workspaces/${team.workspace.id}/settings/design-tools`);

    for (const name of ["Figma", "Photoshop", "InDesign", "Inkscape"]) {
      await page.getByRole("radio", { name }).click();
      const download = await downloadFile(page, `Download for ${name}`);
      expect(download.suggestedFilename()).toContain(name.toLowerCase());
      expect(await readFile(await download.path(), "latin1")).toMatch(/^PK/);
    }
  });
});
