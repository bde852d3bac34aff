import { getProjectPath } from "@cropmark/contract/app-paths";
import Files from "lucide-react-native/icons/files";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Button } from "@/components/ui/button";
import { Header } from "@/components/ui/layout/header";
import { Screen } from "@/components/ui/layout/screen";
import { Sheet } from "@/components/ui/overlays/sheet";
import { ErrorState } from "@/components/ui/status/error-state";
import { getErrorMessage } from "@/data/error-messages";
import { useApiQuery } from "@/data/queries";
import { useLayoutSize } from "@/styles/use-layout-size";
import { ReportOptions } from "./report-options";
import { ReportProgress, ReportView } from "./report-view";
import { type ReportSelection, useReportGeneration } from "./use-report-generation";

export function ReportScreen(selection: ReportSelection): ReactNode {
  const { projectId, reportId, onSelectReport } = selection;
  const { t } = useTranslation();
  const hasSidePanel = useLayoutSize() === "desktop";
  const [isSheetOpen, setSheetOpen] = useState(false);
  const project = useApiQuery("getProject", { params: { id: projectId } });
  const generation = useReportGeneration(selection);

  function renderContent(): ReactNode {
    if (generation.error) {
      return (
        <ErrorState
          title={t("reports.failed")}
          message={getErrorMessage(generation.error)}
          onRetry={generation.retryGeneration}
        />
      );
    }
    if (generation.isPending || !reportId) return <ReportProgress />;
    return <ReportView key={reportId} reportId={reportId} />;
  }

  const options = (
    <ReportOptions
      projectId={projectId}
      reportId={reportId}
      isGenerating={generation.isPending}
      onGenerate={(input) => {
        setSheetOpen(false);
        generation.generateReport(input);
      }}
      onSelectReport={(id) => {
        setSheetOpen(false);
        generation.clearError();
        onSelectReport(id);
      }}
    />
  );

  return (
    <Screen>
      <Header
        title={t("reports.title")}
        subtitle={project.data?.name}
        backHref={getProjectPath({ projectId })}
        actions={
          !hasSidePanel && (
            <Button
              label={t("reports.options")}
              icon={Files}
              variant="ghost"
              onPress={() => setSheetOpen(true)}
            />
          )
        }
      />
      <View style={styles.panes}>
        <View style={styles.content}>{renderContent()}</View>
        {hasSidePanel && (
          <View style={styles.panel}>
            <ScrollView>
              <View style={styles.panelContent}>{options}</View>
            </ScrollView>
          </View>
        )}
      </View>
      <Sheet
        open={isSheetOpen && !hasSidePanel}
        onClose={() => setSheetOpen(false)}
        title={t("reports.options")}
      >
        {options}
      </Sheet>
    </Screen>
  );
}

const styles = StyleSheet.create((theme) => ({
  panes: { flex: 1, flexDirection: "row" },
  content: { flex: 1 },
  panel: { width: theme.sizes.panel, borderLeftWidth: 1, borderLeftColor: theme.colors.border },
  panelContent: { padding: theme.spacing[4] },
}));
