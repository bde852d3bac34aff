import type { Report } from "@cropmark/contract/reports/schemas";
import type { UseInfiniteQueryResult } from "@tanstack/react-query";
import BadgeCheck from "lucide-react-native/icons/badge-check";
import FileText from "lucide-react-native/icons/file-text";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/layout/card";
import { Row } from "@/components/ui/layout/row";
import { Section } from "@/components/ui/layout/section";
import { Chip } from "@/components/ui/status/chip";
import { useInfiniteList } from "@/data/queries";
import { formatDateTime } from "@/i18n/format";
import type { ReportSelection } from "./use-report-generation";

export function useKeptReports(projectId: string): UseInfiniteQueryResult<Report[]> {
  return useInfiniteList("listReports", { params: { id: projectId }, query: { limit: 5 } });
}

/** Lists a project's reports, and renders nothing while there are none. */
export function KeptReports({ projectId, reportId, onSelectReport }: ReportSelection): ReactNode {
  const { t } = useTranslation();
  const query = useKeptReports(projectId);
  if (!query.data?.length) return null;
  return (
    <Section title={t("reports.kept")} description={t("reports.keptHint")}>
      <Card>
        {query.data.map(({ id, trigger, includeInternal, createdAt }) => (
          <Row
            key={id}
            icon={trigger === "approval" ? BadgeCheck : FileText}
            title={formatDateTime(createdAt)}
            description={t(`reports.trigger.${trigger}`)}
            trailing={includeInternal && <Chip label={t("reports.internal")} tone="warning" />}
            selected={id === reportId}
            chevron={false}
            onPress={() => onSelectReport(id)}
          />
        ))}
      </Card>
      {query.hasNextPage && (
        <Button
          label={t("reports.showMore")}
          loading={query.isFetchingNextPage}
          onPress={() => void query.fetchNextPage()}
        />
      )}
    </Section>
  );
}
