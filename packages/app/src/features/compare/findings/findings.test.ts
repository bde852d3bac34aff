import { expect, test } from "vitest";
import { listFindings } from "./findings";

const logoBox = { x: 0.1, y: 0.1, width: 0.2, height: 0.1 };
const priceBox = { x: 0.7, y: 0.8, width: 0.1, height: 0.05 };
const logoMark = { id: "logo", page: 1, shape: "rect", geometry: logoBox };

function listUnrequestedIndexes(annotations, olderBoxes = [logoBox, priceBox]) {
  const regions = olderBoxes.map((older) => ({ older, newer: logoBox }));
  const pair = {
    comparison: { regions, textChanges: null },
    olderPage: { number: 1, width: 600, height: 800 },
  };
  return listFindings({ annotations, pair })
    .filter((finding) => finding.kind === "region")
    .map((finding) => finding.index);
}

test("lists apart only the changes outside every mark", () => {
  expect(listUnrequestedIndexes([logoMark])).toEqual([1]);
});

test("a resolved mark still accounts for the change in its area", () => {
  expect(listUnrequestedIndexes([{ ...logoMark, resolved: true }])).toEqual([1]);
});

test("a mark on another page accounts for nothing", () => {
  expect(listUnrequestedIndexes([{ ...logoMark, page: 2 }])).toEqual([0, 1]);
});

test("a mark at the page's edge does not account for a change beyond that edge", () => {
  const edgeMark = { ...logoMark, geometry: { ...logoBox, x: 0 } };
  expect(listUnrequestedIndexes([edgeMark], [{ ...logoBox, x: 0, width: 0 }])).toEqual([0]);
});

test("lists the feedback before the comparison has loaded", () => {
  const findings = listFindings({ annotations: [logoMark], pair: undefined });
  expect(findings.map((finding) => finding.kind)).toEqual(["heading", "annotation"]);
});
