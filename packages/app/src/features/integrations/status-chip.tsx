import type { Integration } from "@cropmark/contract/integrations/schemas";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Chip } from "@/components/ui/status/chip";

const TONES = { off: "warning", failing: "danger", working: "success", unused: "neutral" } as const;

function getStatus({ active, lastError, lastUsedAt }: Integration): keyof typeof TONES {
  if (!active) return "off";
  if (lastError) return "failing";
  return lastUsedAt ? "working" : "unused";
}

export function IntegrationStatusChip({ integration }: { integration: Integration }): ReactNode {
  const { t } = useTranslation();
  const status = getStatus(integration);
  return <Chip label={t(`integrations.status.${status}`)} tone={TONES[status]} />;
}
