import { once } from "node:events";
import http from "node:http";
import { MINUTE_MS } from "../durations.ts";

const SOCKET_IDLE_TIMEOUT_MS = 5 * MINUTE_MS;
/** Above the 60 s for which proxies keep an idle connection, so that they never reuse a closed one. */
const KEEP_ALIVE_TIMEOUT_MS = 75_000;
const DRAIN_TIMEOUT_MS = 60_000;
const IDLE_CHECK_INTERVAL_MS = 50;

interface DrainableServer {
  httpServer: http.Server;
  /** Stops listening, and resolves once the running requests have been answered. */
  drain: () => Promise<void>;
}

export function createHttpServer(handleRequest: http.RequestListener): DrainableServer {
  const options = { requestTimeout: 0, keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS };
  const httpServer = http.createServer(options, (request, response) => {
    // A busy proxy would otherwise keep its connection in use for as long as the drain lasts.
    if (!httpServer.listening) response.setHeader("Connection", "close");
    handleRequest(request, response);
  });
  // A large upload on a slow connection may take any time, as long as it does not stall.
  httpServer.setTimeout(SOCKET_IDLE_TIMEOUT_MS);

  async function drain(): Promise<void> {
    const idleTimer = setInterval(() => httpServer.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
    const timeout = setTimeout(() => httpServer.closeAllConnections(), DRAIN_TIMEOUT_MS);
    await once(httpServer.close(), "close");
    clearInterval(idleTimer);
    clearTimeout(timeout);
  }

  return { httpServer, drain };
}
