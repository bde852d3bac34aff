import type { Message } from "@cropmark/contract/feedback/schemas";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Text } from "@/components/ui/text";
import { useCurrentMinute } from "@/device/clock";
import { formatRelativeTime } from "@/i18n/format";

/** The author, what kind of author they are, and when they wrote. */
export function MessageByline({
  message,
  isNew,
}: {
  message: Message;
  isNew?: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const now = useCurrentMinute();
  const { authorKind, createdAt, editedAt, deletedAt } = message;
  const details = [
    authorKind !== "member" && t(`feedback.authorKind.${authorKind}`),
    formatRelativeTime(createdAt, now),
    editedAt && !deletedAt && t("feedback.edited"),
  ];
  return (
    <View style={styles.byline}>
      <Text variant="label" weight="semibold" numberOfLines={1} style={styles.part}>
        {message.authorName}
      </Text>
      <Text variant="caption" color="muted" style={styles.part}>
        {details.filter(Boolean).join(" · ")}
      </Text>
      {isNew && (
        <Text variant="caption" color="accent" weight="medium">
          {t("feedback.new")}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  byline: {
    flexDirection: "row",
    flexShrink: 1,
    flexWrap: "wrap",
    alignItems: "baseline",
    columnGap: theme.spacing[2],
  },
  part: { maxWidth: "100%" },
}));
