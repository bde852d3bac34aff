import { Image } from "expo-image";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";
import type { ReportPreviewProps } from "./report-preview";

/** Phone browsers cannot show a PDF inside a page, so the server renders its pages as pictures. */
export function ReportPreview({ report, onError }: ReportPreviewProps): ReactNode {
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
        <View style={styles.page}>
          <Image
            source={pageUrlTemplate.replace("{page}", String(page))}
            accessibilityLabel={t("reports.page", { page, pageCount })}
            onError={onError}
            style={styles.picture}
          />
        </View>
      )}
    />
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
    backgroundColor: "#ffffff",
  },
  picture: { flex: 1 },
});
