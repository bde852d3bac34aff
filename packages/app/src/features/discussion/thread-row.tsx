import MessageSquare from "lucide-react-native/icons/message-square";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Icon } from "@/components/ui/icon";
import { Badge } from "@/components/ui/status/badge";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import type { LocalComment } from "@/features/feedback/data/pending-messages";
import { MessageView } from "@/features/feedback/messages/message-view";
import { selectByDensity } from "@/styles/tokens";

interface ThreadRowProps {
  root: LocalComment;
  isSelected: boolean;
  onOpen: (id: string) => void;
}

export function ThreadRow({ root, isSelected, onOpen }: ThreadRowProps): ReactNode {
  const { t } = useTranslation();
  const { id, replyCount, unreadReplyCount } = root;
  const color = replyCount > 0 ? "default" : "muted";
  return (
    <View style={isSelected && styles.selected}>
      <View style={styles.column}>
        <MessageView key={id} message={root} threadKind="discussion">
          <Touchable onPress={() => onOpen(id)} style={styles.replies}>
            <Icon icon={MessageSquare} size={14} color={color} />
            <Text variant="label" color={color}>
              {replyCount > 0
                ? t("discussion.replies", { count: replyCount })
                : t("discussion.reply")}
            </Text>
            <Badge
              count={unreadReplyCount}
              label={t("discussion.unreadReplies", { count: unreadReplyCount })}
            />
          </Touchable>
        </MessageView>
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  selected: { backgroundColor: theme.colors.surface },
  column: {
    alignSelf: "center",
    width: "100%",
    maxWidth: theme.sizes.content,
    paddingHorizontal: theme.spacing[4],
  },
  replies: {
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "flex-start",
    gap: theme.spacing[1.5],
    minHeight: theme.sizes.control,
    marginLeft: -theme.spacing[2],
    marginTop: selectByDensity(-8, -2),
    marginBottom: selectByDensity(-12, -8),
    paddingHorizontal: theme.spacing[2],
    borderRadius: theme.radius.md,
  },
}));
