import type { EventType } from "@cropmark/contract/event-table";
import type { Services } from "../services.ts";
import { runJobWrite } from "./run-write.ts";
import type { RecordedEvent, Write } from "./write.ts";

/** Reacts to a committed event exactly once. It writes rows and queues jobs, and does no network I/O. */
export type EventSubscriber<Type extends EventType = EventType> = (
  write: Write,
  event: RecordedEvent<Type>,
) => Promise<void>;

export function subscribeToEvents<Type extends EventType>(
  types: readonly Type[],
  subscriber: EventSubscriber<NoInfer<Type>>,
): EventSubscriber {
  function isSubscribed(event: RecordedEvent): event is RecordedEvent & RecordedEvent<Type> {
    return types.some((type) => type === event.type);
  }
  return async (write, event) => {
    if (isSubscribed(event)) await subscriber(write, event);
  };
}

interface Dispatch {
  key: string;
  eventIds: string[];
  subscribers: EventSubscriber[];
}

export async function dispatchEvents(
  services: Services,
  { key, eventIds, subscribers }: Dispatch,
): Promise<void> {
  async function notifySubscribers(write: Write): Promise<void> {
    const events = await write
      .database("activityEvents")
      .whereIn("id", eventIds)
      .orderBy("sequence")
      .select<RecordedEvent[]>();
    for (const event of events) {
      for (const subscriber of subscribers) await subscriber(write, event);
    }
  }
  await runJobWrite(services, notifySubscribers, { key });
}
