import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useReview } from "../review/review-context";
import { ThumbnailList } from "./thumbnail-list";

export function PageStrip({ horizontal }: { horizontal: boolean }): ReactNode {
  const { t } = useTranslation();
  const { proof, annotations, pageNumber, openPage } = useReview();
  return (
    <View style={horizontal ? styles.above : styles.beside}>
      <ThumbnailList
        label={t("viewer.pages.title")}
        versionId={proof.version.id}
        annotations={annotations}
        pageNumber={pageNumber}
        horizontal={horizontal}
        onSelect={openPage}
      />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  above: { borderBottomWidth: 1, borderColor: theme.colors.border },
  beside: { borderRightWidth: 1, borderColor: theme.colors.border },
}));
