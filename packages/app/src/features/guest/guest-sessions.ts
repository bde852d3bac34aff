import type { GuestSession, LinkPreview } from "@cropmark/contract/sharing/schemas";
import { memoize } from "es-toolkit/function";
import { createContext } from "react";
import { createStore, useStore } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import { useRequiredContext } from "@/components/use-required-context";
import { useServerUrl } from "@/data/server-url";
import { secureStorage, watchSecureStorage } from "@/device/secure-storage";
import { eraseGuestCache } from "@/features/offline/cache/persist-cache";

/** What the device remembers of a visit through one link. */
export interface StoredGuestSession extends GuestSession {
  serverUrl: string;
  linkToken: string;
  isPersonalLink: boolean;
  /** The picture that loaded before the guest entered. */
  preview: LinkPreview | null;
}

// One key for each link, because secure storage limits the size of a value.
const getSessionStore = memoize((linkToken: string) => {
  const name = `cropmark.guest.${linkToken}`;
  const store = createStore(
    persist<{ session: StoredGuestSession | null }>(() => ({ session: null }), {
      name,
      storage: createJSONStorage(() => secureStorage),
    }),
  );
  watchSecureStorage(name, () => void store.persist.rehydrate());
  return store;
});

/** Returns null for a session of another server, whose token must not reach the current one. */
export function useStoredGuestSession(linkToken: string): StoredGuestSession | null {
  const serverUrl = useServerUrl();
  const session = useStore(getSessionStore(linkToken), (state) => state.session);
  return session?.serverUrl === serverUrl ? session : null;
}

export function saveGuestSession(session: StoredGuestSession): void {
  getSessionStore(session.linkToken).setState({ session });
}

export function deleteGuestSession(linkToken: string): void {
  getSessionStore(linkToken).setState({ session: null });
  eraseGuestCache();
}

export const GuestSessionContext = createContext<StoredGuestSession | null>(null);

export function useGuestSession(): StoredGuestSession {
  return useRequiredContext(GuestSessionContext, "GuestScope");
}
