import pg from "pg";
import type { Logger } from "pino";

interface AdapterPoolOptions {
  config: pg.PoolConfig;
  logger: Logger;
  /** Called on each listening connection's first notification. */
  onListening: () => void;
  /** Called when notifications arrive again after the listening connection was lost. */
  onListenerRestored: () => void;
}

/**
 * Creates the Socket.IO adapter's own pool. One connection listens and one publishes, which keeps
 * broadcasts in order. The adapter neither handles errors on its listening connection nor releases
 * it when it ends, so this pool does both.
 */
export function createAdapterPool({
  config,
  logger,
  onListening,
  onListenerRestored,
}: AdapterPoolOptions): pg.Pool {
  const pool = new pg.Pool({ ...config, max: 2 });
  const acquiredClients = new Set<pg.PoolClient>();
  let hasLostListener = false;

  function logError(error: Error): void {
    logger.warn({ err: error }, "realtime database connection failed");
  }

  pool.on("error", logError);
  pool.on("acquire", (client) => acquiredClients.add(client));
  pool.on("release", (_error, client) => acquiredClients.delete(client));
  pool.on("connect", (client) => {
    client.on("error", logError);
    client.once("end", () => {
      if (!acquiredClients.has(client)) return;
      client.release(true);
      hasLostListener = true;
    });
    // The adapter publishes a heartbeat every 5 s, and receives its own.
    client.once("notification", () => {
      onListening();
      if (hasLostListener) onListenerRestored();
    });
  });
  return pool;
}
