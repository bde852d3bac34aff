import { once } from "node:events";
import http from "node:http";
import { buffer } from "node:stream/consumers";
import { listenOnFreePort } from "../../../dev/free-port.ts";

/** Lets a server call the stand-ins, which listen on loopback. */
export const STAND_IN_ENVIRONMENT = { OUTBOUND_ALLOW: "127.0.0.1" };

export interface ReceivedRequest {
  method: string;
  url: URL;
  headers: Record<string, string>;
  text: string;
  receivedAt: number;
}

export interface StandInReply {
  status?: number;
  headers?: Record<string, string>;
  body?: string | Uint8Array;
  json?: unknown;
}

type Handler = (request: ReceivedRequest) => StandInReply | Promise<StandInReply>;

/** A loopback HTTP server. Replies pushed to `nextReplies` are used before `handle` is asked. */
export async function startHttpStandIn(handle: Handler) {
  const requests: ReceivedRequest[] = [];
  const nextReplies: (StandInReply | Promise<StandInReply>)[] = [];
  const server = http.createServer(async (incoming, response) => {
    const request = {
      method: incoming.method!,
      url: new URL(incoming.url!, url),
      headers: incoming.headers as Record<string, string>,
      receivedAt: Date.now(),
      text: (await buffer(incoming)).toString(),
    };
    requests.push(request);
    const { status = 200, headers, body, json } = await (nextReplies.shift() ?? handle(request));
    response.writeHead(status, headers).end(body ?? JSON.stringify(json));
  });
  const url: string = `http://127.0.0.1:${await listenOnFreePort(server)}`;
  return {
    url,
    requests,
    nextReplies,
    async [Symbol.asyncDispose]() {
      server.close().closeAllConnections();
      await once(server, "close");
    },
  };
}
