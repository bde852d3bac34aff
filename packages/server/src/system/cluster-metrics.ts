import { withTimeout } from "es-toolkit";
import { Gauge, Registry } from "prom-client";
import type { Services } from "../services.ts";
import { probeStorage } from "../storage/create-storage.ts";

/** Below Prometheus's default scrape timeout of 10 s. */
const PROBE_TIMEOUT_MS = 5000;

const BACKLOG_SQL = `
  with item (queue, due_at) as (
    select 'jobs', run_at from graphile_worker.jobs
      where run_at <= now() and locked_at is null and attempts < max_attempts
    union all select 'failed_jobs', updated_at from graphile_worker.jobs
      where locked_at is null and attempts >= max_attempts and last_error is not null
    union all select 'events', created_at from pending_events join activity_events on id = event_id
    union all select 'mail', created_at from outgoing_mails where state = 'queued'
    union all select 'deliveries', created_at from deliveries where state = 'queued'
  )
  select queue, count(due_at) as item_count,
    coalesce(extract(epoch from now() - min(due_at)), 0)::float as age_seconds
  from unnest('{jobs,failed_jobs,events,mail,deliveries}'::text[]) as queue
  left join item using (queue) group by queue`;

interface Backlog {
  queue: string;
  itemCount: number;
  ageSeconds: number;
}

/** Measures the database, the storage and the queues. An outage shows as `cropmark_up` 0. */
export async function collectClusterMetrics({ database, storage }: Services): Promise<Registry> {
  const [backlogs, storageProbe] = await Promise.allSettled([
    withTimeout(async () => database.raw<{ rows: Backlog[] }>(BACKLOG_SQL), PROBE_TIMEOUT_MS),
    withTimeout(() => probeStorage(storage), PROBE_TIMEOUT_MS),
  ]);

  const registry = new Registry();
  function createGauge(name: string, { help, label }: { help: string; label: string }): Gauge {
    return new Gauge({ name, help, labelNames: [label], registers: [registry] });
  }
  const up = createGauge("cropmark_up", { help: "1 if the service answers", label: "service" });
  const size = createGauge("cropmark_queue_size", { help: "Items in a queue", label: "queue" });
  const age = createGauge("cropmark_queue_age_seconds", {
    help: "Age of a queue's oldest item",
    label: "queue",
  });

  up.set({ service: "database" }, Number(backlogs.status === "fulfilled"));
  up.set({ service: "storage" }, Number(storageProbe.status === "fulfilled"));
  const rows = backlogs.status === "fulfilled" ? backlogs.value.rows : [];
  for (const { queue, itemCount, ageSeconds } of rows) {
    size.set({ queue }, itemCount);
    age.set({ queue }, ageSeconds);
  }
  return registry;
}
