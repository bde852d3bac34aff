import net from "node:net";
import { noop } from "es-toolkit";
import pg from "pg";
import type { Logger } from "pino";

const PROBE_INTERVAL_MS = 2000;
/** With the interval, this stays below the 20 s after which the app gives a request up. */
const PROBE_TIMEOUT_MS = 10_000;

export interface ConnectionConfig {
  connectionString: string;
  connectionTimeoutMillis: number;
  idle_in_transaction_session_timeout: number;
  stream: () => net.Socket;
}

interface ConnectionMonitor {
  /** Connections that are opened with this configuration are monitored. */
  config: ConnectionConfig;
  stop(): Promise<void>;
}

/**
 * A network partition or a failover leaves connections open and silent, and TCP takes a quarter of
 * an hour to notice. This closes them all when PostgreSQL stops answering a probe, so that waiting
 * queries fail and listeners reconnect.
 */
export function startConnectionMonitor(databaseUrl: string, logger: Logger): ConnectionMonitor {
  const sockets = new Set<net.Socket>();

  function createSocket(): net.Socket {
    const socket = new net.Socket();
    sockets.add(socket);
    return socket.once("close", () => sockets.delete(socket));
  }

  function closeConnections(): void {
    logger.warn({ timeoutMs: PROBE_TIMEOUT_MS }, "PostgreSQL did not answer; closing connections");
    for (const socket of sockets) socket.destroy();
  }

  const config = {
    connectionString: databaseUrl,
    connectionTimeoutMillis: 15_000,
    // PostgreSQL's own side of a partition: it frees the row locks of a process that went silent.
    idle_in_transaction_session_timeout: 60_000,
    stream: createSocket,
  };
  const probePool = new pg.Pool({ ...config, max: 1 }).on("error", noop);
  let isProbing = false;

  async function sendProbe(): Promise<void> {
    if (isProbing) return;
    isProbing = true;
    const timeout = setTimeout(closeConnections, PROBE_TIMEOUT_MS);
    // A refused or reset connection fails quickly by itself.
    await probePool.query("select 1").catch(noop);
    clearTimeout(timeout);
    isProbing = false;
  }

  const timer = setInterval(sendProbe, PROBE_INTERVAL_MS);
  return {
    config,
    stop(): Promise<void> {
      clearInterval(timer);
      return probePool.end();
    },
  };
}
