import { afterAll, expect, test } from "vitest";
import { startCluster } from "../support/cluster.ts";
import { expectNothingLost } from "../support/expect-nothing-lost.ts";
import { startWorkload } from "../support/workload.ts";

const cluster = await startCluster({ environment: { LOG_LEVEL: "silent" } });
afterAll(() => cluster.stop());
const proxies = cluster.getProcesses().map(({ databaseProxy }) => databaseProxy);

test("while PostgreSQL refuses connections callers get 503, and nothing is lost", async () => {
  const workload = await startWorkload(cluster);

  for (const proxy of proxies) proxy.beginOutage();
  await workload.waitForFailures();
  for (const proxy of proxies) proxy.endOutage();

  await expectNothingLost(workload);
  expect(workload.getFailureCauses()).toEqual([503]);
});

test("while PostgreSQL is silent callers get 503 before they time out, and nothing is lost", async () => {
  const workload = await startWorkload(cluster);

  for (const proxy of proxies) proxy.beginPartition();
  await workload.waitForFailures();
  for (const proxy of proxies) proxy.endOutage();

  await expectNothingLost(workload);
  expect(workload.getFailureCauses()).toEqual([503]);
});

test("nothing is lost when connections are reset again and again", async () => {
  const workload = await startWorkload(cluster);

  for (let resetCount = 0; resetCount < 10; resetCount++) {
    for (const proxy of proxies) proxy.resetConnections();
    await workload.waitForWrites(["marks"]);
  }

  await expectNothingLost(workload);
});
