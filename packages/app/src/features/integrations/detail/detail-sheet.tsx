import type { Integration } from "@cropmark/contract/integrations/schemas";
import Pencil from "lucide-react-native/icons/pencil";
import Unplug from "lucide-react-native/icons/unplug";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Button } from "@/components/ui/button";
import type { SheetState } from "@/components/ui/forms/form-sheet";
import { confirm } from "@/components/ui/overlays/confirm";
import { Sheet } from "@/components/ui/overlays/sheet";
import { showToast } from "@/components/ui/overlays/toast";
import { Banner } from "@/components/ui/status/banner";
import { showErrorToast } from "@/data/error-messages";
import { getRouteKey } from "@/data/query-keys";
import { useApiMutation } from "@/data/use-api-mutation";
import { getProvider, getProviderName } from "../providers";
import { DeliveryList } from "./delivery-list";
import { IntegrationFacts } from "./integration-facts";
import { NewSecret } from "./new-secret";
import { TestButton, TestKeyButton } from "./test-buttons";

interface DetailSheetProps extends SheetState {
  integration: Integration;
  onEdit: () => void;
}

export function DetailSheet({ integration, onEdit, open, onClose }: DetailSheetProps): ReactNode {
  const { t } = useTranslation();
  const { id, kind, name, active, lastError, secret } = integration;
  const providerName = getProviderName(getProvider(integration));
  const revocation = useApiMutation("revokeIntegration", {
    invalidates: [getRouteKey("listIntegrations")],
    onError: showErrorToast,
    onSuccess() {
      onClose();
      showToast(t("integrations.revoke.done", { name }));
    },
  });

  async function revokeIntegration(): Promise<void> {
    const isConfirmed = await confirm({
      title: t("integrations.revoke.title", { name }),
      message: t(`integrations.groups.${kind}.revokeMessage`),
      confirmLabel: t("integrations.revoke.label"),
      destructive: true,
    });
    if (isConfirmed) revocation.mutate({ params: { id } });
  }

  const keyTestButton = secret ? <TestKeyButton apiKey={secret} /> : undefined;
  const footer = kind === "api_key" ? keyTestButton : <TestButton integrationId={id} />;
  return (
    <Sheet
      open={open}
      onClose={onClose}
      title={name}
      subtitle={name === providerName ? undefined : providerName}
      footer={footer}
      tall={kind !== "api_key"}
    >
      <NewSecret integration={integration} />
      {lastError ? (
        <Banner
          tone={active ? "danger" : "warning"}
          title={t(active ? "integrations.detail.failing" : "integrations.detail.off")}
          message={lastError}
        />
      ) : null}
      <IntegrationFacts integration={integration} />
      <View style={styles.actions}>
        <Button label={t("common.edit")} icon={Pencil} onPress={onEdit} style={styles.action} />
        <Button
          label={t("integrations.revoke.label")}
          icon={Unplug}
          loading={revocation.isPending}
          onPress={revokeIntegration}
          style={styles.action}
        />
      </View>
      {kind !== "api_key" && <DeliveryList integrationId={id} />}
    </Sheet>
  );
}

const styles = StyleSheet.create((theme) => ({
  actions: { flexDirection: "row", gap: theme.spacing[2] },
  action: { flex: 1 },
}));
