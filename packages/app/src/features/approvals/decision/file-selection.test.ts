import { expect, test } from "vitest";
import { findReplacedAsset, getDefaultSelection, listSelectedAssets } from "./file-selection";

function createAsset(id: string, { number = 1, renderState = "ready" } = {}) {
  const currentVersion = { id: `${id}-${number}`, assetId: id, renderState };
  return { id, currentVersionId: currentVersion.id, currentVersion };
}

const front = createAsset("front");
const back = createAsset("back");

function listDefaultIds({ assets = [front, back], ownDecisions = [] }) {
  return getDefaultSelection(front.currentVersion, { assets, ownDecisions }).map(({ id }) => id);
}

test("every undecided file is selected by default", () => {
  expect(listDefaultIds({})).toEqual(["front-1", "back-1"]);
});

test("a file with the reviewer's own change request is left out", () => {
  const ownDecisions = [{ versionId: "back-1", kind: "changes_requested" }];
  expect(listDefaultIds({ ownDecisions })).toEqual(["front-1"]);
});

test("changing a decision selects only the file on screen", () => {
  const ownDecisions = [{ versionId: "front-1", kind: "approved" }];
  expect(listDefaultIds({ ownDecisions })).toEqual(["front-1"]);
});

test("a file that is still rendering is left out", () => {
  const assets = [front, createAsset("back", { renderState: "pending" })];
  expect(listDefaultIds({ assets })).toEqual(["front-1"]);
});

test("no other file is selected while the one on screen is still rendering", () => {
  const shown = createAsset("back", { renderState: "pending" });
  const review = { assets: [front, shown], ownDecisions: [] };
  expect(getDefaultSelection(shown.currentVersion, review)).toEqual([]);
});

test("a version that is uploaded meanwhile does not join the selection", () => {
  const selection = [front.currentVersion, back.currentVersion];
  const newBack = createAsset("back", { number: 2 });

  expect(listSelectedAssets(selection, [front, newBack])).toEqual([front]);
  expect(findReplacedAsset(selection, [front, newBack])).toBe(newBack);
});
