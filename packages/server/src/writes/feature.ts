import { type Feature, handleJob } from "../feature.ts";
import { dispatchEvents, dispatchPendingEvents } from "./dispatch.ts";
import { deleteExpiredReceiptsJob, dispatchEventsJob, dispatchPendingEventsJob } from "./jobs.ts";
import { deleteExpiredReceipts } from "./receipts.ts";
import type { EventSubscriber } from "./subscribers.ts";

export function createWritesFeature(subscribers: EventSubscriber[]): Feature {
  return {
    jobs: [
      handleJob(
        dispatchPendingEventsJob,
        (services) => dispatchPendingEvents(services, subscribers),
        { cron: "* * * * *" },
      ),
      handleJob(dispatchEventsJob, (services, payload) =>
        dispatchEvents(services, { ...payload, subscribers }),
      ),
      handleJob(deleteExpiredReceiptsJob, deleteExpiredReceipts, { cron: "*/5 * * * *" }),
    ],
  };
}
