import type { LucideIcon } from "lucide-react-native";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Info from "lucide-react-native/icons/info";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { getToneForeground, type Tone } from "@/styles/themes";
import { Icon } from "../icon";
import { IconButton } from "../icon-button";
import { Text } from "../text";
import { useAnnouncement } from "./use-announcement";

const TONE_ICONS: Partial<Record<Tone, LucideIcon>> = {
  warning: TriangleAlert,
  success: CircleCheck,
  danger: CircleAlert,
};

interface BannerProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: LucideIcon;
  /** Buttons, which wrap below the text when the banner is narrow. */
  action?: ReactNode;
  onDismiss?: () => void;
  /** Removes the corners and side borders, for a banner directly under a header. */
  fullBleed?: boolean;
}

export function Banner({
  message,
  title,
  tone = "neutral",
  icon,
  action,
  onDismiss,
  fullBleed,
}: BannerProps): ReactNode {
  const { t } = useTranslation();
  useAnnouncement(tone === "danger" ? message : undefined);
  return (
    <View
      role={tone === "danger" ? "alert" : "status"}
      style={[styles.banner(tone), fullBleed ? styles.fullBleed : styles.inset]}
    >
      <View style={styles.body}>
        <View style={styles.summary}>
          <View style={styles.icon}>
            <Icon icon={icon ?? TONE_ICONS[tone] ?? Info} color={getToneForeground(tone)} />
          </View>
          <View style={styles.text}>
            {title ? <Text variant="label">{title}</Text> : null}
            <Text variant="small">{message}</Text>
          </View>
        </View>
        {action ? <View style={styles.actions}>{action}</View> : null}
      </View>
      {onDismiss && <IconButton icon={X} label={t("common.dismiss")} onPress={onDismiss} />}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  banner: (tone: Tone) => ({
    flexDirection: "row",
    alignItems: "center",
    paddingVertical: theme.spacing[1.5],
    borderColor: theme.tones[tone].outline,
    backgroundColor: theme.tones[tone].fill,
  }),
  inset: { paddingHorizontal: theme.spacing[3], borderWidth: 1, borderRadius: theme.radius.md },
  fullBleed: { paddingHorizontal: theme.spacing[4], borderBottomWidth: 1 },
  body: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    columnGap: theme.spacing[3],
    rowGap: theme.spacing[1],
  },
  summary: {
    flexDirection: "row",
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 170,
    gap: theme.spacing[2],
    paddingVertical: theme.spacing[1],
  },
  icon: { paddingTop: theme.spacing[0.5] },
  text: { flex: 1 },
  actions: { flexDirection: "row", gap: theme.spacing[2] },
}));
