import { randomUUID } from "node:crypto";
import { routes } from "@cropmark/contract/route-table";
import { expect, onTestFinished, test } from "vitest";
import { startTestServer } from "../../../../test/support/test-server.ts";

const ALLOWED_FAILURE_COUNT = 10;

/** Uses up the wrong passwords of 203.0.113.1, and returns a function that tries one more. */
async function exhaustSignInLimit(environment: Record<string, string>) {
  const server = await startTestServer({ environment });
  onTestFinished(() => server.stop());

  async function getSignInStatus(forwardedFor: string) {
    const response = await fetch(`${server.url}/api/v1${routes.logIn.path}`, {
      method: "POST",
      headers: {
        "Content-Type": "application/json",
        "Idempotency-Key": randomUUID(),
        "X-Forwarded-For": forwardedFor,
      },
      body: JSON.stringify({ email: "kim@example.com", password: "wrong password" }),
    });
    return response.status;
  }

  for (let count = 0; count < ALLOWED_FAILURE_COUNT; count++) await getSignInStatus("203.0.113.1");
  return getSignInStatus;
}

test("behind one proxy, the client is the last address in X-Forwarded-For", async () => {
  const getSignInStatus = await exhaustSignInLimit({ TRUST_PROXY: "1" });

  expect(await getSignInStatus("203.0.113.2, 203.0.113.1")).toBe(429);
  expect(await getSignInStatus("203.0.113.1, 203.0.113.2")).toBe(401);
});

test("without a proxy, X-Forwarded-For is ignored", async () => {
  const getSignInStatus = await exhaustSignInLimit({});

  expect(await getSignInStatus("203.0.113.2")).toBe(429);
});
