import type { Server as HttpServer } from "node:http";
import { RESYNC_MESSAGE } from "@cropmark/contract/realtime";
import { createAdapter } from "@socket.io/postgres-adapter";
import type pg from "pg";
import type { Logger } from "pino";
import { Server } from "socket.io";
import { waitForDatabase } from "../database/wait-for-database.ts";
import { createAdapterPool } from "./adapter-pool.ts";

interface SocketServerOptions {
  httpServer: HttpServer;
  pool: pg.Pool;
  logger: Logger;
}

interface SocketServer {
  io: Server;
  /** Disconnects every socket, and closes `httpServer` once its requests have finished. */
  close(): Promise<void>;
}

// NOTIFY refuses a payload of exactly the adapter's default threshold of 8,000 bytes.
const PAYLOAD_THRESHOLD_BYTES = 7500;
// The adapter retries LISTEN at most 3 s after its last failed attempt.
const ADAPTER_RECONNECT_MS = 3500;

export function createSocketServer({
  httpServer,
  pool,
  logger,
}: SocketServerOptions): SocketServer {
  const closing = new AbortController();
  const adapterPool = createAdapterPool({
    config: pool.options,
    logger,
    onListenerLost: () => void scheduleResync(),
  });
  const io = new Server(httpServer, {
    serveClient: false,
    cors: { origin: "*" },
    maxHttpBufferSize: 16_384,
    // Leaves WebSocket upgrades on other paths to their own listeners.
    destroyUpgrade: false,
    adapter: createAdapter(adapterPool, {
      payloadThreshold: PAYLOAD_THRESHOLD_BYTES,
      errorHandler: (error) => logger.warn({ err: error }, "realtime fan-out failed"),
    }),
  });

  // Sockets stay connected through a database outage and miss the other servers' events.
  async function scheduleResync(): Promise<void> {
    await waitForDatabase(adapterPool, closing.signal);
    setTimeout(() => io.local.emit(RESYNC_MESSAGE), ADAPTER_RECONNECT_MS).unref();
  }

  async function close(): Promise<void> {
    closing.abort();
    await io.close();
    await adapterPool.end();
  }

  return { io, close };
}
