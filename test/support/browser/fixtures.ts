import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from "@playwright/test";
import { createTeam, type Account, type Team } from "../../../dev/scenario/team.ts";
import { startProductionServer, type ProductionServer } from "../production-server.ts";
import { STAND_IN_ENVIRONMENT } from "../stand-ins/http-stand-in.ts";
import { expectAccessible } from "./accessibility.ts";
import { collectPageProblems } from "./page-problems.ts";
import { signIn } from "./sign-in.ts";

interface JourneyFixtures {
  /** A new workspace and its owner. `page` stays signed out until `signIn(page, team.owner)`. */
  team: Team;
  /** Opens another person's browser on the same kind of device, signed in if given an account. */
  openBrowser: (account?: Account, options?: BrowserContextOptions) => Promise<Page>;
}

// A time zone other than the browser's exposes any date that depends on the server's.
const SERVER_ENVIRONMENT = { ...STAND_IN_ENVIRONMENT, TZ: "America/Los_Angeles" };

export const test = base.extend<JourneyFixtures, { server: ProductionServer }>({
  server: [
    // Playwright requires a destructured first parameter, and lint forbids an empty one.
    async ({ browserName: _browserName }, provide) => {
      const server = await startProductionServer(SERVER_ENVIRONMENT);
      await provide(server);
      await server.stop();
    },
    { scope: "worker" },
  ],

  baseURL: ({ server }, provide) => provide(server.url),

  team: async ({ server }, provide) => provide(await createTeam(server)),

  context: async ({ context, server, javaScriptEnabled }, provide) => {
    const problems = collectPageProblems(context, server.url);
    await provide(context);
    if (javaScriptEnabled) await expectOpenPagesAccessible(context);
    expect(problems).toEqual([]);
  },

  openBrowser: async ({ browser, server }, provide) => {
    const problemsByContext = new Map<BrowserContext, string[]>();
    await provide(async (account, options) => {
      const context = await browser.newContext(options);
      problemsByContext.set(context, collectPageProblems(context, server.url));
      const page = await context.newPage();
      if (account) await signIn(page, account);
      return page;
    });
    await Promise.all(
      [...problemsByContext.keys()].map((context) =>
        expectOpenPagesAccessible(context).finally(() => context.close()),
      ),
    );
    expect([...problemsByContext.values()].flat()).toEqual([]);
  },
});

async function expectOpenPagesAccessible(context: BrowserContext) {
  if (test.info().status !== "passed") return;
  for (const page of context.pages()) await expectAccessible(page);
}
