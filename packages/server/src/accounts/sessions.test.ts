import { describe, expect, test } from "vitest";
import { createNodeClient } from "../../../../dev/scenario/client.ts";
import { generateEmail, signUp } from "../../../../dev/scenario/team.ts";
import { setUpTestServer } from "../../../../test/support/test-server.ts";
import { hashToken } from "../crypto/tokens.ts";
import { deleteExpiredCredentials } from "./expired-credentials.ts";

const PASSWORD = "correct horse battery";

const server = await setUpTestServer();
const { database } = server.services;
const api = createNodeClient(server.url);

function logIn(email, password = PASSWORD) {
  return api.call("logIn", { body: { email, password } });
}

function refreshSession({ refreshToken }) {
  return api.call("refreshSession", { body: { refreshToken } });
}

function getProfile({ token }) {
  return createNodeClient(server.url, token).call("getProfile", {});
}

function expireTokens(...tokens) {
  return database("sessionTokens")
    .whereIn("tokenHash", tokens.map(hashToken))
    .update({ expiresAt: "2000-01-01T00:00:00Z" });
}

describe("passwords", () => {
  test("a password signs in however its accents are encoded", async () => {
    const { user } = await signUp(server, { password: "crème brûlée".normalize("NFC") });

    expect((await logIn(user.email, "crème brûlée".normalize("NFD"))).user).toEqual(user);
  });

  test.each([
    [
      "a wrong password",
      async () => (await signUp(server, { password: "another one" })).user.email,
    ],
    ["an account without a password", async () => (await signUp(server)).user.email],
    ["an unknown address", async () => generateEmail()],
  ])("%s gets the same refusal", async (_name, getEmail) => {
    await expect(logIn(await getEmail())).rejects.toMatchObject({
      status: 401,
      message: "Wrong e-mail or password",
    });
  });

  test("ten failures block the address, and successes do not count", async () => {
    const { user } = await signUp(server, { password: PASSWORD });
    for (let count = 0; count < 10; count += 1) {
      await logIn(user.email);
      await expect(logIn(user.email, "wrong")).rejects.toMatchObject({ status: 401 });
    }

    await expect(logIn(user.email)).rejects.toMatchObject({ status: 429 });
  });

  test("a reset replaces the password and ends the other sessions", async () => {
    const first = await signUp(server, { password: PASSWORD });

    await signUp(server, { email: first.user.email, password: "a new password" });

    await expect(getProfile(first)).rejects.toMatchObject({ status: 401 });
    await expect(refreshSession(first)).rejects.toMatchObject({ status: 401 });
    await expect(logIn(first.user.email)).rejects.toMatchObject({ status: 401 });
    await expect(logIn(first.user.email, "a new password")).resolves.toMatchObject({
      user: first.user,
    });
  });

  test("a change keeps the caller's session and ends the others", async () => {
    const account = await signUp(server, { password: PASSWORD });
    const otherSession = await logIn(account.user.email);

    await account.api.call("changePassword", {
      body: { currentPassword: PASSWORD, password: "a new password" },
    });

    await expect(getProfile(account)).resolves.toMatchObject(account.user);
    await expect(getProfile(otherSession)).rejects.toMatchObject({ status: 401 });
  });

  test("a change needs the current password", async () => {
    const account = await signUp(server, { password: PASSWORD });

    const change = account.api.call("changePassword", {
      body: { currentPassword: "wrong", password: "a new password" },
    });

    await expect(change).rejects.toMatchObject({
      fields: { currentPassword: "This isn’t your current password" },
    });
  });
});

describe("tokens", () => {
  test("a refresh replaces an expired access token", async () => {
    const account = await signUp(server);
    await expireTokens(account.token);

    await expect(getProfile(account)).rejects.toMatchObject({ code: "unauthenticated" });
    await expect(getProfile(await refreshSession(account))).resolves.toMatchObject(account.user);
  });

  test("two tabs that refresh at once both stay signed in", async () => {
    const account = await signUp(server);

    const tabs = await Promise.all([refreshSession(account), refreshSession(account)]);

    for (const tab of tabs)
      await expect(refreshSession(tab)).resolves.toMatchObject({ user: account.user });
  });

  test("a refresh token ends once its replacement is used", async () => {
    const account = await signUp(server);

    await refreshSession(await refreshSession(account));

    await expect(refreshSession(account)).rejects.toMatchObject({ status: 401 });
  });

  test("an access token is not a refresh token", async () => {
    const { token } = await signUp(server);

    await expect(refreshSession({ refreshToken: token })).rejects.toMatchObject({ status: 401 });
  });

  test("signing out ends that session alone", async () => {
    const account = await signUp(server, { password: PASSWORD });
    const otherSession = await logIn(account.user.email);

    await api.call("logOut", { body: { refreshToken: account.refreshToken } });

    await expect(getProfile(account)).rejects.toMatchObject({ status: 401 });
    await expect(getProfile(otherSession)).resolves.toMatchObject(account.user);
  });

  test("clean-up deletes a session only after its last token has expired", async () => {
    const [idle, expired] = await Promise.all([signUp(server), signUp(server)]);
    await expireTokens(idle.token, expired.token, expired.refreshToken);

    await deleteExpiredCredentials(server.services);

    const sessions = await database("sessions")
      .whereIn("userId", [idle.user.id, expired.user.id])
      .select("userId");
    expect(sessions).toEqual([{ userId: idle.user.id }]);
  });
});
