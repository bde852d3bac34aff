import type pg from "pg";
import type { Logger } from "pino";
import { createPool } from "../database/connection.ts";

interface AdapterPoolOptions {
  config: pg.PoolConfig;
  logger: Logger;
  /** Called on each listening connection's first notification. */
  onListening: () => void;
  /** Called when notifications arrive again after the listening connection was lost. */
  onListenerRestored: () => void;
}

interface AdapterPool {
  pool: pg.Pool;
  /** Call it after the adapter has closed. */
  end(): Promise<void>;
}

/**
 * Gives the Socket.IO adapter one connection for `connect`, on which it listens, and one for
 * `query`, which keeps broadcasts in order. They are pooled apart because the adapter reconnects
 * twice after a failed LISTEN, and would take both. It also never releases a connection that ended.
 */
export function createAdapterPool({
  config,
  logger,
  onListening,
  onListenerRestored,
}: AdapterPoolOptions): AdapterPool {
  const listenerPool = createPool({ ...config, max: 1 }, logger);
  const publisherPool = createPool({ ...config, max: 1 }, logger);
  let listener: pg.PoolClient | undefined;
  let hasLostListener = false;

  listenerPool.on("acquire", (client) => (listener = client));
  listenerPool.on("release", () => (listener = undefined));
  listenerPool.on("connect", (client) => {
    client.once("end", () => {
      if (client !== listener) return;
      hasLostListener = true;
      client.release(true);
    });
    // The adapter publishes a heartbeat every 5 s, and receives its own.
    client.once("notification", () => {
      onListening();
      if (hasLostListener) onListenerRestored();
    });
  });

  return {
    pool: Object.assign(listenerPool, { query: publisherPool.query.bind(publisherPool) }),
    end(): Promise<void> {
      // Not awaited: an adapter that closed in the middle of connecting keeps that connection.
      void listenerPool.end();
      return publisherPool.end();
    },
  };
}
