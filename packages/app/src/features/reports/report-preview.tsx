import type { Report } from "@cropmark/contract/reports/schemas";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import Pdf from "react-native-pdf";

export interface ReportPreviewProps {
  report: Report;
  onError: () => void;
}

export function ReportPreview({ report, onError }: ReportPreviewProps): ReactNode {
  // The library accepts any TLS certificate unless trustAllCerts is false.
  return (
    <Pdf
      source={{ uri: report.url }}
      trustAllCerts={false}
      spacing={12}
      onError={onError}
      style={styles.pdf}
    />
  );
}

const styles = StyleSheet.create({ pdf: { flex: 1, backgroundColor: "transparent" } });
