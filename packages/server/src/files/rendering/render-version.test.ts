import { getTileUrl } from "@cropmark/contract/files/tiles";
import { createRenderer } from "@cropmark/render/renderer";
import { expect, onTestFinished, test } from "vitest";
import { createProof } from "../../../../../dev/scenario/proofs.ts";
import { enterAsGuest } from "../../../../../dev/scenario/reviewers.ts";
import { createTeam } from "../../../../../dev/scenario/team.ts";
import { listEvents } from "../../../../../test/support/projects.ts";
import {
  buildPdf,
  createEndlessPage,
  createWhiteOverprintPage,
  shouldTestPressView,
} from "../../../../../test/support/render/pdf-files.ts";
import {
  expectColor,
  fetchPicture,
  PROCESS_CYAN,
  RED,
} from "../../../../../test/support/render/picture.ts";
import { buildTiff } from "../../../../../test/support/render/raster-files.ts";
import { setUpTestServer, startTestServer } from "../../../../../test/support/test-server.ts";
import { checkPressView } from "./press-view.ts";

const server = await setUpTestServer({
  renderer: createRenderer({ ghostscriptPath: "missing-gs" }),
});
const team = await createTeam(server);

async function uploadFile(content) {
  return (await createProof(team, { file: { name: "artwork", content } })).version;
}

function getPage(version, pageNumber = 1) {
  return team.owner.api.call("getPage", { params: { id: version.id, page: pageNumber } });
}

function installGhostscript() {
  const { renderer } = server.services;
  const replacement = createRenderer();
  server.services.renderer = replacement;
  onTestFinished(async () => {
    await replacement.close();
    server.services.renderer = renderer;
  });
}

test("a file that cannot be shown fails with its cause and its fix", async () => {
  const version = await uploadFile(
    await buildPdf({ pages: [{}], encryption: { userPassword: "a" } }),
  );

  const renderError = "This PDF needs a password. Export it without one and upload it again.";
  expect(version).toMatchObject({ renderState: "failed", renderError, thumbnailUrl: null });
  await expect(getPage(version)).rejects.toMatchObject({ status: 422, message: renderError });
  expect((await listEvents(team.owner.api, version.projectId)).at(-1)).toMatchObject({
    type: "version.render_failed",
    payload: { renderError },
  });
});

test("a later page fails alone, and lets guests download the original", async () => {
  const unsupportedPage = { samples: [0, 0, 0], bitDepth: 24 };
  const version = await uploadFile(buildTiff({ samples: RED }, unsupportedPage, { samples: RED }));
  const guest = await enterAsGuest(team, version.projectId);

  await expect(getPage(version, 2)).rejects.toMatchObject({ code: "render_failed" });

  expect(await getPage(version, 3)).toMatchObject({ number: 3 });
  expect(await guest.api.call("getVersion", { params: { id: version.id } })).toMatchObject({
    renderState: "ready",
    downloadUrl: expect.any(String),
  });
});

test("later pages render without being requested", async () => {
  const { id: versionId } = await uploadFile(await buildPdf({ pages: [{}, {}, {}] }));

  await server.waitForJobs();

  expect(await server.services.database("pages").where({ versionId })).toHaveLength(3);
});

test("without Ghostscript a page says that overprint is not shown", async () => {
  const version = await uploadFile(await buildPdf({ pages: [createWhiteOverprintPage()] }));

  expect(await getPage(version)).toMatchObject({ pressView: "unavailable" });
});

test.runIf(shouldTestPressView)("installing Ghostscript redraws such a page", async () => {
  const tile = { level: 0, column: 4, row: 4 };
  const version = await uploadFile(await buildPdf({ pages: [createWhiteOverprintPage()] }));
  const stalePage = await getPage(version);
  await fetchPicture(getTileUrl(stalePage, tile));

  installGhostscript();
  await checkPressView(server.services);
  await server.waitForJobs();

  const page = await getPage(version);
  expect(page.previewUrl).not.toBe(stalePage.previewUrl);
  expectColor((await fetchPicture(page.previewUrl)).getColor(), PROCESS_CYAN);
  expectColor((await fetchPicture(getTileUrl(page, tile))).getColor(), PROCESS_CYAN);
});

test("a PNG uploaded behind a 300-page PDF does not wait for it", async () => {
  const renderer = createRenderer({ processCount: 2 });
  const busyServer = await startTestServer({ renderer });
  onTestFinished(() => renderer.close().then(busyServer.stop));
  const busyTeam = await createTeam(busyServer);
  const content = await buildPdf({ pages: [{}, ...Array(299).fill(createEndlessPage())] });
  const { version: longVersion } = await createProof(busyTeam, {
    file: { name: "a.pdf", content },
  });

  const { version } = await createProof(busyTeam);

  const longPages = await busyServer.services
    .database("pages")
    .where({ versionId: longVersion.id });
  expect(longVersion).toMatchObject({ renderState: "ready", pageCount: 300 });
  expect(longPages).toHaveLength(1);
  expect(version.renderState).toBe("ready");
});
