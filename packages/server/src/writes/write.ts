import { randomUUID } from "node:crypto";
import type { EventDefinition } from "@cropmark/contract/activity/event-definition";
import type { ActivityEvent } from "@cropmark/contract/activity/schemas";
import { type EventContent, events, type EventType } from "@cropmark/contract/event-table";
import type { Knex } from "knex";
import type { Actor } from "../access/callers.ts";
import {
  createQueuedJob,
  type JobDefinition,
  type JobOptions,
  type QueuedJob,
} from "../jobs/job.ts";
import type { Services } from "../services.ts";

export type RecordedEvent<Type extends EventType = EventType> = ActivityEvent<Type> &
  Pick<EventDefinition, "audience">;

/** Where an event belongs. A `Grant` is one. */
export interface EventScope {
  workspaceId: string;
  projectId: string | null;
}

interface DeferredInsert extends Pick<Knex.Sql, "sql" | "bindings"> {
  name: string;
}

/** The services bound to one transaction. Its effects happen only if that transaction commits. */
export interface Write extends Services {
  actor: Actor;
  /** The caller's Idempotency-Key, or a random UUID. A create uses it as the record's id. */
  key: string;
  /** `teamOnly` hides this occurrence of an event that guests would otherwise see. */
  recordEvent(scope: EventScope, content: EventContent & { teamOnly?: boolean }): void;
  queueJob<Payload>(
    job: JobDefinition<Payload>,
    payload: NoInfer<Payload>,
    options?: JobOptions,
  ): void;
  /**
   * Runs `insert` inside the prepared statement that stores the events, so the write cannot read
   * its rows. `name` must identify its SQL text.
   */
  deferInsert(name: string, insert: { toSQL(): Knex.Sql }): void;
  runAfterCommit(callback: () => void): void;
}

export interface WriteEffects {
  events: RecordedEvent[];
  jobs: QueuedJob[];
  inserts: DeferredInsert[];
  commitCallbacks: (() => void)[];
}

/** Creates a `Write` that collects its effects in `effects`. */
export function createWrite(
  services: Services,
  { actor, key, effects }: { actor: Actor; key: string; effects: WriteEffects },
): Write {
  return {
    ...services,
    actor,
    key,
    recordEvent({ workspaceId, projectId }, { teamOnly, ...content }): void {
      effects.events.push({
        id: randomUUID(),
        workspaceId,
        projectId,
        actor: actor.name,
        actorKind: actor.kind,
        actorId: actor.id,
        audience: teamOnly ? "team" : events[content.type].audience,
        createdAt: new Date().toISOString(),
        ...content,
      });
    },
    queueJob(job, payload, options): void {
      effects.jobs.push(createQueuedJob(job, payload, options));
    },
    deferInsert(name, insert): void {
      const { sql, bindings } = insert.toSQL();
      effects.inserts.push({ name, sql, bindings });
    },
    runAfterCommit(callback): void {
      effects.commitCallbacks.push(callback);
    },
  };
}
