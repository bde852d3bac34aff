import type { ApiClient } from "@cropmark/client/api-client";
import { t } from "i18next";

/** Returns why the app cannot use the server that `api` calls at `serverUrl`, if there is a reason. */
export async function findServerProblem(
  api: ApiClient,
  serverUrl: string,
): Promise<string | undefined> {
  const options = await api.call("getSignInOptions", {}).catch(() => null);
  const publicUrl = options?.publicUrl;
  // The system blocks plain HTTP without telling the app why.
  if (!publicUrl)
    return t(
      serverUrl.startsWith("http:") ? "shell.server.unreachableHttp" : "shell.server.unreachable",
    );
  // Pictures load from `publicUrl`, and mailed links would appear to belong to another server.
  return publicUrl === serverUrl ? undefined : t("shell.server.otherAddress", { publicUrl });
}
