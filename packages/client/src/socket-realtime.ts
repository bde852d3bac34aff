import {
  ACCESS_ENDED_MESSAGE,
  REALTIME_PATH,
  RESYNC_MESSAGE,
  type Subscription,
  type SubscriptionReply,
} from "@cropmark/contract/realtime";
import { io } from "socket.io-client";
import type {
  RealtimeClient,
  RealtimeListener,
  RealtimeMessage,
  RealtimeOptions,
} from "./realtime.ts";

const MIN_RECONNECT_DELAY_MS = 500;
const MAX_RECONNECT_DELAY_MS = 10_000;

export function createSocketRealtime({ serverUrl, getToken }: RealtimeOptions): RealtimeClient {
  const socket = io(serverUrl, {
    path: REALTIME_PATH,
    // Long polling would need sticky sessions in front of several servers.
    transports: ["websocket"],
    autoConnect: false,
    forceNew: true,
    reconnectionDelay: MIN_RECONNECT_DELAY_MS,
    reconnectionDelayMax: MAX_RECONNECT_DELAY_MS,
    auth: (sendAuth) => sendAuth({ token: getToken() }),
  });
  const subscriptions = new Map<string, { subscription: Subscription; referenceCount: number }>();

  /** Resolves to the reply's `idleMs`, or to 0 when the subscription fails. */
  function sendSubscription(subscription: Subscription): Promise<number> {
    return socket.emitWithAck("subscribe", subscription).then(
      ({ idleMs = 0 }: SubscriptionReply) => idleMs,
      () => 0,
    );
  }

  function connect({ onMessage, onResync }: RealtimeListener): () => void {
    let hasFailed = false;
    let refusalCount = 0;
    let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

    // Socket.IO gives up once the server refuses or closes the socket. The refetch renews an
    // expired token, or shows that access has ended, before the next attempt.
    function handleFailure(): void {
      hasFailed = true;
      if (socket.active) return;
      onResync();
      const delayMs = Math.min(MIN_RECONNECT_DELAY_MS * 2 ** refusalCount, MAX_RECONNECT_DELAY_MS);
      refusalCount += 1;
      reconnectTimer = setTimeout(() => socket.connect(), delayMs);
    }

    async function restoreSubscriptions(): Promise<void> {
      refusalCount = 0;
      const idleDurationsMs = await Promise.all(
        [...subscriptions.values()].map(({ subscription }) => sendSubscription(subscription)),
      );
      // Requests may have failed along with the socket, so a failure makes everything stale.
      const isIdleKnown = !hasFailed && idleDurationsMs.length > 0;
      onResync(isIdleKnown ? Date.now() - Math.min(...idleDurationsMs) : undefined);
    }

    socket.on("connect", () => void restoreSubscriptions());
    socket.on("connect_error", handleFailure);
    socket.on("disconnect", handleFailure);
    socket.onAny((name: string, message: RealtimeMessage) => {
      if (name === RESYNC_MESSAGE) onResync();
      else if (name !== ACCESS_ENDED_MESSAGE) onMessage(message);
    });
    socket.connect();

    return () => {
      clearTimeout(reconnectTimer);
      socket.offAny().off().disconnect();
    };
  }

  function subscribe(subscription: Subscription): () => void {
    const key = `${subscription.resource}:${subscription.id}`;
    const entry = subscriptions.get(key) ?? { subscription, referenceCount: 0 };
    subscriptions.set(key, entry);
    entry.referenceCount += 1;
    if (entry.referenceCount === 1 && socket.connected) {
      // A refusal is ignored: the screen's REST calls are refused too, and show the error.
      void sendSubscription(subscription);
    }

    return () => {
      entry.referenceCount -= 1;
      if (entry.referenceCount > 0) return;
      subscriptions.delete(key);
      if (socket.connected) socket.emit("unsubscribe", subscription);
    };
  }

  return { connect, subscribe };
}
