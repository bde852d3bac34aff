import net from "node:net";
import { pipeline } from "node:stream";
import pg from "pg";
import { listenOnFreePort } from "../../dev/free-port.ts";

/** Relays to PostgreSQL, so that a test can cause an outage without affecting other tests. */
export async function startDatabaseProxy(databaseUrl: string) {
  const { host, port } = new pg.Client(databaseUrl);
  const target = host.startsWith("/") ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const sockets = new Set<net.Socket>();
  let isAvailable = true;
  const server = net.createServer({ noDelay: true }, (socket) => {
    if (!isAvailable) return void socket.destroy();
    sockets.add(socket);
    pipeline(socket, net.connect(target).setNoDelay(), socket, () => sockets.delete(socket));
  });
  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${await listenOnFreePort(server)}`;
  url.searchParams.delete("host");
  return {
    url: url.href,
    beginOutage() {
      isAvailable = false;
      for (const socket of sockets) socket.destroy();
    },
    endOutage: () => void (isAvailable = true),
    stop: () => void server.close(),
  };
}
