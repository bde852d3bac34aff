import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/layout/card";
import { Section } from "@/components/ui/layout/section";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { Text } from "@/components/ui/text";
import { useInfiniteList } from "@/data/queries";
import { QueryState } from "@/data/query-state";
import { DeliveryRow } from "./delivery-row";

const PAGE_SIZE = 20;
const POLL_INTERVAL_MS = 1500;
const FILTERS = ["all", "failed"] as const;

export function DeliveryList({ integrationId }: { integrationId: string }): ReactNode {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>("all");
  const query = useInfiniteList(
    "listDeliveries",
    {
      params: { id: integrationId },
      query: { limit: PAGE_SIZE, state: filter === "all" ? undefined : filter },
    },
    { refetchInterval: POLL_INTERVAL_MS },
  );
  const options = FILTERS.map((value) => ({
    value,
    label: t(`integrations.deliveries.filters.${value}`),
  }));
  return (
    <Section
      title={t("integrations.deliveries.title")}
      action={
        <SegmentedControl
          label={t("integrations.deliveries.filter")}
          options={options}
          value={filter}
          onChange={setFilter}
        />
      }
    >
      <QueryState query={query}>
        {(deliveries) =>
          deliveries.length === 0 ? (
            <Text variant="small" color="muted">
              {t(`integrations.deliveries.empty.${filter}`)}
            </Text>
          ) : (
            <Card>
              {deliveries.map((delivery) => (
                <DeliveryRow key={delivery.id} delivery={delivery} />
              ))}
            </Card>
          )
        }
      </QueryState>
      {query.hasNextPage && (
        <Button
          label={t("integrations.deliveries.showOlder")}
          loading={query.isFetchingNextPage}
          onPress={() => query.fetchNextPage()}
        />
      )}
    </Section>
  );
}
