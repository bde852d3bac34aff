import { MINUTE_MS } from "../durations.ts";

/** APNs accepts a new token every 20 to 60 minutes, and Google's access tokens last 60. */
const TOKEN_LIFETIME_MS = 40 * MINUTE_MS;

/** Returns a function that reuses the result of `createToken` until it expires or has failed. */
export function cacheToken(createToken: () => Promise<string>): () => Promise<string> {
  let cached: { token: Promise<string>; expiresAt: number } | undefined;

  async function createCachedToken(): Promise<string> {
    try {
      return await createToken();
    } catch (error) {
      cached = undefined;
      throw error;
    }
  }

  return function getToken() {
    if (!cached || cached.expiresAt <= Date.now()) {
      cached = { token: createCachedToken(), expiresAt: Date.now() + TOKEN_LIFETIME_MS };
    }
    return cached.token;
  };
}
