import { getSession, signOutLocally } from "@/data/session-store";
import { useApiMutation } from "@/data/use-api-mutation";
import { useConfirmSignOut } from "@/features/offline/use-confirm-sign-out";

/** Returns a function that forgets the session at once, without waiting for the server. */
export function useSignOut(): () => Promise<void> {
  const confirmSignOut = useConfirmSignOut();
  const { mutate: logOut } = useApiMutation("logOut", { networkMode: "online", retry: 3 });

  return async () => {
    if (!(await confirmSignOut())) return;
    const session = getSession();
    if (session) logOut({ body: { refreshToken: session.refreshToken } });
    signOutLocally();
  };
}
