import type { Report } from "@cropmark/contract/reports/schemas";
import { useMutation } from "@tanstack/react-query";
import Download from "lucide-react-native/icons/download";
import FileX from "lucide-react-native/icons/file-x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";
import { Button } from "@/components/ui/button";
import { Banner } from "@/components/ui/status/banner";
import { EmptyState } from "@/components/ui/status/empty-state";
import { Spinner } from "@/components/ui/status/spinner";
import { Text } from "@/components/ui/text";
import { getErrorMessage } from "@/data/error-messages";
import { useApiQuery } from "@/data/queries";
import { QueryState } from "@/data/query-state";
import { saveFile } from "@/device/files/save-file";
import { formatDateTime } from "@/i18n/format";
import { ReportPreview } from "./report-preview";

const PENDING_POLL_INTERVAL_MS = 1_000;

export function ReportProgress(): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.progress}>
      <Spinner size="large" />
      <Text color="muted">{t("reports.generating")}</Text>
    </View>
  );
}

function ReadyReport({ report }: { report: Report }): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const save = useMutation({
    mutationFn: () =>
      saveFile({ url: report.url, name: report.fileName, mimeType: "application/pdf" }),
  });
  return (
    <>
      {report.includeInternal && (
        <Banner fullBleed tone="warning" message={t("reports.internalWarning")} />
      )}
      <View style={styles.preview}>
        <ReportPreview report={report} />
      </View>
      {save.error && <Banner fullBleed tone="danger" message={getErrorMessage(save.error)} />}
      <View style={styles.footer(insets.bottom)}>
        <View style={styles.summary}>
          <Text variant="small">{formatDateTime(report.createdAt)}</Text>
          <Text variant="caption" color="muted">
            {t(report.includeInternal ? "reports.internal" : "reports.clientSafe")}
          </Text>
        </View>
        <Button
          variant="primary"
          icon={Download}
          label={t(Platform.OS === "web" ? "reports.download" : "reports.saveOrShare")}
          loading={save.isPending}
          onPress={() => save.mutate()}
        />
      </View>
    </>
  );
}

export function ReportView({ reportId }: { reportId: string }): ReactNode {
  const { t } = useTranslation();
  const query = useApiQuery(
    "getReport",
    { params: { id: reportId } },
    {
      refetchInterval: ({ state }) => state.data?.state === "pending" && PENDING_POLL_INTERVAL_MS,
    },
  );

  function renderReport(report: Report): ReactNode {
    if (report.state === "pending") return <ReportProgress />;
    if (report.state === "ready") return <ReadyReport report={report} />;
    return (
      <EmptyState icon={FileX} title={t("reports.failed")} message={t("reports.failedHint")} />
    );
  }

  return <QueryState query={query}>{renderReport}</QueryState>;
}

const styles = StyleSheet.create((theme) => ({
  progress: { flex: 1, alignItems: "center", justifyContent: "center", gap: theme.spacing[3] },
  preview: { flex: 1, backgroundColor: theme.colors.canvas },
  footer: (bottomInset: number) => ({
    flexDirection: "row",
    alignItems: "center",
    gap: theme.spacing[3],
    paddingHorizontal: theme.spacing[4],
    paddingTop: theme.spacing[2],
    paddingBottom: theme.spacing[2] + bottomInset,
    borderTopWidth: 1,
    borderTopColor: theme.colors.border,
  }),
  summary: { flex: 1 },
}));
