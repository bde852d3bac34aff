import { expect, test } from "vitest";
import { uploadVersion } from "../../../../../dev/scenario/proofs.ts";
import { createDecision } from "../../../../../dev/scenario/reviewers.ts";
import { createTeam, type Team } from "../../../../../dev/scenario/team.ts";
import { createPng } from "../../../../../test/support/artwork.ts";
import {
  connectShopify,
  connectWooCommerce,
  listDeliveries,
  listProofs,
} from "../../../../../test/support/integrations.ts";
import { approveVersion } from "../../../../../test/support/reviews.ts";
import { STAND_IN_ENVIRONMENT } from "../../../../../test/support/stand-ins/http-stand-in.ts";
import {
  createShopifyOrder,
  signShopifyWebhook,
  startShopifyStore,
} from "../../../../../test/support/stand-ins/shopify-store.ts";
import {
  createWooCommerceOrder,
  signWooCommerceWebhook,
  startWooCommerceStore,
} from "../../../../../test/support/stand-ins/woocommerce-store.ts";
import { setUpTestServer } from "../../../../../test/support/test-server.ts";

const server = await setUpTestServer({ environment: STAND_IN_ENVIRONMENT });
const ORDER_ID = createShopifyOrder().admin_graphql_api_id;

async function addMockup(team: Team, name = "mockup.png") {
  await server.waitForJobs();
  const [project] = await listProofs(team);
  return uploadVersion(team.owner, {
    projectId: project!.id,
    file: { name, content: await createPng() },
  });
}

async function receiveShopifyOrder(config: object) {
  const team = await createTeam(server);
  const store = await connectShopify(team, config);
  await fetch(store.webhookUrl!, signShopifyWebhook(createShopifyOrder({ email: null })));
  return { team, store, version: await addMockup(team) };
}

test.each([
  ["approved", "proof-approved"],
  ["changes_requested", "proof-changes-requested"],
] as const)("%s becomes a Shopify tag, which a new version replaces", async (kind, tag) => {
  await using shopify = await startShopifyStore();
  shopify.tagsByOrderId.set(ORDER_ID, ["vip"]);
  const { team, version } = await receiveShopifyOrder(shopify.writeBackConfig);

  await createDecision(team.owner, version, { kind });
  await server.waitForJobs();
  expect(shopify.tagsByOrderId.get(ORDER_ID)).toEqual(["vip", tag]);

  await uploadVersion(team.owner, version);
  await server.waitForJobs();
  expect(shopify.tagsByOrderId.get(ORDER_ID)).toEqual(["vip", "proof-in-review"]);
});

test("a throttled write is retried, and never reports an approval that has since been lost", async () => {
  await using shopify = await startShopifyStore();
  const { team, store, version } = await receiveShopifyOrder(shopify.writeBackConfig);
  shopify.nextReplies.push(
    { json: { access_token: "token" } },
    { json: { errors: [{ message: "Throttled", extensions: { code: "THROTTLED" } }] } },
  );
  await approveVersion(team.owner, version);
  await server.waitForJobs();
  const [throttled] = await listDeliveries(team, store);
  expect(throttled).toMatchObject({ state: "queued", lastError: "Shopify answered: Throttled" });

  await uploadVersion(team.owner, version);
  await server.waitForJobs();
  await team.owner.api.call("retryDelivery", {
    params: { id: store.id, deliveryId: throttled!.id },
  });
  await server.waitForJobs();

  expect(shopify.tagsByOrderId.get(ORDER_ID)).toEqual(["proof-in-review"]);
});

test("a new version replaces a request for changes whose write was never confirmed", async () => {
  await using shopify = await startShopifyStore();
  const { team, version } = await receiveShopifyOrder(shopify.writeBackConfig);
  shopify.nextReplies.push(
    { json: { access_token: "token" } },
    { json: { errors: [{ message: "Partly applied" }] } },
  );
  await createDecision(team.owner, version, { kind: "changes_requested" });
  await server.waitForJobs();
  shopify.tagsByOrderId.set(ORDER_ID, ["proof-changes-requested"]);

  await uploadVersion(team.owner, version);
  await server.waitForJobs();

  expect(shopify.tagsByOrderId.get(ORDER_ID)).toEqual(["proof-in-review"]);
});

test("the test button makes a test project and reports a missing scope", async () => {
  await using shopify = await startShopifyStore({ scopes: ["read_orders"] });
  const team = await createTeam(server);
  const store = await connectShopify(team, shopify.writeBackConfig);
  await team.owner.api.call("testIntegration", { params: store });
  await server.waitForJobs();

  expect(await listProofs(team)).toMatchObject([{ orderNumber: "TEST" }]);
  expect(await listDeliveries(team, store)).toMatchObject([
    { state: "failed", lastError: expect.stringContaining("write_orders") },
    { state: "succeeded" },
  ]);
});

test.each([false, true])(
  "approval becomes a private WooCommerce note (Authorization dropped: %s)",
  async (dropsAuthorizationHeader) => {
    await using wooCommerce = await startWooCommerceStore({ dropsAuthorizationHeader });
    const team = await createTeam(server);
    const store = await connectWooCommerce(team, wooCommerce.writeBackConfig);
    await fetch(
      store.webhookUrl!,
      signWooCommerceWebhook(createWooCommerceOrder({ billing: null })),
    );
    await approveVersion(team.owner, await addMockup(team, "<b>poster.png"));
    await server.waitForJobs();

    expect(wooCommerce.notes).toEqual([
      {
        orderId: "727",
        customer_note: false,
        note: expect.stringContaining("Proof approved: &lt;b&gt;poster.png (v1)"),
      },
    ]);
  },
);

test("a shop page that answers 200 does not count as a written note", async () => {
  await using wooCommerce = await startWooCommerceStore();
  const team = await createTeam(server);
  const store = await connectWooCommerce(team, {
    ...wooCommerce.writeBackConfig,
    storeUrl: `${wooCommerce.url}/shop`,
  });
  await team.owner.api.call("testIntegration", { params: store });
  await server.waitForJobs();

  expect((await listDeliveries(team, store))[0]?.lastError).toContain("Check the store address");
});
