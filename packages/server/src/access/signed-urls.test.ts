import { getTileUrl } from "@cropmark/contract/files/tiles";
import { expect, test } from "vitest";
import { createNodeClient } from "../../../../dev/scenario/client.ts";
import { createProof } from "../../../../dev/scenario/proofs.ts";
import { createTeam } from "../../../../dev/scenario/team.ts";
import { createPdf } from "../../../../test/support/artwork.ts";
import { setUpTestServer } from "../../../../test/support/test-server.ts";

const PASSWORD = "correct horse battery";

const server = await setUpTestServer();
const publicApi = createNodeClient(server.url);
const team = await createTeam(server, { password: PASSWORD });
const file = { name: "label.pdf", content: await createPdf() };
const { project, version } = await createProof(team, { file });
const report = await team.owner.api.call("createReport", { params: { id: project.id } });

function logIn() {
  return publicApi.call("logIn", { body: { email: team.owner.user.email, password: PASSWORD } });
}

async function listMediaUrls({ token }) {
  const api = createNodeClient(server.url, token);
  const page = await api.call("getPage", { params: { id: version.id, page: 1 } });
  const { downloadUrl } = await api.call("getVersion", { params: { id: version.id } });
  const { url, pageUrlTemplate } = await api.call("getReport", { params: { id: report.id } });
  return [
    page.thumbnailUrl,
    page.previewUrl,
    getTileUrl(page, { level: 0, column: 0, row: 0 }),
    downloadUrl,
    url,
    pageUrlTemplate.replace("{page}", "1"),
  ];
}

async function fetchStatuses(urls) {
  const responses = await Promise.all(urls.map((url) => fetch(url)));
  return new Set(responses.map(({ status }) => status));
}

test("a token refresh changes no media URL", async () => {
  const session = await logIn();
  const urls = await listMediaUrls(session);

  const body = { refreshToken: session.refreshToken };
  expect(await listMediaUrls(await publicApi.call("refreshSession", { body }))).toEqual(urls);
});

test("signing out ends the media URLs of that device alone", async () => {
  const session = await logIn();
  const urls = await listMediaUrls(session);
  const otherDeviceUrls = await listMediaUrls(team.owner);

  await publicApi.call("logOut", { body: { refreshToken: session.refreshToken } });

  expect(await fetchStatuses(urls)).toEqual(new Set([401]));
  expect(await fetchStatuses(otherDeviceUrls)).toEqual(new Set([200]));
});

test("a password change ends the media URLs of other devices", async () => {
  const urls = await listMediaUrls(await logIn());

  const body = { currentPassword: PASSWORD, password: PASSWORD };
  await team.owner.api.call("changePassword", { body });

  expect(await fetchStatuses(urls)).toEqual(new Set([401]));
});
