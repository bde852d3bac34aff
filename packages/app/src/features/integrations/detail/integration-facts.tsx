import type { Integration } from "@cropmark/contract/integrations/schemas";
import { t } from "i18next";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Card } from "@/components/ui/layout/card";
import { Text } from "@/components/ui/text";
import { formatDateTime } from "@/i18n/format";
import { IntegrationStatusChip } from "../status-chip";

type Fact = [label: string, value: string | null | undefined];

function listFacts({ kind, config, maskedSecrets }: Integration): Fact[] {
  const urlFact: Fact = [t("integrations.secrets.url"), maskedSecrets.url ?? maskedSecrets.token];
  const secretFact: Fact = [t("integrations.secrets.secret"), maskedSecrets.secret];
  switch (kind) {
    case "api_key":
      return [
        [t("integrations.providers.apiKey"), maskedSecrets.token],
        [t("integrations.apiKey.access"), t(`integrations.access.${config.access}`)],
      ];
    case "chat":
      return [urlFact];
    case "automation":
      return [
        urlFact,
        secretFact,
        [config.headerName ?? "", config.headerName && maskedSecrets.headerValue],
      ];
    case "store":
      return [
        secretFact,
        [t("integrations.store.orderPrefix"), config.orderPrefix],
        [
          t("integrations.detail.proofs"),
          t(
            config.autoSend
              ? "integrations.detail.sentAutomatically"
              : "integrations.detail.sentByStaff",
          ),
        ],
        [t("integrations.store.url"), config.storeUrl],
        [t(`integrations.store.${config.platform}.clientSecret`), maskedSecrets.clientSecret],
        [t("integrations.secrets.accessToken"), maskedSecrets.accessToken],
      ];
  }
}

function FactRow({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <View style={styles.fact}>
      <Text variant="small" color="muted">
        {label}
      </Text>
      {children}
    </View>
  );
}

export function IntegrationFacts({ integration }: { integration: Integration }): ReactNode {
  const { lastUsedAt } = integration;
  const facts: Fact[] = [
    ...listFacts(integration),
    [t("integrations.detail.lastUsed"), lastUsedAt && formatDateTime(lastUsedAt)],
  ];
  return (
    <Card padded style={styles.card}>
      <FactRow label={t("integrations.detail.status")}>
        <IntegrationStatusChip integration={integration} />
      </FactRow>
      {facts
        .filter(([, value]) => value)
        .map(([label, value]) => (
          <FactRow key={label} label={label}>
            <Text variant="small" align="right" style={styles.value}>
              {value}
            </Text>
          </FactRow>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: { gap: theme.spacing[2] },
  fact: { flexDirection: "row", justifyContent: "space-between", gap: theme.spacing[4] },
  value: { flex: 1, minWidth: 0 },
}));
