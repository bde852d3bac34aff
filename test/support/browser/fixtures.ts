import { test as base, expect, type BrowserContext, type Page } from "@playwright/test";
import { createTeam, type Account, type Team } from "../../../dev/scenario/team.ts";
import { startProductionServer, type ProductionServer } from "../production-server.ts";
import { STAND_IN_ENVIRONMENT } from "../stand-ins/http-stand-in.ts";
import { collectPageProblems } from "./page-problems.ts";
import { signIn } from "./sign-in.ts";

interface JourneyFixtures {
  /** A new workspace and its owner. `page` stays signed out until `signIn(page, team.owner)`. */
  team: Team;
  /** Opens another person's browser on the same kind of device, signed in if given an account. */
  openBrowser: (account?: Account) => Promise<Page>;
}

export const test = base.extend<
  JourneyFixtures,
  { server: ProductionServer; serverEnvironment: Record<string, string> }
>({
  serverEnvironment: [STAND_IN_ENVIRONMENT, { scope: "worker", option: true }],

  server: [
    async ({ serverEnvironment }, provide) => {
      const server = await startProductionServer(serverEnvironment);
      await provide(server);
      await server.stop();
    },
    { scope: "worker" },
  ],

  baseURL: ({ server }, provide) => provide(server.url),

  team: async ({ server }, provide) => provide(await createTeam(server)),

  context: async ({ context, server }, provide) => {
    const problems = collectPageProblems(context, server.url);
    await provide(context);
    expect(problems).toEqual([]);
  },

  openBrowser: async ({ browser, server }, provide) => {
    const problemsByContext = new Map<BrowserContext, string[]>();
    await provide(async (account) => {
      const context = await browser.newContext();
      problemsByContext.set(context, collectPageProblems(context, server.url));
      const page = await context.newPage();
      if (account) await signIn(page, account);
      return page;
    });
    for (const context of problemsByContext.keys()) await context.close();
    expect([...problemsByContext.values()].flat()).toEqual([]);
  },
});
