import { afterAll } from "vitest";
import { startTestServer } from "./test-server.ts";

/** One server for a whole test file, allowed to call stand-ins on loopback. */
export async function startIntegrationServer() {
  const server = await startTestServer({ environment: { OUTBOUND_ALLOW: "127.0.0.1" } });
  afterAll(() => server.stop());
  return server;
}
