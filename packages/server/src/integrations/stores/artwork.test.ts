import { expect, test } from "vitest";
import { createProject, uploadVersion } from "../../../../../dev/scenario/proofs.ts";
import { createTeam } from "../../../../../dev/scenario/team.ts";
import { createPng } from "../../../../../test/support/artwork.ts";
import {
  connectShopify,
  listDeliveries,
  listProofs,
} from "../../../../../test/support/integrations.ts";
import { approveVersion } from "../../../../../test/support/reviews.ts";
import { startFileHost } from "../../../../../test/support/stand-ins/file-host.ts";
import { STAND_IN_ENVIRONMENT } from "../../../../../test/support/stand-ins/http-stand-in.ts";
import {
  createShopifyOrder,
  signShopifyWebhook,
} from "../../../../../test/support/stand-ins/shopify-store.ts";
import { setUpTestServer } from "../../../../../test/support/test-server.ts";
import { INVITATIONS_PER_WORKSPACE } from "../../workspaces/invitation-limit.ts";

const server = await setUpTestServer({ environment: STAND_IN_ENVIRONMENT });
const [RED, BLUE] = [await createPng({ color: "#ff0000" }), await createPng({ color: "#0000ff" })];

/** The owner is also the customer, so that their decision approves the project. */
async function openShop(config = {}) {
  const team = await createTeam(server);
  const store = await connectShopify(team, config);
  const host = await startFileHost();
  const artworkUrl = host.serve("/logo.png", { body: RED });
  const { email } = team.owner.user;
  let updatedAt = Date.parse("2027-01-08T10:00:00Z");

  async function sendOrder(properties = {}) {
    updatedAt += 1000;
    const order = createShopifyOrder({
      email,
      updated_at: new Date(updatedAt),
      properties: { Artwork: artworkUrl, Name: "Ann", ...properties },
    });
    await fetch(store.webhookUrl!, signShopifyWebhook(order, { topic: "orders/updated" }));
    await server.waitForJobs();
    return (await listProofs(team))[0]!;
  }

  function listInvitations() {
    return server.sentMail.filter(({ to, subject }) => to === email && subject.includes("review"));
  }

  return { ...host, team, store, sendOrder, listInvitations };
}

test("an artwork URL becomes a file", async () => {
  await using shop = await openShop();

  expect((await shop.sendOrder()).versions).toMatchObject([
    { fileName: "logo.png", renderState: "ready", uploaderName: "Shopify" },
  ]);
});

test("unchanged artwork makes no version, even from a new URL and after staff uploaded one", async () => {
  await using shop = await openShop();
  const { projectId, assetId } = (await shop.sendOrder()).versions[0]!;
  const mockup = await uploadVersion(shop.team.owner, { projectId, assetId });
  const project = await shop.sendOrder({ Artwork: shop.serve("/moved.png", { body: RED }) });

  expect(project.versions).toMatchObject([{ id: mockup.id }]);
});

test("an update that changes nothing keeps the approval", async () => {
  await using shop = await openShop();
  await approveVersion(shop.team.owner, (await shop.sendOrder()).versions[0]!);
  shop.serve("/logo.png", { status: 403 });

  expect((await shop.sendOrder()).status).toBe("approved");
});

test("new bytes at the same URL make a version and reopen approval", async () => {
  await using shop = await openShop();
  await approveVersion(shop.team.owner, (await shop.sendOrder()).versions[0]!);
  shop.serve("/logo.png", { body: BLUE });

  expect(await shop.sendOrder()).toMatchObject({ status: "active", versions: [{ number: 2 }] });
});

test("replaced artwork that cannot be fetched reopens approval", async () => {
  await using shop = await openShop();
  await approveVersion(shop.team.owner, (await shop.sendOrder()).versions[0]!);

  expect((await shop.sendOrder({ Artwork: `${shop.url}/missing.png` })).status).toBe("active");
});

test("changed personalisation reopens approval and moves the card back", async () => {
  await using shop = await openShop();
  const { versions, stageId } = await shop.sendOrder();
  await approveVersion(shop.team.owner, versions[0]!);

  expect(await shop.sendOrder({ Name: "Anne" })).toMatchObject({
    status: "active",
    stageId,
    versions: [{ number: 1 }],
  });
});

test("automatic sending mails once, however often the order arrives", async () => {
  await using shop = await openShop({ autoSend: true });
  const properties = { Back: shop.serve("/back.png", { body: BLUE }) };
  await Promise.all([
    shop.sendOrder(properties),
    shop.sendOrder(properties),
    shop.sendOrder(properties),
  ]);

  expect((await shop.sendOrder(properties)).versions).toMatchObject([{ number: 1 }, { number: 1 }]);
  expect(shop.listInvitations()).toHaveLength(1);
});

test("automatic sending waits until a failed file has been retried", async () => {
  await using shop = await openShop({ autoSend: true });
  await shop.sendOrder({ Back: `${shop.url}/back.png` });
  const [delivery] = await listDeliveries(shop.team, shop.store);
  expect(delivery).toMatchObject({
    state: "failed",
    lastError: expect.stringMatching(/^back\.png .* 404/),
  });
  expect(shop.listInvitations()).toEqual([]);

  shop.serve("/back.png", { body: BLUE });
  await shop.team.owner.api.call("retryDelivery", {
    params: { id: shop.store.id, deliveryId: delivery!.id },
  });
  await server.waitForJobs();

  expect(shop.listInvitations()).toHaveLength(1);
});

test("automatic sending leaves out a project that a person made", async () => {
  await using shop = await openShop({ autoSend: true });
  await createProject(shop.team, { orderNumber: "#1001" });

  expect((await shop.sendOrder()).reviewers).toMatchObject([{ isHeld: true }]);
});

test("automatic sending waits while the workspace is at its daily limit of invitations", async () => {
  await using shop = await openShop({ autoSend: true });
  const { rateLimiter } = server.services;
  await rateLimiter.consume(INVITATIONS_PER_WORKSPACE, shop.team.workspace.id, 2_000);
  await shop.sendOrder();
  expect(shop.listInvitations()).toEqual([]);

  await rateLimiter.refund(INVITATIONS_PER_WORKSPACE, shop.team.workspace.id);
  await server.runScheduledJobs();
  expect(shop.listInvitations()).toHaveLength(1);
});
