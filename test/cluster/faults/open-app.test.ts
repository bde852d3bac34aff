import { chromium } from "@playwright/test";
import { noop } from "es-toolkit";
import { afterAll, expect, onTestFinished, test } from "vitest";
import { createNodeClient } from "../../../dev/scenario/client.ts";
import { createTeam, type Team } from "../../../dev/scenario/team.ts";
import { getCard, openBoard } from "../../support/browser/board.ts";
import { getLaunchOptions, PHONE } from "../../support/browser/chromium.ts";
import { type ClusterProcess, startCluster } from "../support/cluster.ts";

const browser = await chromium.launch(getLaunchOptions());
afterAll(() => browser.close());

function createProjectOn({ url }: ClusterProcess, { owner, workspace }: Team, name: string) {
  const api = createNodeClient(url, owner.token);
  return api.call("createProject", { params: workspace, body: { name } });
}

/** Opens the board on `reader`, and shows that it receives `writer`'s changes. */
async function openLiveBoard() {
  const environment = { LOG_LEVEL: "silent" };
  const cluster = await startCluster({ roles: ["all", "api"], environment });
  onTestFinished(() => cluster.stop());
  const team = await createTeam(cluster);
  const [reader] = cluster.getWorkers();
  const writer = cluster.getApiServers().find(({ role }) => role === "api")!;
  const page = await browser.newPage({ ...PHONE, baseURL: reader.url, serviceWorkers: "block" });
  onTestFinished(() => page.close());

  await openBoard(page, team);
  for (const name of ["First", "Second"]) {
    await createProjectOn(writer, team, name);
    await expect.poll(() => getCard(page, name).isVisible()).toBe(true);
  }
  return { team, reader, writer, page };
}

test("an open app catches up when a server is killed between commit and broadcast", async () => {
  const { team, writer, page } = await openLiveBoard();

  const dropping = writer.databaseProxy.dropReply(/COMMIT/);
  createProjectOn(writer, team, "Poster").catch(noop);
  await dropping;
  await writer.stop("SIGKILL");

  await expect.poll(() => getCard(page, "Poster").isVisible()).toBe(true);
});

test("an open app catches up on what happened while its server was cut off", async () => {
  const { team, reader, writer, page } = await openLiveBoard();

  reader.databaseProxy.beginOutage();
  await createProjectOn(writer, team, "Poster");
  reader.databaseProxy.endOutage();

  await expect.poll(() => getCard(page, "Poster").isVisible()).toBe(true);
});
