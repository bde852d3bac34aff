import { createApiClient } from "@cropmark/client/api-client";
import type { Credentials } from "@cropmark/client/credentials";
import type { ApiError } from "@cropmark/contract/http/errors";
import { QueryClientProvider } from "@tanstack/react-query";
import { type ReactElement, type ReactNode, useEffect, useMemo } from "react";
import { OfflineProvider } from "@/features/offline/offline-provider";
import { type CacheScope, createCacheUpdater } from "../cache-updater";
import { createId } from "../create-id";
import {
  type DataClients,
  DataClientsContext,
  type Identity,
  IdentityContext,
  type NetworkClients,
  useNetworkClients,
} from "../data-context";
import { useServerUrl } from "../server-url";
import { cacheRules } from "./cache-rule-table";
import { createQueryClient } from "./query-client";

interface ScopeOptions {
  /** A new object starts a new cache and socket, so memoize it per identity. */
  credentials: Credentials;
  /** Observes every refusal, such as a guest's 410. Must be stable, like `credentials`. */
  onRefusal?: (error: ApiError) => void;
}

function createScope(
  options: ScopeOptions & NetworkClients & { serverUrl: string },
): DataClients & CacheScope {
  const { serverUrl, transport, createRealtime, credentials, onRefusal } = options;
  return {
    api: createApiClient({ serverUrl, transport, createId, credentials, onRefusal }),
    realtime: createRealtime({ serverUrl, getToken: credentials.getToken }),
    queryClient: createQueryClient(),
    createdAt: Date.now(),
  };
}

interface DataProviderProps extends ScopeOptions {
  identity: Identity;
  children: ReactNode;
}

/** Holds one identity's API client, query cache and socket. A guest's nests inside the user's. */
export function DataProvider(props: DataProviderProps): ReactElement {
  const { identity, credentials, onRefusal, children } = props;
  const networkClients = useNetworkClients();
  const serverUrl = useServerUrl();
  const scope = useMemo(
    () => createScope({ ...networkClients, serverUrl, credentials, onRefusal }),
    [networkClients, serverUrl, credentials, onRefusal],
  );

  const isAnonymous = identity.kind === "anonymous";
  useEffect(() => {
    if (isAnonymous) return undefined;
    return scope.realtime.connect(createCacheUpdater(scope, cacheRules));
  }, [scope, isAnonymous]);

  return (
    <DataClientsContext value={scope}>
      <IdentityContext value={identity}>
        <QueryClientProvider client={scope.queryClient}>
          <OfflineProvider>{children}</OfflineProvider>
        </QueryClientProvider>
      </IdentityContext>
    </DataClientsContext>
  );
}
