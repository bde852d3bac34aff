import type { Transport } from "@cropmark/client/transport";
import { sendWithXhr } from "@cropmark/client/xhr";
import { MutationCache, QueryCache, QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { createRoot } from "react-dom/client";
import { createConnection, loadAccount, signOut } from "../core/account.ts";
import { isSessionExpired } from "../core/errors.ts";
import type { Host } from "../core/host.ts";
import { Panel } from "./panel.tsx";
import { POLL_INTERVAL_MS } from "./queries.ts";
import { SignInView } from "./views/sign-in-view.tsx";

/** Uploads go as the raw request body, which every host can send. */
const transport: Transport<ArrayBuffer> = {
  send: sendWithXhr,
  upload: ({ file, ...request }) => sendWithXhr({ ...request, body: file.source }),
};

function createQueryClient(onError: (error: Error) => void): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({ onError }),
    mutationCache: new MutationCache({ onError }),
    defaultOptions: {
      // A panel gets no reliable focus or online events from its host, so it polls. A closed view
      // keeps no data, which after a send would name the wrong file or version.
      queries: {
        networkMode: "always",
        retry: false,
        gcTime: 0,
        refetchInterval: POLL_INTERVAL_MS,
      },
      mutations: { networkMode: "always" },
    },
  });
}

export function mountPanel(host: Host): void {
  const runtime = { storage: host.storage, transport };
  const container = document.body.appendChild(document.createElement("div"));
  container.className = "panel";
  const root = createRoot(container);
  let mountCount = 0;

  /** Mounts the stored account's screens with an empty cache. `reason` is why a session ended. */
  async function mountAccount(reason?: Error): Promise<void> {
    const account = await loadAccount(runtime);
    const queryClient = createQueryClient((error) => {
      if (isSessionExpired(error)) void mountAccount(error);
    });
    mountCount += 1;
    root.render(
      <QueryClientProvider key={mountCount} client={queryClient}>
        {account.session && !reason ? (
          <Panel
            host={host}
            connection={createConnection(runtime, account)}
            userName={account.session.user.displayName}
            onSignOut={() => signOut(runtime).then(() => mountAccount())}
          />
        ) : (
          <SignInView
            runtime={runtime}
            account={account}
            reason={reason}
            onSignedIn={() => mountAccount()}
          />
        )}
      </QueryClientProvider>,
    );
  }

  void mountAccount();
}
