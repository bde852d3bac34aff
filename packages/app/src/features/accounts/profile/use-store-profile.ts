import { type Profile, userSchema } from "@cropmark/contract/accounts/schemas";
import { useQueryClient } from "@tanstack/react-query";
import { getQueryKey } from "@/data/queries";
import { getSession, setSession } from "@/data/session-store";

/** Returns a function that puts a changed profile in the cache and in the stored session. */
export function useStoreProfile(): (profile: Profile) => void {
  const queryClient = useQueryClient();
  return (profile) => {
    queryClient.setQueryData(getQueryKey("getProfile", {}), profile);
    const session = getSession();
    if (session?.user.id === profile.id)
      setSession({ ...session, user: userSchema.parse(profile) });
  };
}
