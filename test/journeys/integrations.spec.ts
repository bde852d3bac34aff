import { getProjectPath, getSettingsPath } from "@cropmark/contract/app-paths";
import { API_REFERENCE_PATH } from "@cropmark/contract/integrations/public-api-routes";
import { expect } from "@playwright/test";
import { createNodeClient } from "../../dev/scenario/client.ts";
import { extractLink, waitForMail } from "../../dev/scenario/mail.ts";
import { generateEmail } from "../../dev/scenario/team.ts";
import { waitUntil } from "../../dev/scenario/wait-until.ts";
import { createPng } from "../support/artwork.ts";
import { expectAccessible } from "../support/browser/accessibility.ts";
import { test } from "../support/browser/fixtures.ts";
import { signIn } from "../support/browser/sign-in.ts";
import { addPin } from "../support/browser/viewer.ts";
import { connectChatChannel, connectWebhookReceiver, listProofs } from "../support/integrations.ts";
import { startChatChannel } from "../support/stand-ins/chat-channel.ts";
import { startFileHost } from "../support/stand-ins/file-host.ts";
import {
  createShopifyOrder,
  SHOPIFY_SECRET,
  signShopifyWebhook,
  startShopifyStore,
} from "../support/stand-ins/shopify-store.ts";

test(
  "a store order runs through the customer's approval to the store, chat and a webhook",
  { tag: "@phone" },
  async ({ page, server, team, openBrowser }) => {
    await using shopify = await startShopifyStore();
    await using fileHost = await startFileHost();
    await using channel = await connectChatChannel(team, { service: "slack" });
    await using receiver = await connectWebhookReceiver(team, { events: ["project.approved"] });
    const artwork = await createPng({ width: 600, height: 400 });
    const properties = { Artwork: fileHost.serve("/mug.png", { body: artwork }), Name: "Zoë" };
    const order = createShopifyOrder({ email: generateEmail("customer"), properties });

    await test.step("the admin connects the store, and an order arrives", async () => {
      await signIn(page, team.owner);
      await page.goto(getSettingsPath(team.workspace.id, "integrations"));
      await page.getByRole("button", { name: "Add a store" }).click();
      await page.getByRole("menuitem", { name: "Shopify" }).click();
      const webhookUrl = await page.getByRole("group", { name: "Webhook address" }).innerText();
      await page.getByLabel("Signing secret").fill(SHOPIFY_SECRET);
      await page.getByLabel("Store address").fill(shopify.url);
      await page.getByLabel("Client ID").fill(shopify.writeBackConfig.clientId);
      await page.getByLabel("Client secret").fill(shopify.writeBackConfig.clientSecret);
      await expectAccessible(page);
      await page.getByRole("button", { name: "Connect store" }).click();
      await expect(page.getByRole("heading", { name: "Recent deliveries" })).toBeVisible();

      await fetch(webhookUrl, signShopifyWebhook(order));
      await expect(page.getByText("Order #1001: project created")).toBeVisible();
    });

    await test.step("staff send the proof with one tap", async () => {
      const project = await waitUntil("the artwork", async () =>
        (await listProofs(team)).find(({ versions }) => versions[0]?.renderState === "ready"),
      );
      await page.goto(getProjectPath({ projectId: project.id }));
      await page.getByRole("button", { name: "Send proof" }).click();
    });

    await test.step("the customer adds a mark and approves", async () => {
      const customer = await openBrowser();
      await customer.goto(extractLink(await waitForMail(server, { to: order.email }), "/review/"));
      await addPin(customer, "The name is spelled right");
      await customer.getByRole("button", { name: "Decide" }).click();
      await customer.getByRole("button", { name: "Approve" }).click();
      await expect(customer.getByText("Decision recorded")).toBeVisible();
    });

    await expect
      .poll(() => shopify.tagsByOrderId.get(order.admin_graphql_api_id))
      .toEqual(["proof-approved"]);
    await expect
      .poll(() => channel.posts.join())
      .toMatch(/The name is spelled right.*approved by Robin Vale/);
    await expect.poll(() => receiver.events.length).toBe(1);
    const download = await fetch(receiver.events[0]!.data.approvedFiles[0]!.downloadUrl);
    expect(Buffer.from(await download.arrayBuffer())).toEqual(artwork);
  },
);

