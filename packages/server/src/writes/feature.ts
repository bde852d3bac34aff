import { type Feature, handleJob } from "../feature.ts";
import { deleteExpiredReceiptsJob, dispatchEventsJob } from "./jobs.ts";
import { deleteExpiredReceipts } from "./receipts.ts";
import { dispatchEvents, type EventSubscriber } from "./subscribers.ts";

export function createWritesFeature(subscribers: EventSubscriber[]): Feature {
  return {
    jobs: [
      handleJob(dispatchEventsJob, (services, payload) =>
        dispatchEvents(services, { ...payload, subscribers }),
      ),
      handleJob(deleteExpiredReceiptsJob, deleteExpiredReceipts, { cron: "*/5 * * * *" }),
    ],
  };
}
