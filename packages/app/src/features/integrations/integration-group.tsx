import type { IntegrationKind } from "@cropmark/contract/integrations/configs";
import type { Integration } from "@cropmark/contract/integrations/schemas";
import type { LucideIcon } from "lucide-react-native";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/layout/card";
import { Row } from "@/components/ui/layout/row";
import { Section } from "@/components/ui/layout/section";
import { Menu } from "@/components/ui/overlays/menu";
import { formatRelativeTime } from "@/i18n/format";
import { getProvider, getProviderName, type Provider } from "./providers";
import { IntegrationStatusChip } from "./status-chip";

export interface GroupDefinition {
  kind: IntegrationKind;
  icon: LucideIcon;
  providers: [Provider, ...Provider[]];
}

interface IntegrationGroupProps extends GroupDefinition {
  integrations: Integration[];
  onAdd: (provider: Provider) => void;
  onOpen: (integration: Integration) => void;
}

export function IntegrationGroup({
  kind,
  icon,
  providers,
  integrations,
  onAdd,
  onOpen,
}: IntegrationGroupProps): ReactNode {
  const { t } = useTranslation();
  const addLabel = t(`integrations.groups.${kind}.add`);
  const buttonProps = { label: t("common.add"), "aria-label": addLabel, icon: Plus };
  const items = providers.map((provider) => ({
    label: getProviderName(provider),
    description:
      provider === "out" || provider === "in"
        ? t(`integrations.directions.${provider}`)
        : undefined,
    onSelect: () => onAdd(provider),
  }));
  const addButton =
    providers.length === 1 ? (
      <Button {...buttonProps} onPress={() => onAdd(providers[0])} />
    ) : (
      <Menu
        label={addLabel}
        items={items}
        renderTrigger={(props) => <Button {...buttonProps} {...props} />}
      />
    );

  function describeIntegration(integration: Integration): string {
    const { lastUsedAt } = integration;
    const type =
      integration.kind === "api_key"
        ? t(`integrations.access.${integration.config.access}`)
        : getProviderName(getProvider(integration));
    return lastUsedAt ? `${type} · ${formatRelativeTime(lastUsedAt)}` : type;
  }

  return (
    <Section title={t(`integrations.groups.${kind}.title`)} action={addButton}>
      <Card>
        {integrations.length === 0 && (
          <Row
            icon={icon}
            title={t(`integrations.groups.${kind}.empty`)}
            description={t(`integrations.groups.${kind}.description`)}
          />
        )}
        {integrations.map((integration) => (
          <Row
            key={integration.id}
            icon={icon}
            title={integration.name}
            description={describeIntegration(integration)}
            trailing={<IntegrationStatusChip integration={integration} />}
            onPress={() => onOpen(integration)}
          />
        ))}
      </Card>
    </Section>
  );
}
