import type { Session } from "@cropmark/contract/accounts/schemas";
import { ApiError } from "@cropmark/contract/http/errors";

export interface Credentials {
  getToken: () => string | null;
  /** Called when the server rejects `rejectedToken`. Resolves to true if a newer token exists. */
  renewToken?: (rejectedToken: string) => Promise<boolean>;
}

interface SessionCredentialsOptions {
  getSession: () => Session | null;
  setSession: (session: Session | null) => void;
  refreshSession: (refreshToken: string) => Promise<Session>;
}

/** A user's credentials. Concurrent renewals share one refresh request. */
export function createSessionCredentials({
  getSession,
  setSession,
  refreshSession,
}: SessionCredentialsOptions): Credentials {
  let pendingRotation: Promise<void> | null = null;

  async function rotateTokens(refreshToken: string): Promise<void> {
    const session = await refreshSession(refreshToken).catch((error: unknown) => {
      // Only a refusal ends the session: a lost connection must not sign the user out.
      if (error instanceof ApiError && error.status === 401) return null;
      throw error;
    });
    // A sign-out or another tab may have replaced the session during the request.
    if (getSession()?.refreshToken === refreshToken) setSession(session);
  }

  return {
    getToken: () => getSession()?.token ?? null,

    async renewToken(rejectedToken) {
      const session = getSession();
      if (session?.token === rejectedToken) {
        pendingRotation ??= rotateTokens(session.refreshToken).finally(() => {
          pendingRotation = null;
        });
        await pendingRotation;
      }
      return getSession() !== null;
    },
  };
}
