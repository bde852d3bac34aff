import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";
import { createNodeClient } from "../../../../dev/scenario/client.ts";
import {
  CODE_PATTERN,
  extractCode,
  extractLink,
  waitForMail,
} from "../../../../dev/scenario/mail.ts";
import { createTeam, generateEmail, signUp } from "../../../../dev/scenario/team.ts";
import { setUpTestServer } from "../../../../test/support/test-server.ts";

const server = await setUpTestServer();
const api = createNodeClient(server.url);

async function requestCode(email) {
  const fromIndex = server.sentMail.length;
  await api.call("requestSignInCode", { body: { email } });
  return extractCode(await waitForMail(server, { to: email, fromIndex }));
}

function verifyCode(email, code, options?) {
  return api.call("verifySignInCode", { body: { email, code } }, options);
}

function getOtherCode(code) {
  return code === "00000000" ? "11111111" : "00000000";
}

test("a code creates an account named after the address", async () => {
  const session = await verifyCode("noor@example.com", await requestCode("noor@example.com"));

  expect(await createNodeClient(server.url, session.token).call("getProfile", {})).toMatchObject({
    email: "noor@example.com",
    displayName: "noor",
    hasPassword: false,
  });
});

test("a padded, upper-case address and a grouped code reach the same account", async () => {
  const { user } = await signUp(server);
  const code = await requestCode(user.email);

  const session = await verifyCode(
    ` ${user.email.toUpperCase()} `,
    `${code.slice(0, 4)} ${code.slice(4)}\n`,
  );

  expect(session.user).toEqual(user);
});

test("signing up again keeps the account's name", async () => {
  const { user } = await signUp(server, { displayName: "Alex Rivera" });

  const second = await signUp(server, { email: user.email, displayName: "Someone Else" });

  expect(second.user).toEqual(user);
});

test("concurrent requests redeem a code once", async () => {
  const email = generateEmail();
  const code = await requestCode(email);

  const results = await Promise.allSettled([
    verifyCode(email, code),
    verifyCode(email, code),
    verifyCode(email, code),
  ]);

  expect(results.filter(({ status }) => status === "fulfilled")).toHaveLength(1);
});

test("a retry after a lost reply gets the same session", async () => {
  const email = generateEmail();
  const code = await requestCode(email);
  const options = { idempotencyKey: randomUUID() };

  expect(await verifyCode(email, code, options)).toEqual(await verifyCode(email, code, options));
});

test.each([
  { wrongCount: 4, expected: "fulfilled" },
  { wrongCount: 5, expected: "rejected" },
])("the right code after $wrongCount wrong ones is $expected", async ({ wrongCount, expected }) => {
  const email = generateEmail();
  const code = await requestCode(email);
  await Promise.allSettled(
    Array.from({ length: wrongCount }, () => verifyCode(email, getOtherCode(code))),
  );

  const [result] = await Promise.allSettled([verifyCode(email, code)]);

  expect(result.status).toBe(expected);
});

test("an expired code is refused", async () => {
  const email = generateEmail();
  const code = await requestCode(email);
  await server.services.database.raw(
    "update verification_codes set expires_at = expires_at - interval '10 minutes' where address = ?",
    [email],
  );

  await expect(verifyCode(email, code)).rejects.toMatchObject({ status: 401, code: "wrong_code" });
});

test("a code is refused for another address", async () => {
  const otherEmail = generateEmail();
  await requestCode(otherEmail);

  await expect(verifyCode(otherEmail, await requestCode(generateEmail()))).rejects.toMatchObject({
    code: "wrong_code",
  });
});

test("the eleventh code in an hour is refused, and the tenth still works", async () => {
  const email = generateEmail();
  let code;
  for (let count = 0; count < 10; count += 1) code = await requestCode(email);

  await expect(requestCode(email)).rejects.toMatchObject({ status: 429 });
  await expect(verifyCode(email, code)).resolves.toMatchObject({ user: { email } });
});

test("the mailed link carries the code and the return path", async () => {
  const body = {
    email: "a+b@example.com",
    intent: "sign-up",
    next: "/projects/1?tab=files",
  } as const;

  await api.call("requestSignInCode", { body });
  const mail = await waitForMail(server, { to: body.email });

  const link = new URL(extractLink(mail));
  expect(link.origin + link.pathname).toBe(`${server.url}/sign-in/code`);
  expect(Object.fromEntries(link.searchParams)).toEqual({ ...body, code: extractCode(mail) });
});

test.each(["https://example.org", "//example.org", "/\\example.org", "/\t/example.org"])(
  "the return path %j is refused",
  async (next) => {
    const request = api.call("requestSignInCode", { body: { email: generateEmail(), next } });

    await expect(request).rejects.toMatchObject({ status: 400 });
  },
);

describe("with sign-up closed", async () => {
  const closedServer = await setUpTestServer({ environment: { SIGN_UP: "invited" } });
  // The server's first account needs no invitation.
  const { owner, workspace } = await createTeam(closedServer);

  test("an uninvited address is mailed an explanation and no code", async () => {
    const email = generateEmail();

    await createNodeClient(closedServer.url).call("requestSignInCode", { body: { email } });
    const mail = await waitForMail(closedServer, { to: email });

    expect(mail.subject).toBe("You need an invitation to join Cropmark");
    expect(mail.text).not.toMatch(CODE_PATTERN);
  });

  test("an invited address can sign up", async () => {
    const email = generateEmail();
    await owner.api.call("inviteMember", { params: { id: workspace.id }, body: { email } });

    await expect(signUp(closedServer, { email })).resolves.toMatchObject({ user: { email } });
  });

  test("an existing account can sign in", async () => {
    const session = await signUp(closedServer, { email: owner.user.email });

    expect(session.user).toEqual(owner.user);
  });
});
