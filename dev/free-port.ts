import { once } from "node:events";
import net from "node:net";

/** Listens on a free loopback port, and gives its number. */
export async function listenOnFreePort(server: net.Server): Promise<number> {
  await once(server.listen(0, "127.0.0.1"), "listening");
  const address = server.address();
  if (address === null || typeof address === "string") throw new Error("Expected a TCP address");
  return address.port;
}

/** For a process that must be told its port before it starts. */
export async function findFreePort(): Promise<number> {
  const server = net.createServer();
  const port = await listenOnFreePort(server);
  await once(server.close(), "close");
  return port;
}
