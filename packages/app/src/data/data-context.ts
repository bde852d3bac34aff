import type { ApiClient } from "@cropmark/client/api-client";
import type { RealtimeClient, RealtimeOptions } from "@cropmark/client/realtime";
import type { Transport } from "@cropmark/client/transport";
import { createContext } from "react";
import { useRequiredContext } from "@/components/use-required-context";

/** The app's whole access to the network, supplied by the entry point. */
export interface NetworkClients {
  transport: Transport;
  createRealtime: (options: RealtimeOptions) => RealtimeClient;
}

export type Identity =
  | { kind: "anonymous"; id: null; name: null }
  | { kind: "user"; id: string; name: string }
  | {
      kind: "guest";
      id: string;
      name: string;
      /** The token in `/review/:token`, for building paths. */
      linkToken: string;
      permission: "view" | "comment";
    };

export interface DataClients {
  api: ApiClient;
  realtime: RealtimeClient;
}

export const NetworkClientsContext = createContext<NetworkClients | null>(null);
export const DataClientsContext = createContext<DataClients | null>(null);
export const IdentityContext = createContext<Identity | null>(null);

export function useNetworkClients(): NetworkClients {
  return useRequiredContext(NetworkClientsContext, "DataRoot");
}

/** Who the nearest DataProvider acts as. */
export function useIdentity(): Identity {
  return useRequiredContext(IdentityContext, "DataRoot");
}

export function useApi(): ApiClient {
  return useRequiredContext(DataClientsContext, "DataRoot").api;
}

export function useRealtime(): RealtimeClient {
  return useRequiredContext(DataClientsContext, "DataRoot").realtime;
}
