import { beforeEach, describe, expect, test } from "vitest";
import { createProof, uploadVersion } from "../../../../dev/scenario/proofs.ts";
import { enterAsGuest } from "../../../../dev/scenario/reviewers.ts";
import { createTeam } from "../../../../dev/scenario/team.ts";
import { createPng } from "../../../../test/support/artwork.ts";
import { listEvents } from "../../../../test/support/projects.ts";
import { setUpTestServer } from "../../../../test/support/test-server.ts";

const server = await setUpTestServer();
const team = await createTeam(server);
const { api } = team.owner;
let projectId, version, params;

beforeEach(async () => {
  ({ version } = await createProof(team));
  projectId = version.projectId;
  params = { id: version.assetId };
});

test("the history lists every version, newest first", async () => {
  const latest = await uploadVersion(team.owner, { projectId, assetId: version.assetId });

  expect(await api.listAll("listVersions", { params })).toMatchObject([
    { id: latest.id, number: 2 },
    { id: version.id, number: 1 },
  ]);
});

test("a line break in a file's name stays out of its title, which the log quotes", async () => {
  const file = { name: "back\nlabel.png", content: await createPng() };

  const { id } = await uploadVersion(team.owner, { projectId, file });

  expect(await api.listAll("listAssets", { params: { id: projectId } })).toContainEqual(
    expect.objectContaining({ currentVersionId: id, title: "back label.png" }),
  );
});

test("renaming changes the title, not the uploaded file's name, and logs both titles", async () => {
  const asset = await api.call("renameAsset", { params, body: { title: " Front " } });

  expect(asset).toMatchObject({ title: "Front", currentVersion: { fileName: "label.png" } });
  expect((await listEvents(api, projectId)).at(-1)).toMatchObject({
    type: "asset.renamed",
    payload: { assetTitle: "Front", previousTitle: "label.png" },
  });
});

describe("a withdrawn file", () => {
  test("stays in the team's list with its history", async () => {
    await api.call("withdrawAsset", { params });

    const assets = await api.listAll("listAssets", { params: { id: projectId } });
    expect(assets).toMatchObject([
      { withdrawnAt: expect.any(String), currentVersion: { id: version.id } },
    ]);
  });

  test("disappears for a guest, even through URLs that they already hold", async () => {
    const guest = await enterAsGuest(team, projectId);
    const { thumbnailUrl } = await guest.api.call("getVersion", { params: { id: version.id } });

    await api.call("withdrawAsset", { params });

    expect(await guest.api.listAll("listAssets", { params: { id: projectId } })).toEqual([]);
    await expect(guest.api.call("listVersions", { params })).rejects.toMatchObject({ status: 404 });
    expect((await fetch(thumbnailUrl)).status).toBe(404);
  });

  test("takes no new version", async () => {
    await api.call("withdrawAsset", { params });

    const upload = uploadVersion(team.owner, { projectId, assetId: version.assetId });

    await expect(upload).rejects.toMatchObject({ status: 409 });
  });

  test("is logged once, however often it is withdrawn", async () => {
    await api.call("withdrawAsset", { params });
    await api.call("withdrawAsset", { params });

    const events = await listEvents(api, projectId);
    expect(events.filter((event) => event.type === "asset.withdrawn")).toHaveLength(1);
  });
});
