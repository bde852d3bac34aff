import { onlineManager } from "@tanstack/react-query";
import { useEffect } from "react";
import { useApi } from "@/data/data-context";
import { watchNetwork } from "@/device/network";

/** Feeds the device's connectivity to React Query, which pauses queries while it is offline. */
export function useConnectivity(): void {
  const api = useApi();
  useEffect(() => {
    onlineManager.setEventListener((setOnline) =>
      watchNetwork(async (isConnected) => {
        setOnline(isConnected);
        if (isConnected) return;
        // A server on the same computer is reachable without any network.
        const [health] = await Promise.allSettled([api.call("getHealth", {})]);
        if (health.status === "fulfilled") setOnline(true);
      }),
    );
  }, [api]);
}
