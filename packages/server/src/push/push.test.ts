import { randomUUID } from "node:crypto";
import { afterAll, beforeEach, expect, test } from "vitest";
import { createProject } from "../../../../dev/scenario/proofs.ts";
import { addMember, createTeam } from "../../../../dev/scenario/team.ts";
import { startPushProviders } from "../../../../test/support/stand-ins/push-providers.ts";
import { setUpTestServer } from "../../../../test/support/test-server.ts";
import { phoneAppSettingsSchema } from "../phone-app-settings.ts";
import { getPushSenders } from "./senders.ts";

const FINGERPRINT = Array(32).fill("AB").join(":");

const providers = await startPushProviders();
afterAll(() => providers.stop());
const server = await setUpTestServer({
  environment: {
    ...providers.environment,
    ANDROID_APP_ID: "com.example.proofs",
    ANDROID_CERT_SHA256: FINGERPRINT.toLowerCase(),
  },
});
let team, project, sam, deviceToken;

beforeEach(async () => {
  team = await createTeam(server);
  sam = await addMember(team);
  project = await createProject(team);
  deviceToken = randomUUID();
});

function registerDevice(account, platform) {
  return account.api.call("registerPushDevice", { body: { platform, deviceToken } });
}

/** Mentions Sam, and returns the messages that reached the providers. */
async function mentionSam(body = "@Sam check") {
  await team.owner.api.call("createComment", { params: { id: project.id }, body: { body } });
  await server.waitForJobs();
  return providers.messages.splice(0);
}

async function fetchWellKnown(name) {
  return (await fetch(`${server.url}/.well-known/${name}`)).json();
}

test("push is off without credentials", () => {
  expect(getPushSenders(phoneAppSettingsSchema.parse({})).size).toBe(0);
});

test("an incomplete set of credentials names the missing variable", () => {
  const { error } = phoneAppSettingsSchema.safeParse({
    ...providers.environment,
    APNS_KEY_ID: undefined,
  });
  expect(error.issues).toMatchObject([{ path: ["APNS_KEY_ID"] }]);
});

test("a mention reaches an iPhone through APNs", async () => {
  await registerDevice(sam, "ios");
  expect(await mentionSam()).toMatchObject([
    {
      url: `/3/device/${deviceToken}`,
      headers: { "apns-topic": "com.example.proofs", "apns-push-type": "alert" },
      token: {
        protectedHeader: { alg: "ES256", kid: "KEY1234567" },
        payload: { iss: "A1B2C3D4E5", iat: expect.any(Number) },
      },
      body: {
        aps: { alert: { title: "Alex Moreau mentioned you", body: "Spring label: @Sam check" } },
        body: { path: expect.stringContaining(`/projects/${project.id}?tab=discussion`) },
      },
    },
  ]);
});

test("a mention reaches an Android phone through FCM", async () => {
  await registerDevice(sam, "android");
  const [{ url, body }] = await mentionSam();

  expect(url).toBe("/v1/projects/example-proofs/messages:send");
  expect(body.message).toMatchObject({
    token: deviceToken,
    data: { title: "Alex Moreau mentioned you", message: "Spring label: @Sam check" },
  });
  expect(JSON.parse(body.message.data.body).path).toContain(`/projects/${project.id}`);
});

test("one FCM access token serves many messages", async () => {
  await registerDevice(sam, "android");
  await mentionSam();
  await mentionSam();
  expect(providers.assertions).toMatchObject([
    { iss: "push@example.com", scope: "https://www.googleapis.com/auth/firebase.messaging" },
  ]);
});

test("a provider's outage is retried", async () => {
  await registerDevice(sam, "ios");
  providers.failures.push({ status: 503, body: { reason: "ServiceUnavailable" } });
  await mentionSam();
  await server.runScheduledJobs();
  expect(providers.messages.splice(0)).toHaveLength(1);
});

test.each([
  ["ios", { status: 410, body: { reason: "Unregistered" } }],
  ["android", { status: 404, body: { error: { details: [{ errorCode: "UNREGISTERED" }] } } }],
])("an unregistered %s device is deleted", async (platform, failure) => {
  await registerDevice(sam, platform);
  providers.failures.push(failure);
  expect(await mentionSam()).toHaveLength(1);
  expect(await mentionSam()).toEqual([]);
});

test("signing out stops a device's notifications", async () => {
  await registerDevice(sam, "ios");
  await sam.api.call("logOut", { body: { refreshToken: sam.refreshToken } });
  expect(await mentionSam()).toEqual([]);
});

test("a device that another account registers stops receiving the first account's", async () => {
  await registerDevice(sam, "ios");
  await registerDevice(team.owner, "ios");
  expect(await mentionSam()).toEqual([]);
});

test("the iOS app-link file names the configured app", async () => {
  const { applinks } = await fetchWellKnown("apple-app-site-association");
  expect(applinks.details).toEqual([
    {
      appIDs: ["A1B2C3D4E5.com.example.proofs"],
      components: expect.arrayContaining([{ "/": "/review/*" }]),
    },
  ]);
});

test("the Android app-link file names the configured app", async () => {
  expect(await fetchWellKnown("assetlinks.json")).toMatchObject([
    { target: { package_name: "com.example.proofs", sha256_cert_fingerprints: [FINGERPRINT] } },
  ]);
});
