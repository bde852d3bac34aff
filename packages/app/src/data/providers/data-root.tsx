import { createApiClient } from "@cropmark/client/api-client";
import { createSessionCredentials, type Credentials } from "@cropmark/client/credentials";
import type { Transport } from "@cropmark/client/transport";
import { type ReactElement, type ReactNode, useEffect, useMemo } from "react";
import { deleteAllPickedCopies } from "@/device/files/file-picker";
import { cancelAllUploads } from "@/features/files/uploads/upload-queue";
import { createId } from "../create-id";
import { type Identity, type NetworkClients, NetworkClientsContext } from "../data-context";
import { useServerUrl } from "../server-url";
import { getSession, setSession, useUser } from "../session-store";
import { DataProvider } from "./data-provider";

const ANONYMOUS: Identity = { kind: "anonymous", id: null, name: null };

/** Bound to `userId`, so that a request begun by one account is never sent as the next one. */
function createUserCredentials(options: {
  userId: string | undefined;
  serverUrl: string;
  transport: Transport;
}): Credentials {
  const { userId, serverUrl, transport } = options;
  const publicApi = createApiClient({ serverUrl, transport, createId });
  return createSessionCredentials({
    getSession: () => (getSession()?.user.id === userId ? getSession() : null),
    setSession,
    refreshSession: (refreshToken) => publicApi.call("refreshSession", { body: { refreshToken } }),
  });
}

interface DataRootProps {
  clients: NetworkClients;
  children: ReactNode;
}

/** Provides the signed-in user's data scope, or an anonymous one. */
export function DataRoot({ clients, children }: DataRootProps): ReactElement {
  const user = useUser();
  const userId = user?.id;
  const serverUrl = useServerUrl();
  const credentials = useMemo(
    () => createUserCredentials({ userId, serverUrl, transport: clients.transport }),
    [userId, serverUrl, clients.transport],
  );
  // Neither the upload queue nor the files of an abandoned form may pass to the next account or run.
  useEffect(() => {
    deleteAllPickedCopies();
    return userId ? cancelAllUploads : undefined;
  }, [userId]);
  const identity: Identity = user
    ? { kind: "user", id: user.id, name: user.displayName }
    : ANONYMOUS;

  return (
    <NetworkClientsContext value={clients}>
      <DataProvider identity={identity} credentials={credentials}>
        {children}
      </DataProvider>
    </NetworkClientsContext>
  );
}
