import { expect } from "@playwright/test";
import { createProject } from "../../dev/scenario/proofs.ts";
import { getCard, openBoard } from "../support/browser/board.ts";
import { clickButton } from "../support/browser/controls.ts";
import { test } from "../support/browser/fixtures.ts";

for (const timezoneId of ["Pacific/Auckland", "Pacific/Honolulu"]) {
  test.describe(`with the server in Los Angeles and the user in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test("a due date stays the same day", { tag: "@desktop" }, async ({ page, team }) => {
      const { id } = await createProject(team, { dueDate: "2090-03-01" });
      await openBoard(page, team);
      await expect(getCard(page, "Spring label")).toContainText("Due 1 Mar 2090");

      await getCard(page, "Spring label").click();
      await clickButton(page, "Edit details");
      await expect(page.getByLabel("Due date")).toHaveValue("2090-03-01");
      await page.getByLabel("Due date").fill("2090-12-31");
      await clickButton(page, "Save");

      await expect(page.getByText("31 Dec 2090", { exact: true })).toBeVisible();
      const project = await team.owner.api.call("getProject", { params: { id } });
      expect(project.dueDate).toBe("2090-12-31");
    });
  });
}
