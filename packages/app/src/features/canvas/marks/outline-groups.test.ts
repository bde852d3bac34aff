import fc from "fast-check";
import { expect, test } from "vitest";
import { markArbitrary } from "../../../../../../test/support/geometry-arbitraries";
import { groupOutlines } from "./outline-groups";

const frame = { x: 0, y: 0, width: 1000, height: 1000 };
const style = { color: "#dc2626", emphasis: "normal" };
const rectangle = {
  ...style,
  shape: "rect",
  geometry: { x: 0.8, y: 0.8, width: 0.1, height: 0.1 },
};

test("merges 500 marks of one style into one path", () => {
  const marks = fc.sample(markArbitrary, 500).map((mark) => ({ ...mark, ...style }));
  expect(groupOutlines(marks, { frame, region: frame })).toHaveLength(1);
});

test("omits marks outside the region", () => {
  const region = { x: 0, y: 0, width: 400, height: 400 };
  expect(groupOutlines([rectangle], { frame, region })).toEqual([]);
});

test("paints dimmed marks first and the selected mark last", () => {
  const marks = ["selected", "normal", "dimmed"].map((emphasis) => ({ ...rectangle, emphasis }));
  const groups = groupOutlines(marks, { frame, region: frame });
  expect(groups.map((group) => group.emphasis)).toEqual(["dimmed", "normal", "selected"]);
});
