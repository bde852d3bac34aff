import { Image } from "expo-image";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";
import { PreviewStatus } from "@/features/canvas/page/preview-status";
import { usePreviewLoad } from "@/features/canvas/page/use-preview-load";
import type { ReportPreviewProps } from "./report-preview";

/** Phone browsers cannot show a PDF inside a page, so the server renders its pages as pictures. */
export function ReportPreview({ report }: ReportPreviewProps): ReactNode {
  const { t } = useTranslation();
  const { pageCount, pageUrlTemplate } = report;
  return (
    <FlatList
      tabIndex={0}
      data={Array.from({ length: pageCount }, (_, index) => index + 1)}
      keyExtractor={String}
      initialNumToRender={2}
      windowSize={5}
      contentContainerStyle={styles.pages}
      renderItem={({ item: page }) => (
        <ReportPage
          url={pageUrlTemplate.replace("{page}", String(page))}
          label={t("reports.page", { page, pageCount })}
        />
      )}
    />
  );
}

function ReportPage({ url, label }: { url: string; label: string }): ReactNode {
  const previewLoad = usePreviewLoad(url);
  return (
    <View style={styles.page}>
      <Image
        key={previewLoad.attempt}
        source={url}
        accessibilityLabel={label}
        onLoad={previewLoad.handleLoad}
        onError={previewLoad.handleError}
        style={styles.picture}
      />
      <PreviewStatus previewLoad={previewLoad} />
    </View>
  );
}

const styles = StyleSheet.create({
  pages: { padding: 12, paddingBottom: 0 },
  page: {
    width: "100%",
    maxWidth: 794,
    aspectRatio: Math.SQRT1_2,
    alignSelf: "center",
    marginBottom: 12,
  },
  picture: { flex: 1 },
});
