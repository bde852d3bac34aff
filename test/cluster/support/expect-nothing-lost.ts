import { hash } from "node:crypto";
import { difference } from "es-toolkit";
import { expect } from "vitest";
import { getInviteeEmail, type Workload } from "./workload.ts";

const RECORD_KINDS = [
  { kind: "comments", name: "comment" },
  { kind: "marks", name: "annotation" },
  { kind: "uploads", name: "version" },
] as const;

export async function fetchSha256(url: string) {
  const response = await fetch(url);
  expect(response.status).toBe(200);
  return hash("sha256", Buffer.from(await response.arrayBuffer()));
}

async function expectOneRecordAndEventPerWrite(workload: Workload) {
  const { cluster, project, firstVersion, acknowledgedKeys } = workload;
  for (const { kind, name } of RECORD_KINDS) {
    const records = await cluster.queryRows(
      `select id from ${name}s where project_id = $1 and id <> $2 order by id`,
      [project.id, firstVersion.id],
    );
    const events = await cluster.queryRows(
      `select (payload ->> $3)::uuid as id from activity_events
       where project_id = $1 and payload ->> $3 <> $2 and type = $4 order by 1`,
      [project.id, firstVersion.id, `${name}Id`, `${name}.created`],
    );
    const expectedRows = acknowledgedKeys[kind].toSorted().map((id) => ({ id }));
    expect({ records, events }).toEqual({ records: expectedRows, events: expectedRows });
  }
}

async function expectUploadsRenderedAndIntact({ team, sha256ByVersionId }: Workload) {
  for (const [id, sha256] of sha256ByVersionId) {
    const getVersion = () => team.owner.api.call("getVersion", { params: { id } });
    await expect.poll(getVersion).toMatchObject({ renderState: "ready" });
    expect(await fetchSha256((await getVersion()).downloadUrl!)).toBe(sha256);
  }
}

async function expectEveryMailDelivered({ cluster, acknowledgedKeys }: Workload) {
  const expectedRecipients = acknowledgedKeys.invitations.map(getInviteeEmail);
  const getRecipients = () => cluster.sentMail.map(({ to }) => to);
  await expect.poll(() => difference(expectedRecipients, getRecipients())).toEqual([]);
}

async function expectEveryWebhookDelivered({ cluster, project, receiver }: Workload) {
  const events = await cluster.queryRows("select id from activity_events where project_id = $1", [
    project.id,
  ]);
  const expectedIds = events.map(({ id }) => id);
  const getReceivedIds = () => receiver.events.map(({ id }) => id);
  await expect.poll(() => difference(expectedIds, getReceivedIds())).toEqual([]);

  // A crash may repeat an attempt, but each event is queued exactly once.
  const deliveries = await cluster.queryRows("select from deliveries where integration_id = $1", [
    receiver.id,
  ]);
  expect(deliveries).toHaveLength(expectedIds.length);
}

/** Stops `workload` once it is writing again, and checks everything that was acknowledged. */
export async function expectNothingLost(workload: Workload) {
  await workload.waitForWrites();
  await workload.stop();
  await expectOneRecordAndEventPerWrite(workload);
  await expectUploadsRenderedAndIntact(workload);
  await expectEveryMailDelivered(workload);
  await expectEveryWebhookDelivered(workload);

  expect(workload.getFailureCauses()).not.toContain(500);
  for (const { getExitCode } of workload.cluster.getProcesses()) expect(getExitCode()).toBeNull();
}
