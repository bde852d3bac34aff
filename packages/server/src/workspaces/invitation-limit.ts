import type { RateLimit } from "../rate-limits/rate-limiter.ts";

/** Counts invitations to reviewers and to members together. The key is the workspace's id. */
export const INVITATIONS_PER_WORKSPACE: RateLimit = {
  name: "invitations-per-workspace",
  points: 2_000,
  durationSeconds: 24 * 60 * 60,
  message: "A workspace can send 2,000 invitations a day. Try again tomorrow.",
};
