import type { GuestCaller } from "../access/callers.ts";
import type { RateLimit } from "../rate-limits/rate-limiter.ts";
import type { Services } from "../services.ts";

const WRITES_PER_LINK_AND_CLIENT: RateLimit = {
  name: "guest-writes",
  points: 3_000,
  durationSeconds: 60,
  store: "memory",
  message: "This link takes 3,000 changes a minute from your network. Try again shortly.",
};

/** Counts by link, because whoever holds a shared link can enter as any number of guests. */
export function limitGuestWrites(
  { rateLimiter }: Services,
  { caller, clientAddress }: { caller: GuestCaller; clientAddress: string },
): Promise<void> {
  return rateLimiter.consume(WRITES_PER_LINK_AND_CLIENT, `${caller.shareLinkId} ${clientAddress}`);
}
