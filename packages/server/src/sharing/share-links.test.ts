import { describe, expect, test } from "vitest";
import { createNodeClient } from "../../../../dev/scenario/client.ts";
import { createProject, createProof, uploadVersion } from "../../../../dev/scenario/proofs.ts";
import {
  createShareLink,
  enterAsGuest,
  inviteReviewer,
} from "../../../../dev/scenario/reviewers.ts";
import { createTeam, generateEmail } from "../../../../dev/scenario/team.ts";
import { listEvents } from "../../../../test/support/projects.ts";
import { inviteByMail, listReviewers } from "../../../../test/support/reviews.ts";
import { setUpTestServer } from "../../../../test/support/test-server.ts";

const GUEST = { name: "Gail Guest", email: "gail@example.com" };
const INACTIVE = { status: 410, message: "This link is no longer active" };

const server = await setUpTestServer();
const team = await createTeam(server);

async function createLink(options: { expiresAt?: string } = {}) {
  const project = await createProject(team);
  return createShareLink(team, project.id, options);
}

function enterLink(token: string, details: Partial<typeof GUEST> = GUEST) {
  return createNodeClient(server.url).call("enterAsGuest", { body: { token, ...details } });
}

function describeLink(token: string) {
  return createNodeClient(server.url).call("getReviewLink", { params: { token } });
}

test("a shared link admits a guest to its project", async () => {
  const link = await createLink();
  const session = await enterLink(link.token);

  expect(link.url).toBe(`${server.url}/review/${link.token}`);
  expect(session).toMatchObject({
    projectId: link.projectId,
    permission: "comment",
    guest: { ...GUEST, isConfirmed: false },
  });
});

test.each(["name", "email"])("a shared link refuses an entry without %s", async (field) => {
  const link = await createLink();
  await expect(enterLink(link.token, { ...GUEST, [field]: undefined })).rejects.toMatchObject({
    status: 400,
    fields: { [field]: expect.any(String) },
  });
});

test("typing the same details again makes a different guest", async () => {
  const link = await createLink();
  const [first, second] = [await enterLink(link.token), await enterLink(link.token)];
  expect(second.guest.id).not.toBe(first.guest.id);
});

test("an expired link refuses entry", async () => {
  const link = await createLink({ expiresAt: "2020-01-01T00:00:00Z" });
  await expect(enterLink(link.token)).rejects.toMatchObject(INACTIVE);
});

test("an expiry with any offset is stored as the same instant", async () => {
  const link = await createLink({ expiresAt: "2090-01-01T23:00:00+23:00" });
  expect(link.expiresAt).toBe("2090-01-01T00:00:00.000Z");
});

test("revoking a link ends the calls of a guest who has entered", async () => {
  const link = await createLink();
  const guestApi = createNodeClient(server.url, (await enterLink(link.token)).token);
  await team.owner.api.call("revokeShareLink", { params: { id: link.id } });

  const request = guestApi.call("getProject", { params: { id: link.projectId } });
  await expect(request).rejects.toMatchObject(INACTIVE);
});

test("archiving a project makes its links inactive until it is restored", async () => {
  const link = await createLink();
  const params = { id: link.projectId };
  await team.owner.api.call("archiveProject", { params });
  await expect(enterLink(link.token)).rejects.toMatchObject(INACTIVE);

  await team.owner.api.call("restoreProject", { params });
  expect(await describeLink(link.token)).toMatchObject({ state: "active" });
});

test("an inactive link reveals only whom to ask", async () => {
  const link = await createLink({ expiresAt: "2020-01-01T00:00:00Z" });
  expect(await describeLink(link.token)).toEqual({
    state: "inactive",
    senderName: team.owner.user.displayName,
    workspaceName: team.workspace.name,
  });
});

test("an unknown token answers 404", async () => {
  await expect(enterLink("unknown")).rejects.toMatchObject({ status: 404 });
});

test("a guest cannot list the project's links", async () => {
  const project = await createProject(team);
  const guest = await enterAsGuest(team, project.id);
  const request = guest.api.listAll("listShareLinks", { params: { id: project.id } });
  await expect(request).rejects.toMatchObject({ status: 403 });
});

test("the team never sees a personal link", async () => {
  const project = await createProject(team);
  const params = { id: project.id };
  const reviewer = await inviteReviewer(team, project.id);
  const { api } = team.owner;

  const responses = [
    await api.call("inviteReviewers", { params, body: { emails: [reviewer.email] } }),
    await api.listAll("listShareLinks", { params }),
    await api.listAll("listReviewers", { params }),
    await listEvents(api, project.id),
  ];
  expect(JSON.stringify(responses)).not.toContain(reviewer.reviewPath.replace("/review/", ""));
});

test("describing a link changes nothing", async () => {
  const { project } = await createProof(team);
  const token = await inviteByMail(team, project.id, generateEmail());
  await server.waitForJobs();
  const eventsBefore = await listEvents(team.owner.api, project.id);

  await describeLink(token);

  expect(await listEvents(team.owner.api, project.id)).toEqual(eventsBefore);
  expect(await listReviewers(team, project.id)).toMatchObject([{ openedAt: null }]);
});

test("a personal link's preview has the URL that its guest gets later", async () => {
  const { project, version } = await createProof(team);
  const token = await inviteByMail(team, project.id, generateEmail());
  const link = await describeLink(token);

  const guestApi = createNodeClient(server.url, (await enterLink(token, {})).token);
  const { previewUrl } = await guestApi.call("getPage", { params: { id: version.id, page: 1 } });
  expect(link).toMatchObject({ kind: "personal", preview: { previewUrl } });
});

async function createLinkWithPreview() {
  const link = await createLink();
  const version = await uploadVersion(team.owner, { projectId: link.projectId });
  return { link, version, previewUrl: (await describeLink(link.token)).preview.previewUrl };
}

describe("a shared link's preview", () => {
  test("loads before anyone has entered", async () => {
    const { previewUrl } = await createLinkWithPreview();
    expect((await fetch(previewUrl)).headers.get("Content-Type")).toMatch(/^image\//);
  });

  test("ends with the link", async () => {
    const { link, previewUrl } = await createLinkWithPreview();
    await team.owner.api.call("revokeShareLink", { params: { id: link.id } });
    expect((await fetch(previewUrl)).status).toBe(410);
  });

  test("ends when its file is withdrawn", async () => {
    const { version, previewUrl } = await createLinkWithPreview();
    await team.owner.api.call("withdrawAsset", { params: { id: version.assetId } });
    expect((await fetch(previewUrl)).status).toBe(404);
  });

  test("covers no other project's versions", async () => {
    const { version, previewUrl } = await createLinkWithPreview();
    const other = await createProof(team);
    expect((await fetch(previewUrl.replace(version.id, other.version.id))).status).toBe(404);
  });
});
