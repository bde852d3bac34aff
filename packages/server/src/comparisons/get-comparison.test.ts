import { beforeAll, expect, test } from "vitest";
import { createProof, uploadVersion } from "../../../../dev/scenario/proofs.ts";
import { enterAsGuest } from "../../../../dev/scenario/reviewers.ts";
import { createTeam } from "../../../../dev/scenario/team.ts";
import { createPdf } from "../../../../test/support/artwork.ts";
import { setUpTestServer } from "../../../../test/support/test-server.ts";

const server = await setUpTestServer();
const team = await createTeam(server);
let project, older, newer;

async function createLeaflet(text) {
  return { name: "leaflet.pdf", content: await createPdf({ pageCount: 2, text }) };
}

function compareVersions({ api }, query = {}) {
  return api.call("getComparison", {
    params: { id: newer.id },
    query: { olderVersionId: older.id, ...query },
  });
}

beforeAll(async () => {
  ({ project, version: older } = await createProof(team, { file: await createLeaflet("Draft") }));
  newer = await uploadVersion(team.owner, {
    projectId: project.id,
    assetId: older.assetId,
    file: await createLeaflet("Final"),
  });
});

test("a guest gets the changed region and words", async () => {
  const comparison = await compareVersions(await enterAsGuest(team, project.id));
  expect(comparison.regions).toHaveLength(1);
  expect(comparison.textChanges).toMatchObject([
    { removed: { text: "Draft" }, added: { text: "Final" } },
  ]);
});

test("any two pages can be paired", async () => {
  const { textChanges } = await compareVersions(team.owner, { page: 2, olderPage: 1 });
  expect(textChanges).toMatchObject([{ removed: { text: "Draft 1" }, added: { text: "Final 2" } }]);
});

test("a cached comparison equals the first one", async () => {
  const query = { page: 2, olderPage: 2 };
  const first = await compareVersions(team.owner, query);
  expect(await compareVersions(team.owner, query)).toEqual(first);
});

test("a page past the last one is not found", async () => {
  await expect(compareVersions(team.owner, { olderPage: 3 })).rejects.toMatchObject({
    status: 404,
  });
});

test("a version of another project is not found", async () => {
  const { version } = await createProof(team);
  await expect(compareVersions(team.owner, { olderVersionId: version.id })).rejects.toMatchObject({
    status: 404,
  });
});

test("a guest cannot read a withdrawn file's words", async () => {
  const withdrawn = await uploadVersion(team.owner, {
    projectId: project.id,
    file: await createLeaflet("Internal"),
  });
  await team.owner.api.call("withdrawAsset", { params: { id: withdrawn.assetId } });
  const guest = await enterAsGuest(team, project.id);
  await expect(compareVersions(guest, { olderVersionId: withdrawn.id })).rejects.toMatchObject({
    status: 404,
  });
});
