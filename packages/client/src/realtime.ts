import type { RealtimeEvent, Subscription, UserMessage } from "@cropmark/contract/realtime";

/** A user message has none of an event's optional ids, so both can be read alike. */
export type RealtimeMessage =
  | RealtimeEvent
  | (UserMessage & Partial<Omit<RealtimeEvent, keyof UserMessage>>);

export interface RealtimeListener {
  onMessage: (message: RealtimeMessage) => void;
  /**
   * Messages may have been missed, or access may have changed, until `staleBefore` (epoch
   * milliseconds, by default now). Refetch whatever was requested earlier.
   */
  onResync: (staleBefore?: number) => void;
}

export interface RealtimeClient {
  /** Connects, and reconnects with backoff, until the returned function is called. */
  connect: (listener: RealtimeListener) => () => void;
  /** Subscriptions are reference-counted and survive reconnects. Returns the unsubscriber. */
  subscribe: (subscription: Subscription) => () => void;
}

export interface RealtimeOptions {
  serverUrl: string;
  getToken: () => string | null;
}
