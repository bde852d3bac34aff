import net from "node:net";
import { listenOnFreePort } from "../../dev/free-port.ts";

interface Connection {
  client: net.Socket;
  upstream: net.Socket;
}

interface Interception {
  /** Tested against a reply, preceded by what the client sent since the previous reply. */
  pattern: RegExp;
  resolve: (client: net.Socket) => void;
}

/** A loopback relay in front of one service, through which a test injects network faults. */
export async function startTcpProxy(target: net.NetConnectOpts) {
  const connections = new Set<Connection>();
  const silentConnections = new WeakSet<Connection>();
  let outage: "reset" | "silent" | undefined;
  let interception: Interception | undefined;

  function relayData(connection: Connection) {
    const { client, upstream } = connection;
    let requestText = "";
    client.on("data", (chunk) => {
      if (interception) requestText += chunk;
      if (!silentConnections.has(connection)) upstream.write(chunk);
    });
    upstream.on("data", (chunk) => {
      if (interception?.pattern.test(requestText + chunk)) {
        silentConnections.add(connection);
        interception.resolve(client);
        interception = undefined;
      }
      requestText = "";
      if (!silentConnections.has(connection)) client.write(chunk);
    });
  }

  const server = net.createServer({ noDelay: true }, (client) => {
    if (outage === "reset") return void client.destroy();
    const upstream = net.connect(target).setNoDelay();
    const connection = { client, upstream };
    connections.add(connection);
    if (outage === "silent") silentConnections.add(connection);
    relayData(connection);
    client.on("error", () => client.destroy()).on("close", () => upstream.destroy());
    upstream.on("error", () => client.destroy()).on("close", () => client.end());
    client.on("close", () => connections.delete(connection));
  });

  function resetConnections() {
    for (const { client } of connections) client.destroy();
  }

  return {
    host: `127.0.0.1:${await listenOnFreePort(server)}`,
    resetConnections,
    /** Closes every connection and refuses new ones, as a stopped service does. */
    beginOutage() {
      outage = "reset";
      resetConnections();
    },
    /** Drops all data and closes nothing. These connections stay silent after `endOutage`. */
    beginPartition() {
      outage = "silent";
      for (const connection of connections) silentConnections.add(connection);
    },
    endOutage: () => void (outage = undefined),
    /** Lets the service act on the next matching exchange, drops its reply, and gives its socket. */
    dropReply: (pattern: RegExp) =>
      new Promise<net.Socket>((resolve) => void (interception = { pattern, resolve })),
    stop() {
      server.close();
      resetConnections();
    },
  };
}
