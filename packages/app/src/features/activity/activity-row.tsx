import { compact } from "es-toolkit/array";
import { router } from "expo-router";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { formatTime } from "@/i18n/format";
import { getToneForeground, type Tone } from "@/styles/themes";
import type { EventDescription } from "./descriptions/description";

const ICON_FRAME_SIZE = 28;

export function ActivityRow({
  icon,
  tone = "neutral",
  sentence,
  quotes,
  path,
  createdAt,
}: EventDescription & { createdAt: string }): ReactNode {
  const content = (
    <>
      <View style={styles.iconFrame(tone)}>
        <Icon icon={icon} size={14} color={getToneForeground(tone)} />
      </View>
      <View style={styles.text}>
        <Text variant="small">{sentence}</Text>
        {compact(quotes ?? []).map((quote) => (
          <Text key={quote} variant="small" color="muted" style={styles.quote}>
            {quote}
          </Text>
        ))}
      </View>
      <View style={styles.trailing}>
        <Text variant="caption" color="muted">
          {formatTime(createdAt)}
        </Text>
        <View style={styles.chevron}>
          {path !== undefined && <Icon icon={ChevronRight} size={14} />}
        </View>
      </View>
    </>
  );
  if (path === undefined) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable role="link" onPress={() => router.navigate(path)} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: {
    flexDirection: "row",
    gap: theme.spacing[3],
    padding: theme.spacing[2],
    borderRadius: theme.radius.md,
  },
  iconFrame: (tone: Tone) => ({
    alignItems: "center",
    justifyContent: "center",
    width: ICON_FRAME_SIZE,
    height: ICON_FRAME_SIZE,
    borderRadius: theme.radius.full,
    backgroundColor: theme.tones[tone].fill,
  }),
  text: { flex: 1, gap: theme.spacing[1], paddingTop: theme.spacing[1] },
  quote: { paddingLeft: theme.spacing[2], borderLeftWidth: 2, borderColor: theme.colors.border },
  trailing: {
    flexDirection: "row",
    alignItems: "center",
    gap: theme.spacing[0.5],
    height: ICON_FRAME_SIZE,
  },
  chevron: { width: 14 },
}));
