import { expect, test } from "vitest";
import { generateReport } from "../../support/reports.ts";
import { createProjectRecords, createWorkspaceRecords } from "../../support/routes/records.ts";
import { startRouteServer } from "../../support/routes/route-server.ts";
import { FUZZED_ROUTE_NAMES, fuzzRoute } from "./support/fuzz-route.ts";
import { RUN_COUNT } from "./support/run-count.ts";

/** These would remove a record that later routes need, or start a process for every request. */
const DRY_RUN_PATTERN = /^(delete|remove|revoke|transfer|logOut|createReport)/;

const server = await startRouteServer("error");
const workspaceRecords = await createWorkspaceRecords(server);
const records = { ...workspaceRecords, ...(await createProjectRecords(workspaceRecords, "A-1")) };

test.each(FUZZED_ROUTE_NAMES)("%s answers generated input without a server error", (name) =>
  fuzzRoute(name, { server, records, runCount: RUN_COUNT, isDryRun: DRY_RUN_PATTERN.test(name) }),
);

test("the stored input makes a report", async () => {
  const { text } = await generateReport(records.team, records.project.id, {
    includeInternal: true,
  });
  expect(text).toContain("Secret discussion");
});

test("no job fails on the stored input", async () => {
  await server.waitForJobs();
  await server.runScheduledJobs();
  expect(server.logLines).toEqual([]);
});
