import { expect, test } from "vitest";
import { placePages, splitStage } from "./page-placement";

function createPage(side, width, height) {
  return { side, page: { width, height, fullSize: { width, height } } };
}

const older = createPage("older", 400, 200);

test("an export at another resolution covers the older page exactly", () => {
  const { content, pages } = placePages([older, createPage("newer", 1600, 800)], undefined);
  expect(pages[1].bounds).toEqual(pages[0].bounds);
  expect(content).toEqual({ width: 400, height: 200, resolution: 4 });
});

test("a page of another shape keeps its proportions", () => {
  const { pages } = placePages([older, createPage("newer", 50, 100)], undefined);
  expect(pages[1].bounds).toEqual({ x: 150, y: 0, width: 100, height: 200 });
});

test("added bleed extends the content around the older page", () => {
  const alignment = { x: -0.125, y: -0.25, width: 1.25, height: 1.5 };
  const { pages } = placePages([older, createPage("newer", 500, 300)], alignment);
  expect(pages.map((page) => page.bounds)).toEqual([
    { x: 50, y: 50, width: 400, height: 200 },
    { x: 0, y: 0, width: 500, height: 300 },
  ]);
});

test("a wide banner is stacked, and an upright page is not", () => {
  const stage = { width: 1000, height: 800 };
  expect(splitStage(stage, { width: 728, height: 90 }).isStacked).toBe(true);
  expect(splitStage(stage, { width: 595, height: 842 }).isStacked).toBe(false);
});
