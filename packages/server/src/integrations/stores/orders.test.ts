import { expect, test } from "vitest";
import { createProject } from "../../../../../dev/scenario/proofs.ts";
import { createTeam, generateEmail } from "../../../../../dev/scenario/team.ts";
import {
  connectShopify,
  connectWooCommerce,
  getIntegration,
  listDeliveries,
  listProofs,
} from "../../../../../test/support/integrations.ts";
import { STAND_IN_ENVIRONMENT } from "../../../../../test/support/stand-ins/http-stand-in.ts";
import {
  createShopifyOrder,
  signShopifyWebhook,
} from "../../../../../test/support/stand-ins/shopify-store.ts";
import {
  createWooCommerceOrder,
  signWooCommerceWebhook,
} from "../../../../../test/support/stand-ins/woocommerce-store.ts";
import { setUpTestServer } from "../../../../../test/support/test-server.ts";

const LATER = "2027-01-08T10:05:00-05:00";
const LATEST = "2027-01-08T10:09:00-05:00";

const server = await setUpTestServer({ environment: STAND_IN_ENVIRONMENT });

async function openShop() {
  const team = await createTeam(server);
  const store = await connectShopify(team);
  async function sendOrder(overrides = {}, topic = "orders/updated") {
    const response = await fetch(
      store.webhookUrl!,
      signShopifyWebhook(createShopifyOrder(overrides), { topic }),
    );
    expect(response.status).toBe(200);
    await server.waitForJobs();
  }
  return { team, store, sendOrder };
}

test("an order becomes a project whose customer is lined up but not mailed", async () => {
  const { team, sendOrder } = await openShop();
  const email = generateEmail();
  await sendOrder({ email, note: "Rush, please", properties: { Name: "Zoë", _app_data: "x1" } });

  expect(await listProofs(team)).toMatchObject([
    {
      name: "Mug - White",
      orderNumber: "#1001",
      description:
        "This order came with no artwork.\n\n2 × Mug - White\nName: Zoë\n\nCustomer’s note: Rush, please",
      reviewers: [{ email, name: "Robin Vale", isHeld: true }],
    },
  ]);
  expect(server.sentMail.filter(({ to }) => to === email)).toEqual([]);
});

test("an order without an e-mail address says so", async () => {
  const { team, sendOrder } = await openShop();
  await sendOrder({ email: "", contact_email: null });

  expect(await listProofs(team)).toMatchObject([
    { description: expect.stringContaining("no customer e-mail address"), reviewers: [] },
  ]);
});

test("a wrong signature gets 401, makes nothing and shows on the store", async () => {
  const { team, store } = await openShop();
  const response = await fetch(
    store.webhookUrl!,
    signShopifyWebhook(createShopifyOrder(), { secret: "other" }),
  );

  expect(response.status).toBe(401);
  expect(await listDeliveries(team, store)).toEqual([]);
  expect((await getIntegration(team, store))?.lastError).toContain("signature");
});

test("a body over 5 MB gets 413", async () => {
  const { store } = await openShop();
  const response = await fetch(
    store.webhookUrl!,
    signShopifyWebhook({ note: "x".repeat(5 * 1024 * 1024) }),
  );

  expect(response.status).toBe(413);
});

test("an update followed by ten parallel creates gives one project with the newest data", async () => {
  const { team, sendOrder } = await openShop();
  await sendOrder({ updated_at: LATER, properties: { Name: "Newest" } });
  await Promise.all(
    Array.from({ length: 10 }, () =>
      sendOrder({ properties: { Name: "Oldest" } }, "orders/create"),
    ),
  );

  expect(await listProofs(team)).toMatchObject([
    { description: expect.stringMatching(/Name: Newest$/), reviewers: [{}] },
  ]);
});

test("within one second, an update outranks the creation", async () => {
  const { team, sendOrder } = await openShop();
  await sendOrder({ properties: { Name: "Updated" } });
  await sendOrder({ properties: { Name: "Created" } }, "orders/create");

  expect((await listProofs(team))[0]?.description).toMatch(/Name: Updated$/);
});

test("a cancellation archives the project, even when it overtakes the creation", async () => {
  const { team, sendOrder } = await openShop();
  await sendOrder({ updated_at: LATER, cancelled_at: LATER }, "orders/cancelled");
  await sendOrder({}, "orders/create");

  expect(await listProofs(team)).toMatchObject([{ status: "archived" }]);
});

