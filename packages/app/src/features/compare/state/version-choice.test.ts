import { expect, test } from "vitest";
import { chooseVersions } from "./version-choice";

const versions = [3, 2, 1].map((number) => ({ id: `v${number}`, number }));

test.each([
  ["v3", "v1", ["v1", "v3"]],
  ["v1", "v3", ["v1", "v3"]],
  ["v3", undefined, ["v2", "v3"]],
  ["v2", "v2", ["v1", "v2"]],
  ["v1", "v1", ["v1", "v2"]],
])("%s with %s compares %j", (firstId, secondId, expected) => {
  const first = versions.find(({ id }) => id === firstId);
  const { older, newer } = chooseVersions(versions, { first, secondId });
  expect([older.id, newer.id]).toEqual(expected);
});

test("a file with one version has nothing to compare", () => {
  expect(chooseVersions([versions[2]], { first: versions[2], secondId: undefined })).toBeNull();
});
