import sharp from "sharp";
import { describe, expect, test } from "vitest";
import { createNodeClient } from "../../../../dev/scenario/client.ts";
import { extractCode, waitForMail } from "../../../../dev/scenario/mail.ts";
import { createProject } from "../../../../dev/scenario/proofs.ts";
import { addMember, createTeam, generateEmail, signUp } from "../../../../dev/scenario/team.ts";
import { setUpTestServer } from "../../../../test/support/test-server.ts";
import { createGatewaySmsSender } from "../sms/gateway-sender.ts";

const server = await setUpTestServer({
  smsSender: createGatewaySmsSender("{number}@sms.example.com", {
    send: async (message) => void server.sentMail.push(message),
  }),
});
const anonymous = createNodeClient(server.url);

async function uploadPhoto({ api }) {
  const photo = await sharp({ create: { width: 40, height: 20, channels: 3, background: "teal" } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  return api.upload("uploadAvatar", { file: { name: "me.jpg", source: new Blob([photo]) } });
}

async function requestPhoneCode({ api }, phoneNumber) {
  const fromIndex = server.sentMail.length;
  await api.call("requestPhoneCode", { body: { phoneNumber } });
  return extractCode(await waitForMail(server, { to: "447700900123@sms.example.com", fromIndex }));
}

describe("avatar", () => {
  test("a photo is served upright and without its metadata", async () => {
    const { avatarUrl } = await uploadPhoto(await signUp(server));

    const { width, height, exif } = await sharp(
      await (await fetch(avatarUrl)).arrayBuffer(),
    ).metadata();

    expect({ width, height, exif }).toEqual({ width: 20, height: 40, exif: undefined });
  });

  test("a replaced picture is deleted", async () => {
    const account = await signUp(server);
    const first = await uploadPhoto(account);

    await uploadPhoto(account);
    await server.waitForJobs();

    expect((await fetch(first.avatarUrl)).status).toBe(404);
  });

  test("a file that is not a picture is refused, and the present picture stays", async () => {
    const account = await signUp(server);
    const profile = await uploadPhoto(account);

    const upload = account.api.upload("uploadAvatar", {
      file: { name: "me.jpg", source: new Blob(["text"]) },
    });

    await expect(upload).rejects.toMatchObject({ status: 415 });
    expect(await account.api.call("getProfile", {})).toEqual(profile);
  });
});

describe("phone", () => {
  test.each(["+44 7700 900123", "0044 (0)7700-900.123", "\u202A+44\u00A07700\u2011900123\u202C"])(
    "%j is confirmed as +447700900123",
    async (phoneNumber) => {
      const account = await signUp(server);
      const code = await requestPhoneCode(account, phoneNumber);

      const profile = await account.api.call("confirmPhone", { body: { phoneNumber, code } });

      expect(profile.phoneNumber).toBe("+447700900123");
    },
  );

  test("a number without a country code is refused with the cause", async () => {
    await expect(requestPhoneCode(await signUp(server), "07700 900123")).rejects.toMatchObject({
      fields: { phoneNumber: expect.stringContaining("country code") },
    });
  });

  test("a code confirms only the number that it was sent to", async () => {
    const account = await signUp(server);
    const code = await requestPhoneCode(account, "+447700900123");

    const confirmation = account.api.call("confirmPhone", {
      body: { phoneNumber: "+447700900999", code },
    });

    await expect(confirmation).rejects.toMatchObject({ code: "wrong_code" });
  });

  test("a code texted to the confirmed number signs in", async () => {
    const account = await signUp(server);
    const { email } = account.user;
    const phoneNumber = "+447700900123";
    await account.api.call("confirmPhone", {
      body: { phoneNumber, code: await requestPhoneCode(account, phoneNumber) },
    });
    const fromIndex = server.sentMail.length;

    await anonymous.call("requestSignInCode", { body: { email, channel: "sms" } });

    const code = extractCode(
      await waitForMail(server, { to: "447700900123@sms.example.com", fromIndex }),
    );
    expect(await anonymous.call("verifySignInCode", { body: { email, code } })).toMatchObject({
      user: account.user,
    });
  });

  test("the code is mailed when the address has no confirmed number", async () => {
    const email = generateEmail();

    await anonymous.call("requestSignInCode", { body: { email, channel: "sms" } });

    expect((await waitForMail(server, { to: email })).subject).toBe("Sign in to Cropmark");
  });
});

describe("deleting an account", () => {
  test("ends its sign-in and its memberships", async () => {
    const team = await createTeam(server);
    const credentials = { email: generateEmail(), password: "correct horse battery" };
    const member = await addMember(team, credentials);

    await member.api.call("deleteAccount", {});

    await expect(member.api.call("getProfile", {})).rejects.toMatchObject({ status: 401 });
    await expect(anonymous.call("logIn", { body: credentials })).rejects.toMatchObject({
      status: 401,
    });
    expect(
      await team.owner.api.listAll("listMembers", { params: { id: team.workspace.id } }),
    ).toMatchObject([{ role: "owner" }]);
  });

  test("keeps its name on what it wrote", async () => {
    const team = await createTeam(server);
    const member = await addMember(team, { displayName: "Sam Okafor" });
    const params = { id: (await createProject(team)).id };
    await member.api.call("createComment", { params, body: { body: "Check the bleed" } });

    await member.api.call("deleteAccount", {});

    expect(await team.owner.api.listAll("listComments", { params })).toMatchObject([
      { authorName: "Sam Okafor" },
    ]);
  });

  test("frees its address for an account that inherits nothing", async () => {
    const member = await addMember(await createTeam(server));
    await member.api.call("deleteAccount", {});

    const successor = await signUp(server, { email: member.user.email });

    expect(successor.user.id).not.toBe(member.user.id);
    expect(await successor.api.listAll("listWorkspaces", {})).toEqual([]);
  });

  test("is refused for the owner of a workspace that has other members", async () => {
    const team = await createTeam(server);
    const member = await addMember(team);

    await expect(team.owner.api.call("deleteAccount", {})).rejects.toMatchObject({ status: 409 });

    expect(
      await member.api.listAll("listMembers", { params: { id: team.workspace.id } }),
    ).toHaveLength(2);
  });

  test("ends the links of a workspace that has no other member", async () => {
    const team = await createTeam(server);
    const params = { id: (await createProject(team)).id };
    const { token } = await team.owner.api.call("createShareLink", {
      params,
      body: { permission: "view" },
    });

    await team.owner.api.call("deleteAccount", {});

    const entry = anonymous.call("enterAsGuest", {
      body: { token, name: "Noor", email: generateEmail() },
    });
    await expect(entry).rejects.toMatchObject({ status: 410 });
  });

  test("erases the integration secrets of a workspace that has no other member", async () => {
    const { owner, workspace } = await createTeam(server);
    const { id } = await owner.api.call("createIntegration", {
      params: { id: workspace.id },
      body: { kind: "store", config: { platform: "shopify", secret: "signing-secret" } },
    });

    await owner.api.call("deleteAccount", {});

    const integration = await server.services.database("integrations").where({ id }).first();
    expect(integration).toMatchObject({ active: false, encryptedSetup: null });
  });
});
