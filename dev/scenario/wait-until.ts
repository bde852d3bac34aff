import { setTimeout as sleep } from "node:timers/promises";

const POLL_INTERVAL_MS = 25;
const TIMEOUT_MS = 45_000;

type Probe<Value> = () => Value | Promise<Value>;

/** Polls `probe` until it gives a truthy value. `description` names it in the timeout error. */
export async function waitUntil<Value>(
  description: string,
  probe: Probe<Value | false | null | undefined>,
): Promise<Value> {
  const deadline = Date.now() + TIMEOUT_MS;
  while (Date.now() < deadline) {
    const value = await probe();
    if (value) return value;
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`Timed out after ${TIMEOUT_MS} ms waiting for ${description}`);
}
