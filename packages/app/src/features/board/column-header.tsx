import type { Stage } from "@cropmark/contract/workspaces/schemas";
import Flag from "lucide-react-native/icons/flag";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { COLUMN_HEADER_HEIGHT } from "./board-layout";

/** The largest text scale that fits the header's fixed height. */
const MAX_FONT_SCALE = 1.8;

interface ColumnHeaderProps {
  stage: Stage;
  countLabel?: string;
}

export function ColumnHeader({ stage, countLabel }: ColumnHeaderProps): ReactNode {
  const { t } = useTranslation();
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: MAX_FONT_SCALE };
  return (
    <View style={styles.header}>
      <Text {...textProps} variant="label" headingLevel={2} style={styles.name}>
        {stage.name}
      </Text>
      <Text {...textProps} variant="small" color="muted" style={styles.count}>
        {countLabel}
      </Text>
      {stage.isFinal && (
        <View style={styles.final}>
          <Icon icon={Flag} size={12} />
          <Text {...textProps} variant="caption" color="muted">
            {t("board.column.final")}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: theme.spacing[2],
    height: COLUMN_HEADER_HEIGHT,
    paddingHorizontal: theme.spacing[3],
  },
  name: { flexShrink: 1 },
  count: { flexGrow: 1 },
  final: { flexDirection: "row", alignItems: "center", gap: theme.spacing[1] },
}));
