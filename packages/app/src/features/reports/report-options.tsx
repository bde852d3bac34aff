import BadgeCheck from "lucide-react-native/icons/badge-check";
import FileText from "lucide-react-native/icons/file-text";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Button } from "@/components/ui/button";
import { Switch } from "@/components/ui/forms/switch";
import { Card } from "@/components/ui/layout/card";
import { Row } from "@/components/ui/layout/row";
import { Section } from "@/components/ui/layout/section";
import { Chip } from "@/components/ui/status/chip";
import { useInfiniteList } from "@/data/queries";
import { QueryState } from "@/data/query-state";
import { formatDateTime } from "@/i18n/format";
import type { ReportSelection } from "./use-report-generation";

function KeptReports({ projectId, reportId, onSelectReport }: ReportSelection): ReactNode {
  const { t } = useTranslation();
  const query = useInfiniteList(
    "listReports",
    { params: { id: projectId } },
    { refetchOnMount: "always" },
  );
  return (
    <Section title={t("reports.kept")} description={t("reports.keptHint")}>
      <QueryState query={query}>
        {(reports) =>
          reports.length > 0 && (
            <Card>
              {reports.map(({ id, trigger, includeInternal, createdAt }) => (
                <Row
                  key={id}
                  icon={trigger === "approval" ? BadgeCheck : FileText}
                  title={formatDateTime(createdAt)}
                  description={t(`reports.trigger.${trigger}`)}
                  trailing={
                    includeInternal && <Chip label={t("reports.internal")} tone="warning" />
                  }
                  selected={id === reportId}
                  chevron={false}
                  onPress={() => onSelectReport(id)}
                />
              ))}
            </Card>
          )
        }
      </QueryState>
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

interface ReportOptionsProps extends ReportSelection {
  isGenerating: boolean;
  onGenerate: (options: { includeInternal: boolean }) => void;
}

export function ReportOptions({
  isGenerating,
  onGenerate,
  ...selection
}: ReportOptionsProps): ReactNode {
  const { t } = useTranslation();
  const [includeInternal, setIncludeInternal] = useState(false);
  return (
    <View style={styles.sections}>
      <Section title={t("reports.newReport")}>
        <Switch
          label={t("reports.includeInternal")}
          description={t("reports.includeInternalHint")}
          value={includeInternal}
          onChange={setIncludeInternal}
        />
        <Button
          label={t("reports.generate")}
          loading={isGenerating}
          onPress={() => onGenerate({ includeInternal })}
        />
      </Section>
      <KeptReports {...selection} />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({ sections: { gap: theme.spacing[6] } }));
