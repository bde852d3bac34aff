import type { Server as HttpServer } from "node:http";
import { setImmediate, setTimeout as sleep } from "node:timers/promises";
import { RESYNC_MESSAGE } from "@cropmark/contract/realtime";
import { createAdapter } from "@socket.io/postgres-adapter";
import { debounce, noop } from "es-toolkit";
import type pg from "pg";
import type { Logger } from "pino";
import { Server } from "socket.io";
import { waitForDatabase } from "../database/wait-for-database.ts";
import { createAdapterPool } from "./adapter-pool.ts";
import { createRoomActivity, type RoomActivity } from "./room-activity.ts";

interface SocketServerOptions {
  httpServer: HttpServer;
  config: pg.PoolConfig;
  logger: Logger;
}

export interface SocketServer {
  io: Server;
  roomActivity: RoomActivity;
  /** Has every server's sockets refetch, because a broadcast may have been lost. */
  requestResync: () => void;
  /** Closes the transports, which makes the clients reconnect to another server. */
  disconnectSockets(): void;
  /** Publishes the remaining broadcasts, then releases the connections. */
  close(): Promise<void>;
}

// NOTIFY refuses a payload of exactly the adapter's default threshold of 8,000 bytes.
const PAYLOAD_THRESHOLD_BYTES = 7500;
// After an outage every server asks for a resync, and one is enough.
const RESYNC_DEBOUNCE_MS = 1000;

export function createSocketServer({
  httpServer,
  config,
  logger,
}: SocketServerOptions): SocketServer {
  const closing = new AbortController();
  const roomActivity = createRoomActivity();
  function emitResync(): void {
    roomActivity.resetIdleTimes();
    io.local.emit(RESYNC_MESSAGE);
  }
  const resyncLocalSockets = debounce(emitResync, RESYNC_DEBOUNCE_MS, {
    signal: closing.signal,
  });
  const adapterPool = createAdapterPool({
    config,
    logger,
    onListening: roomActivity.resetIdleTimes,
    onListenerRestored: resyncLocalSockets,
  });
  const io: Server = new Server(httpServer, {
    serveClient: false,
    cors: { origin: "*" },
    maxHttpBufferSize: 16_384,
    // Leaves WebSocket upgrades on other paths to their own listeners.
    destroyUpgrade: false,
    adapter: createAdapter(adapterPool.pool, {
      payloadThreshold: PAYLOAD_THRESHOLD_BYTES,
      errorHandler(error) {
        logger.warn({ err: error }, "realtime fan-out failed");
        void requestResync();
      },
    }),
  });
  io.on(RESYNC_MESSAGE, resyncLocalSockets);
  let isResyncPending = false;

  async function requestResync(): Promise<void> {
    if (isResyncPending) return;
    isResyncPending = true;
    await sleep(RESYNC_DEBOUNCE_MS);
    await waitForDatabase(adapterPool.pool, closing.signal);
    isResyncPending = false;
    if (closing.signal.aborted) return;
    resyncLocalSockets();
    io.serverSideEmit(RESYNC_MESSAGE);
  }

  async function close(): Promise<void> {
    closing.abort();
    // The broadcaster relays on the next turn, and the pool runs its queries in order.
    await setImmediate();
    await adapterPool.pool.query("select 1").catch(noop);
    await io.close();
    await adapterPool.end();
  }

  return {
    io,
    roomActivity,
    requestResync,
    close,
    disconnectSockets: () => void io.engine.close(),
  };
}
