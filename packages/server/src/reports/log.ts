import type { EventType } from "@cropmark/contract/event-table";
import { eventSubjectSchema } from "@cropmark/contract/realtime";
import type { Knex } from "knex";
import type { RecordedEvent } from "../writes/write.ts";
import { composeLogSentence } from "./log-sentences.ts";
import type { ReportSnapshot } from "./snapshot.ts";

/** Small enough that parsing one batch does not hold up other requests. */
const BATCH_SIZE = 500;

export interface LogEntry {
  type: EventType;
  sentence: string;
  createdAt: string;
}

async function* readEvents(database: Knex, projectId: string): AsyncGenerator<RecordedEvent> {
  let lastSequence: number | undefined = 0;
  while (lastSequence !== undefined) {
    const events: (RecordedEvent & { sequence: number })[] = await database("activityEvents")
      .where({ projectId })
      .where("sequence", ">", lastSequence)
      .orderBy("sequence")
      .limit(BATCH_SIZE)
      .select<(RecordedEvent & { sequence: number })[]>();
    yield* events;
    lastSequence = events.at(-1)?.sequence;
  }
}

/** The project's log up to the moment of the snapshot. */
export async function loadLog(
  database: Knex,
  reportId: string,
  snapshot: ReportSnapshot,
): Promise<LogEntry[]> {
  const assetIds = new Set(snapshot.assets.map((asset) => asset.id));
  const unconfirmedGuestIds = new Set<string | null>(snapshot.unconfirmedGuestIds);

  function describeEvent(event: RecordedEvent): string | null {
    if (event.audience === "team" && !snapshot.includeInternal) return null;
    const { assetId } = eventSubjectSchema.parse(event.payload);
    if (assetId && !assetIds.has(assetId)) {
      // A withdrawal can approve a project, so the log keeps it without the file's name.
      return event.type === "asset.withdrawn" ? `${event.actor} withdrew a file` : null;
    }
    const actor = unconfirmedGuestIds.has(event.actorId)
      ? `${event.actor} (unconfirmed)`
      : event.actor;
    return composeLogSentence({ ...event, actor }, snapshot);
  }

  const entries: LogEntry[] = [];
  for await (const event of readEvents(database, snapshot.project.id)) {
    if (event.type === "report.created" && event.payload.reportId === reportId) break;
    const sentence = describeEvent(event);
    if (sentence) entries.push({ type: event.type, sentence, createdAt: event.createdAt });
  }
  return entries;
}
