import { createApiClient } from "@cropmark/client/api-client";
import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { showToast } from "@/components/ui/overlays/toast";
import { createId } from "@/data/create-id";
import { useNetworkClients } from "@/data/data-context";
import { showErrorToast } from "@/data/error-messages";
import { getRouteKey } from "@/data/query-keys";
import { useServerUrl } from "@/data/server-url";
import { useApiMutation } from "@/data/use-api-mutation";

export function TestButton({ integrationId }: { integrationId: string }): ReactNode {
  const { t } = useTranslation();
  const test = useApiMutation("testIntegration", {
    invalidates: [getRouteKey("listDeliveries", integrationId)],
    onError: showErrorToast,
  });
  return (
    <Button
      label={t("integrations.detail.test")}
      variant="primary"
      loading={test.isPending}
      onPress={() => test.mutate({ params: { id: integrationId } })}
    />
  );
}

/** Calls the API with the key itself, which is known only just after it was created. */
export function TestKeyButton({ apiKey }: { apiKey: string }): ReactNode {
  const { t } = useTranslation();
  const { transport } = useNetworkClients();
  const serverUrl = useServerUrl();
  const test = useMutation({
    mutationFn: () =>
      createApiClient({
        serverUrl,
        transport,
        createId,
        credentials: { getToken: () => apiKey },
      }).call("getOwnApiKey", {}),
    onSuccess: () => showToast(t("integrations.apiKey.works"), { tone: "success" }),
    onError: showErrorToast,
  });
  return (
    <Button
      label={t("integrations.apiKey.test")}
      variant="primary"
      loading={test.isPending}
      onPress={() => test.mutate()}
    />
  );
}
