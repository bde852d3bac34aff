import { expect } from "@playwright/test";
import { createProject } from "../../dev/scenario/proofs.ts";
import { expectAccessible } from "../support/browser/accessibility.ts";
import { getCard, getCenter, getColumn, openBoard } from "../support/browser/board.ts";
import { chooseMenuItem, clickButton } from "../support/browser/controls.ts";
import { test } from "../support/browser/fixtures.ts";
import { dragAlong } from "../support/browser/pointer.ts";
import { createProjects, updateProject } from "../support/projects.ts";

test("columns snap after a swipe", { tag: "@phone" }, async ({ page, team }) => {
  await createProject(team);
  await openBoard(page, team);
  const { y } = await getCenter(getColumn(page, "Initiated"));

  await dragAlong(page, [
    { x: 280, y },
    { x: 60, y },
  ]);

  await expect.poll(() => getColumn(page, "Under Review").boundingBox()).toMatchObject({ x: 16 });
});

test("the stage overview jumps to a hidden column", { tag: "@phone" }, async ({ page, team }) => {
  await createProject(team);
  await openBoard(page, team);

  await clickButton(page, "Approved 0");

  await expect(getColumn(page, "Approved")).toBeInViewport({ ratio: 0.9 });
});

test("search and filters narrow the board", async ({ page, team }) => {
  const { id } = await createProject(team, { name: "Café menu" });
  await updateProject(team, id, { stageId: team.stages[2].id });
  await createProject(team, { name: "Poster", dueDate: "2020-01-01" });
  await openBoard(page, team);
  await expect(getCard(page, "Poster")).toContainText("Overdue");
  await expectAccessible(page);

  await page.getByRole("searchbox").fill("CAFE");
  await expect(getCard(page, "Poster")).toBeHidden();
  await expect(getCard(page, "Café menu")).toBeInViewport();

  await chooseMenuItem(page, "Filter", "Overdue");
  await expect(page.getByText("No projects match")).toBeVisible();

  await clickButton(page, "Clear");
  await expect(getCard(page, "Poster")).toBeVisible();
  await expect(getCard(page, "Café menu")).toBeHidden();
});

test("an archived project can be found and restored", { tag: "@phone" }, async ({ page, team }) => {
  await createProjects(team, ["Label", "Poster"]);
  await openBoard(page, team);

  await chooseMenuItem(page, "Move or archive Label", "Archive");
  await clickButton(page, "Archive project");
  await expect(getCard(page, "Label")).toBeHidden();

  await page.getByRole("searchbox").fill("label");
  await clickButton(page, "Search archived projects");
  await getCard(page, "Label").click();
  await clickButton(page, "Restore");
  await expect(page.getByRole("button", { name: "Share" })).toBeEnabled();

  await clickButton(page, "Back");
  await clickButton(page, "Clear search and filters");
  await expect(getCard(page, "Label")).toContainText("Active");
});

test(
  "a long column loads as it scrolls, and stays there through an update",
  { tag: "@desktop" },
  async ({ page, team }) => {
    const names = Array.from({ length: 60 }, (_, index) => `Order ${index}`);
    const projects = await createProjects(team, names);
    await openBoard(page, team);

    await getCard(page, "Order 0").hover();
    await expect(async () => {
      await page.mouse.wheel(0, 3_000);
      await expect(getCard(page, "Order 59")).toBeInViewport({ timeout: 500 });
    }).toPass({ intervals: [0] });
    await updateProject(team, projects[59].id, { name: "Renamed" });

    await expect(getCard(page, "Renamed")).toBeInViewport();
    expect(await getCard(getColumn(page, "Initiated"), "Order").count()).toBeLessThan(30);
  },
);

test(
  "the command palette opens a project from the keyboard",
  { tag: "@desktop" },
  async ({ page, team }) => {
    await createProjects(team, ["Poster A2", "Label", "Poster A3"]);
    await openBoard(page, team);
    await expect(getCard(page, "Label")).toBeVisible();

    await page.keyboard.press("Control+k");
    await expect(page.getByRole("dialog").getByRole("searchbox")).toBeFocused();
    await page.keyboard.type("poster");
    await expect(page.getByRole("menuitem")).toHaveText([/Poster A2/, /Poster A3/]);
    await expectAccessible(page);
    await page.keyboard.press("ArrowDown");
    await page.keyboard.press("Enter");

    await expect(page.getByRole("heading", { name: "Poster A3" })).toBeVisible();
  },
);

test("going back from a project focuses its card", { tag: "@desktop" }, async ({ page, team }) => {
  await createProjects(team, ["Label", "Poster"]);
  await openBoard(page, team);

  await getCard(page, "Poster").press("Enter");
  await page.getByRole("button", { name: "Back", exact: true }).press("Enter");

  await expect(getCard(page, "Poster")).toBeFocused();
});
