import type { Report } from "@cropmark/contract/reports/schemas";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Pdf from "react-native-pdf";
import { Banner } from "@/components/ui/status/banner";

export interface ReportPreviewProps {
  report: Report;
}

export function ReportPreview({ report }: ReportPreviewProps): ReactNode {
  const { t } = useTranslation();
  const [hasFailed, setHasFailed] = useState(false);
  if (hasFailed) return <Banner fullBleed message={t("reports.previewFailed")} />;
  // The library accepts any TLS certificate unless trustAllCerts is false.
  return (
    <Pdf
      source={{ uri: report.url }}
      trustAllCerts={false}
      spacing={12}
      onError={() => setHasFailed(true)}
      style={styles.pdf}
    />
  );
}

const styles = StyleSheet.create({ pdf: { flex: 1, backgroundColor: "transparent" } });
