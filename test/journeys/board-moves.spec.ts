import { expect } from "@playwright/test";
import { getCard, getCenter, getColumn, openBoard } from "../support/browser/board.ts";
import { chooseMenuItem, clickButton } from "../support/browser/controls.ts";
import { test } from "../support/browser/fixtures.ts";
import { createTouchScreen, dragAlong } from "../support/browser/pointer.ts";
import { createDecidedProof, createProjects, listCardNames } from "../support/projects.ts";

test.use({ reducedMotion: "no-preference" });

test(
  "twenty swipes scroll the board and move no card",
  { tag: "@phone" },
  async ({ page, team }) => {
    const names = Array.from({ length: 12 }, (_, index) => `Label ${index}`);
    await createProjects(team, names);
    await openBoard(page, team);
    const start = await getCenter(getCard(page, "Label 2"));
    const screen = await createTouchScreen(page);
    const ends = [{ x: 20 }, { x: 370 }, { y: 720 }, { y: 180 }].map((end) => ({
      ...start,
      ...end,
    }));

    for (let swipeIndex = 0; swipeIndex < 20; swipeIndex++) {
      // Sent together, because a slow round trip between the two would be a long press.
      await Promise.all([
        screen.pressFingers(start),
        screen.moveFingers([start, ends[swipeIndex % ends.length]]),
      ]);
      await screen.liftFingers();
    }

    await expect(getCard(page, "Label 0")).not.toBeInViewport();
    expect(await listCardNames(team)).toEqual([names, [], [], []]);
  },
);

test(
  "a long press drags a card to a column that scrolls into view",
  { tag: "@phone" },
  async ({ page, team }) => {
    await createProjects(team, ["Label", "Poster"]);
    await openBoard(page, team);
    const start = await getCenter(getCard(page, "Label"));
    const screen = await createTouchScreen(page);

    await screen.pressFingers(start);
    await expect(page.getByText("Label", { exact: true })).toHaveCount(2);
    await screen.moveFingers([start, { ...start, x: 385 }]);
    await expect(getColumn(page, "Approved")).toBeInViewport({ ratio: 1 });
    await screen.liftFingers();

    await expect(getCard(getColumn(page, "Approved"), "Label")).toContainText("Not approved");
    await expect.poll(() => listCardNames(team)).toEqual([["Poster"], [], [], ["Label"]]);
  },
);

test(
  "a mouse drags a card within a column and to another",
  { tag: "@desktop" },
  async ({ page, team }) => {
    await createProjects(team, ["Label", "Poster", "Mug"]);
    await openBoard(page, team);
    const topCard = await getCenter(getCard(page, "Label"));
    const bottomCard = await getCenter(getCard(page, "Mug"));

    await dragAlong(page, [topCard, { ...bottomCard, y: bottomCard.y - 20 }]);
    await expect.poll(() => listCardNames(team)).toEqual([["Poster", "Label", "Mug"], [], [], []]);

    await dragAlong(page, [bottomCard, await getCenter(getColumn(page, "Under Review"))]);
    await expect(getCard(getColumn(page, "Under Review"), "Mug")).toBeVisible();
    await expect.poll(() => listCardNames(team)).toEqual([["Poster", "Label"], ["Mug"], [], []]);
  },
);

test(
  "a move from the menu shows at once, and rolls back with a reason",
  { tag: "@phone" },
  async ({ page, team }) => {
    const [project] = await createProjects(team, ["Label"]);
    await openBoard(page, team);
    const heldRoutes = [];
    await page.route(`**/api/v1/projects/${project.id}`, (route) => heldRoutes.push(route), {
      times: 1,
    });

    await chooseMenuItem(page, "Move or archive Label", "Under Review");
    await expect(getCard(getColumn(page, "Under Review"), "Label")).toBeVisible();
    await expect.poll(() => heldRoutes).toHaveLength(1);
    await heldRoutes[0].abort();
    await expect(page.getByText("The card wasn’t moved. No connection — try again")).toBeVisible();
    await expect(getCard(getColumn(page, "Initiated"), "Label")).toBeVisible();

    await chooseMenuItem(page, "Move or archive Label", "Under Review");
    await expect.poll(() => listCardNames(team)).toEqual([[], ["Label"], [], []]);
  },
);

test(
  "moving an approved card asks before it reopens the project",
  { tag: "@desktop" },
  async ({ page, team }) => {
    await createDecidedProof(team, "approved");
    await openBoard(page, team);

    await chooseMenuItem(page, "Move or archive Spring label", "Initiated");
    await clickButton(page, "Cancel");
    expect(await listCardNames(team)).toEqual([[], [], [], ["Spring label"]]);

    await chooseMenuItem(page, "Move or archive Spring label", "Initiated");
    await clickButton(page, "Reopen and move");
    await expect(getCard(getColumn(page, "Initiated"), "Spring label")).toContainText("Active");
  },
);

test("focus follows a card that is moved from its menu", async ({ page, team }) => {
  await createProjects(team, ["Label", "Poster"]);
  await openBoard(page, team);

  await page.getByRole("button", { name: "Move or archive Label" }).press("Enter");
  await page.getByRole("menuitem", { name: "Approved" }).press("Enter");

  const movedCard = getCard(getColumn(page, "Approved"), "Label");
  await expect.poll(() => listCardNames(team)).toEqual([["Poster"], [], [], ["Label"]]);
  await expect(movedCard).toBeFocused();
  await expect(movedCard).toBeInViewport();
});
