import type { Delivery } from "@cropmark/contract/integrations/schemas";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Clock from "lucide-react-native/icons/clock";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { Row } from "@/components/ui/layout/row";
import { showErrorToast } from "@/data/error-messages";
import { getRouteKey } from "@/data/query-keys";
import { useApiMutation } from "@/data/use-api-mutation";
import { formatDateTime, formatRelativeTime } from "@/i18n/format";

const STATE_ICONS = {
  queued: { icon: Clock, color: "warning" },
  succeeded: { icon: CircleCheck, color: "success" },
  failed: { icon: CircleAlert, color: "danger" },
} as const;

export function DeliveryRow({ delivery }: { delivery: Delivery }): ReactNode {
  const { t } = useTranslation();
  const { id: deliveryId, integrationId, direction, state, summary, lastError } = delivery;
  const retry = useApiMutation("retryDelivery", {
    invalidates: [getRouteKey("listDeliveries", integrationId)],
    onError: showErrorToast,
  });
  const stateLabel = t(
    `integrations.deliveries.states.${state === "succeeded" ? direction : state}`,
  );
  const lines = [`${stateLabel} · ${formatRelativeTime(delivery.createdAt)}`];
  if (lastError) lines.push(lastError);
  if (lastError && state === "queued")
    lines.push(
      t("integrations.deliveries.nextAttempt", { time: formatDateTime(delivery.nextAttemptAt) }),
    );
  const retryButton = (
    <IconButton
      icon={RotateCw}
      label={t("integrations.deliveries.retry")}
      loading={retry.isPending}
      onPress={() => retry.mutate({ params: { id: integrationId, deliveryId } })}
    />
  );
  return (
    <Row
      leading={<Icon {...STATE_ICONS[state]} size={18} />}
      title={summary ?? t("integrations.deliveries.unprocessed")}
      description={lines.join("\n")}
      actions={lastError || direction === "in" ? retryButton : undefined}
    />
  );
}
