import { hash, randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import { isTransientError } from "@cropmark/client/errors";
import { ApiError } from "@cropmark/contract/http/errors";
import { mapValues, retry } from "es-toolkit";
import { expect, onTestFinished } from "vitest";
import { createProof } from "../../../dev/scenario/proofs.ts";
import { createTeam } from "../../../dev/scenario/team.ts";
import { createPng } from "../../support/artwork.ts";
import { connectWebhookReceiver } from "../../support/integrations.ts";
import type { Cluster } from "./cluster.ts";

const RETRY_DELAY_MS = 250;
const PIN = { page: 1, shape: "pin", geometry: { x: 0.5, y: 0.5 }, color: "#e5484d" } as const;
const INTERVALS_MS = { comments: 150, marks: 300, uploads: 600, invitations: 600 };

type WriteKind = keyof typeof INTERVALS_MS;

export function getInviteeEmail(idempotencyKey: string) {
  return `${idempotencyKey}@example.com`;
}

/**
 * Keeps writing through the load balancer until `stop`. Like the app, it repeats a write with the
 * same key until it is acknowledged. Every write causes a webhook, a render or a mail.
 */
export async function startWorkload(cluster: Cluster) {
  const team = await createTeam(cluster);
  const receiver = await connectWebhookReceiver(team);
  const { project, version } = await createProof(team);
  const { api } = team.owner;
  const acknowledgedKeys = mapValues(INTERVALS_MS, (): string[] => []);
  const sha256ByVersionId = new Map<string, string>();
  /** An HTTP status, or the error's name when the API did not answer. */
  const failures: { kind: WriteKind; cause: number | string }[] = [];

  async function uploadFile(idempotencyKey: string) {
    const content = await createPng({ color: `#${idempotencyKey.slice(0, 6)}` });
    sha256ByVersionId.set(idempotencyKey, hash("sha256", content));
    const file = { name: "label.png", source: new Blob([content]) };
    await api.upload("uploadVersion", { params: project, file }, { idempotencyKey });
  }

  const senders: Record<WriteKind, (idempotencyKey: string) => Promise<unknown>> = {
    uploads: uploadFile,
    comments: (idempotencyKey) =>
      api.call("createComment", { params: project, body: { body: "Agreed" } }, { idempotencyKey }),
    marks(idempotencyKey) {
      const body = { ...PIN, body: "Logo too small" };
      return api.call("createAnnotation", { params: version, body }, { idempotencyKey });
    },
    invitations(idempotencyKey) {
      const body = { email: getInviteeEmail(idempotencyKey) };
      return api.call("inviteMember", { params: team.workspace, body }, { idempotencyKey });
    },
  };

  const [stopping, testEnd] = [new AbortController(), new AbortController()];
  async function keepWriting(kind: WriteKind) {
    function shouldRetry(error: unknown) {
      failures.push({ kind, cause: error instanceof ApiError ? error.status : String(error) });
      return isTransientError(error) && !testEnd.signal.aborted;
    }
    while (!stopping.signal.aborted) {
      const key = randomUUID();
      await retry(() => senders[kind](key), { delay: RETRY_DELAY_MS, shouldRetry });
      acknowledgedKeys[kind].push(key);
      await sleep(INTERVALS_MS[kind]);
    }
  }

  const allKinds = Object.keys(senders) as WriteKind[];
  const writers = Promise.allSettled(allKinds.map(keepWriting));
  onTestFinished(async () => {
    stopping.abort();
    testEnd.abort();
    await writers;
    await receiver[Symbol.asyncDispose]();
  });

  /** Resolves once two more writes of each of `kinds` have been acknowledged. */
  async function waitForWrites(kinds = allKinds) {
    const startCounts = mapValues(acknowledgedKeys, (keys) => keys.length);
    const isStalled = (kind: WriteKind) => acknowledgedKeys[kind].length < startCounts[kind] + 2;
    await expect.poll(() => kinds.filter(isStalled)).toEqual([]);
  }

  /** Resolves once a write of each of `kinds` has failed. */
  async function waitForFailures(kinds = allKinds) {
    await expect
      .poll(() => failures.map(({ kind }) => kind))
      .toEqual(expect.arrayContaining(kinds));
  }

  await waitForWrites();
  return {
    cluster,
    team,
    project,
    firstVersion: version,
    receiver,
    acknowledgedKeys,
    sha256ByVersionId,
    waitForWrites,
    waitForFailures,
    getFailureCauses: () => [...new Set(failures.map(({ cause }) => cause))],
    async stop() {
      stopping.abort();
      expect((await writers).filter(({ status }) => status === "rejected")).toEqual([]);
    },
  };
}

export type Workload = Awaited<ReturnType<typeof startWorkload>>;
