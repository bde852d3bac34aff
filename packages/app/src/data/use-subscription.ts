import type { Subscription } from "@cropmark/contract/realtime";
import { useEffect } from "react";
import { useRealtime } from "./data-context";

/** Receives a workspace's or project's realtime events while the component is mounted. */
export function useSubscription(
  resource: Subscription["resource"],
  id: string | null | undefined,
): void {
  const realtime = useRealtime();
  useEffect(
    () => (id ? realtime.subscribe({ resource, id }) : undefined),
    [realtime, resource, id],
  );
}