test("a revived order restores its project", async () => {
  const { team, sendOrder } = await openShop();
  await sendOrder({ updated_at: LATER, cancelled_at: LATER });
  await sendOrder({ updated_at: LATEST });

  expect(await listProofs(team)).toMatchObject([{ status: "active", reviewers: [{}] }]);
});

test("a project that the team archived stays archived", async () => {
  const { team, sendOrder } = await openShop();
  await sendOrder();
  await team.owner.api.call("archiveProject", { params: (await listProofs(team))[0]! });
  await sendOrder({ updated_at: LATER });

  expect(await listProofs(team)).toMatchObject([{ status: "archived" }]);
});

test("an update keeps the name and the notes that the team wrote", async () => {
  const { team, sendOrder } = await openShop();
  await createProject(team, {
    name: "Wedding mugs",
    orderNumber: "#1001",
    description: "Gold rim",
  });
  await sendOrder({ properties: { Name: "Ann" } });
  await sendOrder({ updated_at: LATER, properties: { Name: "$& Anne" } });

  expect(await listProofs(team)).toMatchObject([
    {
      name: "Wedding mugs",
      description: expect.stringMatching(
        /White\nName: \$& Anne\n\nEarlier description:\nGold rim$/,
      ),
    },
  ]);
});

test("a corrected address replaces the customer", async () => {
  const { team, sendOrder } = await openShop();
  await sendOrder({ email: "typo@example.com" });
  await sendOrder({ updated_at: LATER, email: "Right@Example.com" });

  expect((await listProofs(team))[0]?.reviewers).toMatchObject([{ email: "right@example.com" }]);
});

test("text that is too long or not storable still makes a project", async () => {
  const { team, sendOrder } = await openShop();
  await sendOrder({ note: "a\0b\ud800", line_items: [{ name: "🎁".repeat(200), quantity: 1 }] });

  expect(await listProofs(team)).toMatchObject([
    { name: `${"🎁".repeat(59)}…`, description: expect.stringMatching(/note: ab$/) },
  ]);
});

test("two stores' orders with the same number stay apart", async () => {
  const { team, sendOrder } = await openShop();
  const secondStore = await connectShopify(team);
  await fetch(secondStore.webhookUrl!, signShopifyWebhook(createShopifyOrder()));
  await sendOrder();

  expect((await listProofs(team)).map((project) => project.orderNumber).toSorted()).toEqual([
    "#1001",
    "S2-#1001",
  ]);
});

test("a signed body that is no order fails visibly", async () => {
  const { team, store, sendOrder } = await openShop();
  await sendOrder({ name: null });

  expect(await listDeliveries(team, store)).toMatchObject([
    { state: "failed", lastError: "The order has no number" },
  ]);
});

test("WooCommerce's unsigned ping gets exactly 200", async () => {
  const store = await connectWooCommerce(await createTeam(server));
  const response = await fetch(store.webhookUrl!, {
    method: "POST",
    body: new URLSearchParams({ webhook_id: "7" }),
  });

  expect(response.status).toBe(200);
});

test("WooCommerce orders are told apart by their bodies, and drafts are left out", async () => {
  const team = await createTeam(server);
  const store = await connectWooCommerce(team);
  for (const order of [
    {},
    { id: 728, number: "728" },
    { id: 729, number: "729", status: "checkout-draft" },
  ]) {
    await fetch(store.webhookUrl!, signWooCommerceWebhook(createWooCommerceOrder(order)));
  }
  await server.waitForJobs();

  expect(await listProofs(team)).toMatchObject([
    { orderNumber: "728" },
    { orderNumber: "727", description: expect.stringContaining("Text: Hello") },
  ]);
});

test("a deleted WooCommerce order archives its project", async () => {
  const team = await createTeam(server);
  const store = await connectWooCommerce(team);
  await fetch(store.webhookUrl!, signWooCommerceWebhook(createWooCommerceOrder()));
  await fetch(store.webhookUrl!, signWooCommerceWebhook({ id: 727 }, "order.deleted"));
  await server.waitForJobs();

  expect(await listProofs(team)).toMatchObject([{ status: "archived" }]);
});

test.each([null, "", undefined])("an item whose quantity is %j counts once", async (quantity) => {
  const { team, sendOrder } = await openShop();
  await sendOrder({ line_items: [{ name: "Mug", quantity }] });

  expect((await listProofs(team))[0].description).toContain("1 × Mug");
});
