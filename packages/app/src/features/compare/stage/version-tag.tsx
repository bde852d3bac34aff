import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Text } from "@/components/ui/text";
import { type Side, useCompare } from "../state/compare-context";

/** Names the version, and in a document the page, in a top corner of its pane. */
export function VersionTag({ side, corner }: { side: Side; corner: "left" | "right" }): ReactNode {
  const { t } = useTranslation();
  const { versions, pairs, pair } = useCompare();
  const { number } = versions[side];
  const page = pair[side];
  return (
    <View pointerEvents="none" style={[styles.tag, styles[corner]]}>
      <Text variant="caption" weight="semibold" color="inverse">
        {page !== null && pairs.length > 1
          ? t("compare.versionAndPage", { number, page })
          : t("viewer.versions.shortName", { number })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  tag: {
    position: "absolute",
    top: theme.spacing[2],
    paddingHorizontal: theme.spacing[2],
    paddingVertical: theme.spacing[1],
    borderRadius: theme.radius.sm,
    backgroundColor: theme.colors.text,
    boxShadow: theme.shadows.raised,
  },
  left: { left: theme.spacing[2] },
  right: { right: theme.spacing[2] },
}));
