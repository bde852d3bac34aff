import type { Notification } from "@cropmark/contract/notifications/schemas";
import { t } from "i18next";
import type { LucideIcon } from "lucide-react-native";
import AtSign from "lucide-react-native/icons/at-sign";
import Check from "lucide-react-native/icons/check";
import MessageSquare from "lucide-react-native/icons/message-square";
import Pencil from "lucide-react-native/icons/pencil";
import Reply from "lucide-react-native/icons/reply";
import Upload from "lucide-react-native/icons/upload";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Avatar } from "@/components/ui/avatar";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useCurrentMinute } from "@/device/clock";
import type { notifications } from "@/i18n/en/notifications";
import { formatRelativeTime } from "@/i18n/format";
import type { ForegroundColor } from "@/styles/themes";

type Action = keyof typeof notifications.headline;

const ACTION_ICONS: Record<Action, { icon: LucideIcon; color?: ForegroundColor }> = {
  mention: { icon: AtSign, color: "accent" },
  reply: { icon: Reply },
  comment: { icon: MessageSquare },
  file: { icon: Upload, color: "info" },
  version: { icon: Upload, color: "info" },
  approved: { icon: Check, color: "success" },
  changes_requested: { icon: Pencil, color: "warning" },
};

function getAction({ type, versionNumber, decisionKind }: Notification): Action {
  if (type === "decision") return decisionKind === "approved" ? "approved" : "changes_requested";
  return type === "version" && versionNumber === 1 ? "file" : type;
}

function formatLocation({
  assetTitle: title,
  versionNumber: number,
  annotationLabel: label,
}: Notification): string {
  if (title === null || number === null) return t("notifications.location.discussion");
  if (label === null) return t("notifications.location.version", { title, number });
  return t("notifications.location.annotation", { title, number, label });
}

interface NotificationRowProps {
  notification: Notification;
  showsWorkspace: boolean;
  onPress: () => void;
}

export function NotificationRow({
  notification,
  showsWorkspace,
  onPress,
}: NotificationRowProps): ReactNode {
  const now = useCurrentMinute();
  const { actorName, isActorUnconfirmed, body, read } = notification;
  const action = getAction(notification);
  const name = isActorUnconfirmed ? t("notifications.unconfirmed", { name: actorName }) : actorName;
  const origin = [
    formatRelativeTime(notification.createdAt, now),
    notification.projectName,
    showsWorkspace && notification.workspaceName,
  ];
  return (
    <Touchable role="link" onPress={onPress} style={styles.row}>
      <View>
        <Avatar name={actorName} imageUrl={notification.actorAvatarUrl} size={36} />
        <View style={styles.actionIcon}>
          <Icon {...ACTION_ICONS[action]} size={11} strokeWidth={2.6} />
        </View>
      </View>
      <View style={styles.text}>
        <Text weight={read ? "regular" : "semibold"} numberOfLines={3}>
          {t(`notifications.headline.${action}`, { name })}
        </Text>
        {body ? (
          <Text variant="small" color={read ? "muted" : "default"} numberOfLines={2}>
            {body}
          </Text>
        ) : null}
        <View style={styles.context}>
          <Text variant="caption" color="muted" numberOfLines={1}>
            {origin.filter(Boolean).join(" · ")}
          </Text>
          <Text variant="caption" color="muted" numberOfLines={1}>
            {formatLocation(notification)}
          </Text>
        </View>
      </View>
      <View style={styles.dotSlot}>
        {!read && <View role="img" aria-label={t("notifications.unread")} style={styles.dot} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: {
    flexDirection: "row",
    alignItems: "flex-start",
    alignSelf: "center",
    width: "100%",
    maxWidth: theme.sizes.content,
    gap: theme.spacing[3],
    paddingHorizontal: theme.spacing[4],
    paddingVertical: theme.spacing[3],
    borderBottomWidth: 1,
    borderColor: theme.colors.border,
  },
  actionIcon: {
    position: "absolute",
    right: -5,
    bottom: -6,
    padding: 3,
    borderWidth: 1,
    borderRadius: theme.radius.full,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.background,
  },
  text: { flex: 1, gap: theme.spacing[0.5] },
  context: { marginTop: theme.spacing[0.5] },
  dotSlot: { width: 8, marginTop: 7 },
  dot: { height: 8, borderRadius: theme.radius.full, backgroundColor: theme.colors.accentText },
}));
