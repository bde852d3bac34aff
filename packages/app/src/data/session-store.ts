import type { Session, User } from "@cropmark/contract/accounts/schemas";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import { secureStorage, watchSecureStorage } from "@/device/secure-storage";

const STORAGE_KEY = "cropmark.session";

interface SessionState {
  session: Session | null;
  /** True after the user chose to sign out, as opposed to a session that expired. */
  hasSignedOut?: boolean;
}

const useSessionStore = create(
  persist<SessionState>(() => ({ session: null }), {
    name: STORAGE_KEY,
    partialize: ({ session }) => ({ session }),
    storage: createJSONStorage(() => secureStorage),
  }),
);

// Tabs share one session, so each adopts the tokens that another has rotated.
watchSecureStorage(STORAGE_KEY, () => void useSessionStore.persist.rehydrate());

export function getSession(): Session | null {
  return useSessionStore.getState().session;
}

export function setSession(session: Session | null): void {
  useSessionStore.setState({ session, hasSignedOut: false });
}

export function signOutLocally(): void {
  useSessionStore.setState({ session: null, hasSignedOut: true });
}

export function useHasSignedOut(): boolean {
  return useSessionStore((state) => state.hasSignedOut === true);
}

/** The signed-in account. A screen that guests can also open uses `useIdentity` instead. */
export function useUser(): User | null {
  return useSessionStore((state) => state.session?.user ?? null);
}
