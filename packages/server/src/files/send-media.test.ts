import { existsSync } from "node:fs";
import { getTileUrl } from "@cropmark/contract/files/tiles";
import contentDisposition from "content-disposition";
import { describe, expect, test } from "vitest";
import { createNodeClient } from "../../../../dev/scenario/client.ts";
import { createProof } from "../../../../dev/scenario/proofs.ts";
import { createShareLink, enterAsGuest } from "../../../../dev/scenario/reviewers.ts";
import { createTeam } from "../../../../dev/scenario/team.ts";
import { createPdf } from "../../../../test/support/artwork.ts";
import { expectColor, fetchPicture } from "../../../../test/support/render/picture.ts";
import { setUpTestServer } from "../../../../test/support/test-server.ts";

const file = { name: "中文 ü #1 50%.pdf", content: await createPdf({ pageCount: 3 }) };
const server = await setUpTestServer();
const team = await createTeam(server);
const { api } = team.owner;
const { version } = await createProof(team, { file });
const page = await api.call("getPage", { params: { id: version.id, page: 3 } });

async function enterThroughLink(options = {}) {
  const link = await createShareLink(team, version.projectId, { permission: "view", ...options });
  const entry = { token: link.token, name: "Gail", email: "gail@example.com" };
  const { token } = await createNodeClient(server.url).call("enterAsGuest", { body: entry });
  const guestApi = createNodeClient(server.url, token);
  return { link, ...(await guestApi.call("getVersion", { params: { id: version.id } })) };
}

describe("pages", () => {
  test("a page has its size and a preview", async () => {
    expect(page).toMatchObject({ number: 3, width: 300, height: 200 });
    expect(await fetchPicture(page.previewUrl)).toMatchObject({ width: 2048, height: 1365 });
  });

  test("a preview's URL is stable and cacheable", async () => {
    const { previewUrl } = await api.call("getPage", { params: { id: version.id, page: 3 } });

    const { headers } = await fetch(previewUrl);
    expect(previewUrl).toBe(page.previewUrl);
    expect(headers.get("Cache-Control")).toBe("private, max-age=31536000, immutable");
    expect(headers.get("Content-Type")).toBe("image/png");
  });

  test("the list of thumbnails continues from its cursor", async () => {
    const params = { id: version.id };
    const { nextCursor } = await api.call("listPages", { params, query: { limit: 2 } });

    const list = await api.call("listPages", { params, query: { cursor: nextCursor } });

    expect(list).toEqual({
      items: [{ number: 3, thumbnailUrl: page.thumbnailUrl }],
      nextCursor: null,
    });
  });

  test.each([0, 4])("page %i does not exist", async (pageNumber) => {
    const request = api.call("getPage", { params: { id: version.id, page: pageNumber } });

    await expect(request).rejects.toMatchObject({ status: 404 });
  });
});

describe("tiles", () => {
  test("the last tile holds the page's bottom right corner", async () => {
    const tile = await fetchPicture(getTileUrl(page, { level: 0, column: 19, row: 13 }));

    expect(tile).toMatchObject({ width: 272, height: 11 });
    expectColor(tile.getColor(), [51, 102, 204]);
  });

  test("a tile is cached", async () => {
    await fetchPicture(getTileUrl(page, { level: 1, column: 2, row: 3 }));

    const key = `tiles/${version.id}/3-not_needed/1-2-3`;
    const filePath = await server.services.storage.getLocalPath(key);
    await expect.poll(() => existsSync(filePath)).toBe(true);
  });

  test.each([
    { level: 0, column: 20, row: 0 },
    { level: 3, column: 0, row: 0 },
    { level: 0, column: 0, row: -1 },
  ])("%o is outside the grid", async (tile) => {
    expect((await fetch(getTileUrl(page, tile))).status).toBe(404);
  });
});

describe("downloads", () => {
  test("the original is an attachment with its bytes and its name", async () => {
    const response = await fetch(version.downloadUrl);

    const disposition = contentDisposition.parse(response.headers.get("Content-Disposition"));
    expect(disposition).toMatchObject({ type: "attachment", parameters: { filename: file.name } });
    expect(Buffer.from(await response.arrayBuffer())).toEqual(file.content);
  });

  test("a guest gets none from a link that forbids them", async () => {
    const { downloadUrl, thumbnailUrl } = await enterThroughLink({ allowDownload: false });

    const response = await fetch(thumbnailUrl.replace("pages/1/thumbnail", "download"));

    expect(downloadUrl).toBeUndefined();
    expect(response.status).toBe(401);
  });

  test("a guest gets one from a link that allows them", async () => {
    const { downloadUrl } = await enterThroughLink({ allowDownload: true });

    expect((await fetch(downloadUrl)).status).toBe(200);
  });

  test("a guest gets one when the preview failed", async () => {
    const content = Buffer.from("%PDF-1.7 and nothing else");
    const proof = await createProof(team, { file: { name: "broken.pdf", content } });
    const guest = await enterAsGuest(team, proof.project.id);

    const { downloadUrl } = await guest.api.call("getVersion", {
      params: { id: proof.version.id },
    });

    expect(await (await fetch(downloadUrl)).text()).toBe(content.toString());
  });
});

test("revoking a link ends the URLs that its guests hold", async () => {
  const { link, thumbnailUrl } = await enterThroughLink();

  await api.call("revokeShareLink", { params: { id: link.id } });

  expect((await fetch(thumbnailUrl)).status).toBe(410);
});
