import { Readable } from "node:stream";
import { afterAll, expect, test } from "vitest";
import { startCluster } from "../support/cluster.ts";
import { expectNothingLost } from "../support/expect-nothing-lost.ts";
import { startWorkload } from "../support/workload.ts";

const cluster = await startCluster({ environment: { LOG_LEVEL: "silent" } });
afterAll(() => cluster.stop());

test("while SMTP is stopped every request succeeds, and the mail follows later", async () => {
  const workload = await startWorkload(cluster);

  cluster.smtpProxy.beginOutage();
  await workload.waitForWrites();
  await expect
    .poll(() => cluster.queryRows("select from outgoing_mails where last_error is not null"))
    .not.toEqual([]);
  cluster.smtpProxy.endOutage();

  await expectNothingLost(workload);
  expect(workload.getFailureCauses()).toEqual([]);
});

test("while storage is full uploads get 507 and leave nothing behind", async () => {
  const workload = await startWorkload(cluster);

  cluster.bucket.setState("full");
  await workload.waitForFailures(["uploads"]);
  await workload.waitForWrites(["comments", "marks", "invitations"]);
  cluster.bucket.setState("available");

  await expectNothingLost(workload);
  expect(workload.getFailureCauses()).toEqual([507]);
  const originals = await Readable.from(cluster.storage.list("originals")).toArray();
  expect(originals).toHaveLength((await cluster.queryRows("select from versions")).length);
});

test("while the store is stopped uploads get 503, and feedback goes on", async () => {
  const workload = await startWorkload(cluster);

  cluster.bucket.setState("stopped");
  await workload.waitForFailures(["uploads"]);
  await workload.waitForWrites(["comments", "marks", "invitations"]);
  cluster.bucket.setState("available");

  await expectNothingLost(workload);
  expect(workload.getFailureCauses()).toEqual([503]);
});
