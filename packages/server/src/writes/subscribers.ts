import type { EventType } from "@cropmark/contract/event-table";
import type { RecordedEvent, Write } from "./write.ts";

/**
 * Reacts to committed events exactly once, a batch at a time and oldest first. It writes rows and
 * queues jobs, and does no network I/O.
 */
export type EventSubscriber = (write: Write, events: RecordedEvent[]) => Promise<void>;

/** For infrequent events. A subscriber to frequent ones should share its queries across the batch. */
export function subscribeToEvents<Type extends EventType>(
  types: readonly Type[],
  handleEvent: (write: Write, event: RecordedEvent<NoInfer<Type>>) => Promise<void>,
): EventSubscriber {
  function isSubscribed(event: RecordedEvent): event is RecordedEvent & RecordedEvent<Type> {
    return types.some((type) => type === event.type);
  }
  return async (write, events) => {
    for (const event of events.filter(isSubscribed)) await handleEvent(write, event);
  };
}
