import { type QueryClient, useQueryClient } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { useIdentity } from "@/data/data-context";
import { persistCache } from "./persist-cache";

/** Persists the enclosing identity's query cache. Returns true while it is being restored. */
export function usePersistedCache(ownerKey: string): boolean {
  const queryClient = useQueryClient();
  const { kind, id } = useIdentity();
  const [restoredClient, setRestoredClient] = useState<QueryClient | null>(null);

  useEffect(() => {
    if (kind === "anonymous") return undefined;
    const { restored, stop } = persistCache(queryClient, { kind, id, ownerKey });
    // An unreadable cache is deleted by the persister, and the app starts without it.
    void Promise.allSettled([restored]).then(() => setRestoredClient(queryClient));
    return stop;
  }, [queryClient, kind, id, ownerKey]);

  return kind !== "anonymous" && restoredClient !== queryClient;
}
