import { type ApiClient, createApiClient } from "@cropmark/client/api-client";
import { createSessionCredentials } from "@cropmark/client/credentials";
import { parseServerAddress } from "@cropmark/client/server-address";
import type { Transport } from "@cropmark/client/transport";
import { sessionSchema } from "@cropmark/contract/accounts/schemas";
import { v4 as createId } from "uuid";
import { z } from "zod";
import { UserError } from "./errors.ts";
import type { HostStorage } from "./host.ts";
import { readStoredValue } from "./stored-values.ts";
import { t } from "./wording.ts";

const STORAGE_KEY = "account";

/** The addresses outlive the session, so that signing in again takes only a code. */
const accountSchema = z.object({
  serverUrl: z.string(),
  email: z.string(),
  session: sessionSchema.nullable(),
});

export type Account = z.infer<typeof accountSchema>;

export interface Runtime {
  storage: HostStorage;
  transport: Transport<ArrayBuffer>;
}

export interface Connection {
  serverUrl: string;
  api: ApiClient<ArrayBuffer>;
  storage: HostStorage;
}

function createPublicApi({ transport }: Runtime, serverUrl: string): ApiClient<ArrayBuffer> {
  return createApiClient({ serverUrl, transport, createId });
}

function saveAccount({ storage }: Runtime, account: Account): Promise<void> {
  return storage.setItem(STORAGE_KEY, JSON.stringify(account));
}

export async function loadAccount({ storage }: Runtime): Promise<Account> {
  return (
    (await readStoredValue(storage, STORAGE_KEY, accountSchema)) ?? {
      serverUrl: "",
      email: "",
      session: null,
    }
  );
}

export async function requestCode(
  runtime: Runtime,
  { address, email }: { address: string; email: string },
): Promise<void> {
  const serverUrl = parseServerAddress(address);
  if (!serverUrl) throw new UserError(t("errors.invalidAddress"));
  await createPublicApi(runtime, serverUrl).call("requestSignInCode", { body: { email } });
  await saveAccount(runtime, { serverUrl, email, session: null });
}

export async function verifyCode(runtime: Runtime, code: string): Promise<void> {
  const { serverUrl, email } = await loadAccount(runtime);
  if (!serverUrl) throw new UserError(t("errors.noCodeRequested"));
  const session = await createPublicApi(runtime, serverUrl).call("verifySignInCode", {
    body: { email, code },
  });
  await saveAccount(runtime, { serverUrl, email, session });
}

/** Forgets the session even when the server cannot be told. */
export async function signOut(runtime: Runtime): Promise<void> {
  const { session, ...account } = await loadAccount(runtime);
  await saveAccount(runtime, { ...account, session: null });
  if (!session) return;
  const body = { refreshToken: session.refreshToken };
  await Promise.allSettled([createPublicApi(runtime, account.serverUrl).call("logOut", { body })]);
}

export function createConnection(runtime: Runtime, account: Account): Connection {
  const { storage, transport } = runtime;
  const { serverUrl } = account;
  let { session } = account;
  const credentials = createSessionCredentials({
    getSession: () => session,
    setSession(nextSession) {
      session = nextSession;
      void saveAccount(runtime, { ...account, session });
    },
    refreshSession: (refreshToken) =>
      createPublicApi(runtime, serverUrl).call("refreshSession", { body: { refreshToken } }),
  });
  return {
    serverUrl,
    storage,
    api: createApiClient({ serverUrl, transport, createId, credentials }),
  };
}
