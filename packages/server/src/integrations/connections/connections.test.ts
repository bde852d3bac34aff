import { expect, test } from "vitest";
import { createProof } from "../../../../../dev/scenario/proofs.ts";
import { addMember, createTeam } from "../../../../../dev/scenario/team.ts";
import {
  connectShopify,
  createApiKey,
  createIntegration,
  getIntegration,
} from "../../../../../test/support/integrations.ts";
import { STAND_IN_ENVIRONMENT } from "../../../../../test/support/stand-ins/http-stand-in.ts";
import { setUpTestServer } from "../../../../../test/support/test-server.ts";

const server = await setUpTestServer({ environment: STAND_IN_ENVIRONMENT });
const FORBIDDEN = { status: 403 };

test("no secret appears in the list, in the events or unencrypted in its table", async () => {
  const team = await createTeam(server);
  const typedSecret = "typed-secret-0123456789";
  const url = `${server.url}/${typedSecret}`;
  const key = await createApiKey(team);
  const outgoing = await createIntegration(team, "automation", {
    url,
    headerName: "X-Key",
    headerValue: typedSecret,
  });
  const incoming = await createIntegration(team, "automation", { direction: "in" });
  await createIntegration(team, "chat", { service: "slack", url });
  await connectShopify(team, {
    secret: typedSecret,
    storeUrl: server.url,
    clientId: typedSecret,
    clientSecret: typedSecret,
    accessToken: typedSecret,
  });

  const { database } = server.services;
  const listed = await team.owner.api.listAll("listIntegrations", { params: team.workspace });
  const visibleText = JSON.stringify([
    listed,
    await database("integrations"),
    await database("activityEvents"),
  ]);
  expect(listed[0]?.maskedSecrets).toEqual({ token: `••••${key.secret!.slice(-4)}` });
  for (const secret of [
    typedSecret,
    key.secret,
    outgoing.secret,
    incoming.webhookUrl!.split("/").at(-1),
  ]) {
    expect(visibleText).not.toContain(secret);
  }
});

test("a member can neither list nor create integrations", async () => {
  const team = await createTeam(server);
  const memberTeam = { ...team, owner: await addMember(team) };

  await expect(getIntegration(memberTeam, team.workspace)).rejects.toMatchObject(FORBIDDEN);
  await expect(createApiKey(memberTeam)).rejects.toMatchObject(FORBIDDEN);
});

test("a read key reads, and its last use shows", async () => {
  const team = await createTeam(server);
  const key = await createApiKey(team, { access: "read" });

  expect(await key.api.listAll("listProjects", { params: team.workspace })).toEqual([]);
  expect((await getIntegration(team, key))?.lastUsedAt).toEqual(expect.any(String));
});

test("a read key cannot write", async () => {
  const team = await createTeam(server);
  const { api } = await createApiKey(team, { access: "read" });

  await expect(
    api.call("createProject", { params: team.workspace, body: { name: "Flyer" } }),
  ).rejects.toMatchObject(FORBIDDEN);
});

test("no key decides, or manages members or integrations", async () => {
  const team = await createTeam(server);
  const { api } = await createApiKey(team);
  const { project, version } = await createProof(team);
  const params = team.workspace;

  await expect(
    api.call("createDecision", {
      params: project,
      body: { versionId: version.id, kind: "approved" },
    }),
  ).rejects.toMatchObject(FORBIDDEN);
  await expect(
    api.call("inviteMember", { params, body: { email: "new@example.com" } }),
  ).rejects.toMatchObject(FORBIDDEN);
  await expect(
    api.call("createIntegration", { params, body: { kind: "api_key", config: { name: "Copy" } } }),
  ).rejects.toMatchObject(FORBIDDEN);
});

test("a key does not see another workspace", async () => {
  const { api } = await createApiKey(await createTeam(server));
  const { workspace } = await createTeam(server);

  await expect(api.call("listWorkspaceEvents", { params: workspace })).rejects.toMatchObject({
    status: 404,
  });
});

test("a revoked key gets 401 and cannot be switched back on", async () => {
  const team = await createTeam(server);
  const key = await createApiKey(team);
  await team.owner.api.call("revokeIntegration", { params: key });

  await expect(
    team.owner.api.call("updateIntegration", { params: key, body: {} }),
  ).rejects.toMatchObject({ status: 404 });
  await expect(key.api.call("getOwnApiKey", {})).rejects.toMatchObject({
    status: 401,
    message: "This API key is unknown or was revoked",
  });
});

test("an edit keeps the secrets that it leaves out", async () => {
  const team = await createTeam(server);
  const store = await connectShopify(team, { storeUrl: server.url, accessToken: "token" });
  const edited = await team.owner.api.call("updateIntegration", {
    params: store,
    body: { config: { autoSend: true } },
  });

  expect(edited).toMatchObject({ config: { autoSend: true }, maskedSecrets: store.maskedSecrets });
});

test("saved credentials do not follow an integration to another server", async () => {
  const team = await createTeam(server);
  const store = await connectShopify(team, { storeUrl: server.url, accessToken: "token" });
  const edit = team.owner.api.call("updateIntegration", {
    params: store,
    body: { config: { storeUrl: "https://shop.invalid" } },
  });

  await expect(edit).rejects.toMatchObject({
    fields: { "config.clientSecret": expect.any(String) },
  });
});

test("a private address that the operator has not listed is refused beside its field", async () => {
  const url = server.url.replace("127.0.0.1", "localhost");
  const creation = createIntegration(await createTeam(server), "chat", {
    service: "mattermost",
    url,
  });

  await expect(creation).rejects.toMatchObject({
    fields: { "config.url": expect.stringContaining("OUTBOUND_ALLOW") },
  });
});

test("an API key cannot take a person's id, and with it their comments", async () => {
  const { owner, workspace } = await createTeam(server);
  const creation = owner.api.call(
    "createIntegration",
    { params: { id: workspace.id }, body: { kind: "api_key", config: { name: "Orders" } } },
    { idempotencyKey: owner.user.id },
  );
  await expect(creation).rejects.toMatchObject({ status: 409 });
});
