import { createLogger } from "@cropmark/server/logger";
import { afterAll } from "vitest";
import { startHttpStandIn } from "../stand-ins/http-stand-in.ts";
import { setUpTestServer } from "../test-server.ts";
import { enableDryRuns } from "./send-request.ts";

/** A server for one test file, on which every route works. It may call only `receiverUrl`. */
export async function startRouteServer(logLevel) {
  const logLines = [];
  const receiver = await startHttpStandIn(() => ({}));
  const server = await setUpTestServer({
    environment: { OUTBOUND_ALLOW: new URL(receiver.url).host, TRUST_PROXY: "1" },
    logger: createLogger({ logLevel }, { write: (line) => logLines.push(line) }),
    smsSender: { send: async () => {} },
  });
  afterAll(() => receiver[Symbol.asyncDispose]());
  await enableDryRuns(server);
  return { ...server, receiverUrl: receiver.url, logLines };
}