test(
  "a failed chat test shows its error, and a retry delivers it",
  { tag: "@desktop" },
  async ({ page, team }) => {
    await using channel = await startChatChannel("slack");
    channel.nextReplies.push({ status: 403, body: "action_prohibited" });
    await signIn(page, team.owner);
    await page.goto(getSettingsPath(team.workspace.id, "integrations"));
    await page.getByRole("button", { name: "Add a chat channel" }).click();
    await page.getByRole("menuitem", { name: "Slack" }).click();
    await page.getByLabel("Webhook address").fill(channel.url);
    await page.getByRole("button", { name: "Connect channel" }).click();

    await page.getByRole("button", { name: "Run test" }).click();
    await expect(page.getByText(/Failed.*403 Forbidden: action_prohibited/s)).toBeVisible();
    await expectAccessible(page);
    await page.getByRole("button", { name: "Retry now" }).click();

    await expect(page.getByRole("dialog").getByText("Working")).toBeVisible();
    expect(channel.posts).toEqual([expect.stringContaining("This is a test from Cropmark")]);
  },
);

test(
  "a template is previewed as it is typed, and then shapes what is sent",
  { tag: "@desktop" },
  async ({ page, team }) => {
    await using receiver = await connectWebhookReceiver(team, { name: "Print queue" });
    await signIn(page, team.owner);
    await page.goto(getSettingsPath(team.workspace.id, "integrations"));
    await page.getByRole("button", { name: /^Print queue/ }).click();
    await page.getByRole("button", { name: "Edit" }).click();

    const templateField = page.getByRole("textbox", { name: "Template" });
    await templateField.fill('{"job": {{ data.project.name }} }');
    await expect(page.getByText("doesn’t produce valid JSON")).toBeVisible();
    await templateField.fill('{"job": "{{ data.project.name }}"}');
    await expect(page.getByRole("group", { name: "Preview" })).toContainText(
      '"job": "Test project"',
    );
    await page.getByRole("button", { name: "Save" }).click();
    await page.getByRole("button", { name: "Run test" }).click();

    await expect.poll(() => receiver.events).toEqual([{ job: "Test project" }]);
  },
);

test(
  "an API key is shown once, and stops working when it is revoked",
  { tag: "@desktop" },
  async ({ page, server, team }) => {
    await signIn(page, team.owner);
    await page.goto(getSettingsPath(team.workspace.id, "integrations"));
    await page.getByRole("button", { name: "Add an API key" }).click();
    await page.getByLabel("Name").fill("Order system");
    await page.getByRole("button", { name: "Create key" }).click();
    const secret = await page.getByRole("group", { name: "Your API key" }).innerText();
    await page.getByRole("button", { name: "Test key" }).click();
    await expect(page.getByText("The key works")).toBeVisible();

    await page.getByRole("button", { name: "Close" }).click();
    await page.getByRole("button", { name: /^Order system/ }).click();
    await expect(page.getByText(`••••${secret.slice(-4)}`)).toBeVisible();
    await expect(page.getByText(secret)).toBeHidden();
    await page.getByRole("button", { name: "Revoke" }).click();
    await page.getByLabel("Revoke Order system?").getByRole("button", { name: "Revoke" }).click();

    await expect(page.getByText("No API key yet")).toBeVisible();
    await expect(
      createNodeClient(server.url, secret).call("getOwnApiKey", {}),
    ).rejects.toMatchObject({ status: 401 });
  },
);

test("the API reference works without any other host", { tag: "@desktop" }, async ({ page }) => {
  await page.goto(API_REFERENCE_PATH);
  await page.getByText("Check that the server is ready").click();
  await page.getByRole("button", { name: "Try it out" }).click();
  const response = page.waitForResponse(/\/api\/v1\/health$/);
  await page.getByRole("button", { name: "Execute" }).click();

  expect((await response).status()).toBe(200);
});
