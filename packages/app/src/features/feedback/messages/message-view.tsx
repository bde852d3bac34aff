import type { ThreadKind } from "@cropmark/contract/feedback/mentions";
import type { MessageInput } from "@cropmark/contract/feedback/schemas";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Avatar } from "@/components/ui/avatar";
import { confirm } from "@/components/ui/overlays/confirm";
import { Menu } from "@/components/ui/overlays/menu";
import { showErrorToast } from "@/data/error-messages";
import { OutboxItemStatus } from "@/features/offline/outbox-item-status";
import { selectByDensity } from "@/styles/tokens";
import { Composer } from "../composer/composer";
import type { LocalMessage } from "../data/pending-messages";
import { useCanComment } from "../data/use-can-comment";
import { useMessageChanges } from "../data/use-message-changes";
import { MessageBody } from "./message-body";
import { MessageByline } from "./message-byline";

interface MessageViewProps {
  message: LocalMessage;
  threadKind: ThreadKind;
  /** Content below the body. */
  children?: ReactNode;
}

/** One annotation or comment, which its author can edit in place or delete. Key it by id. */
export function MessageView({ message, threadKind, children }: MessageViewProps): ReactNode {
  const { t } = useTranslation();
  // Showing a message marks it as read, so the label reflects the state before that.
  const [wasUnread] = useState(message.isUnread);
  const [isEditing, setIsEditing] = useState(false);
  const { editMessage, deleteMessage } = useMessageChanges(message);
  const canComment = useCanComment(message.projectId);
  const canChange = canComment && message.isOwn && !message.isPending && !message.deletedAt;

  async function saveEdit(input: MessageInput): Promise<void> {
    await editMessage(input);
    setIsEditing(false);
  }

  async function requestDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: t("feedback.delete.title"),
      message: t(
        message.replyCount > 0 ? "feedback.delete.keepsReplies" : "feedback.delete.message",
      ),
      confirmLabel: t("feedback.delete.confirm"),
      destructive: true,
    });
    if (!isConfirmed) return;
    await deleteMessage().catch(showErrorToast);
  }

  const menuItems = [
    { label: t("common.edit"), icon: Pencil, onSelect: () => setIsEditing(true) },
    { label: t("common.delete"), icon: Trash, destructive: true, onSelect: requestDeletion },
  ];

  return (
    <View role="article" style={styles.message}>
      <Avatar name={message.authorName} imageUrl={message.authorAvatarUrl} size={32} />
      <View style={styles.content}>
        <View style={styles.header}>
          <MessageByline message={message} isNew={wasUnread} />
          {canChange && (
            <View style={styles.menu}>
              <Menu label={t("feedback.actions")} items={menuItems} />
            </View>
          )}
        </View>
        {isEditing && canChange ? (
          <Composer
            projectId={message.projectId}
            threadKind={threadKind}
            draftKey={`edit:${message.id}`}
            initialDraft={{ text: message.body, chosenIds: message.mentions }}
            label={t("feedback.editLabel")}
            submitLabel={t("common.save")}
            autoFocus
            onSubmit={saveEdit}
            onCancel={() => setIsEditing(false)}
          />
        ) : (
          <MessageBody message={message} />
        )}
        {message.isPending && <OutboxItemStatus id={message.id} />}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  message: { flexDirection: "row", gap: theme.spacing[3], paddingVertical: theme.spacing[3] },
  content: { flex: 1, gap: theme.spacing[1] },
  header: { flexDirection: "row", alignItems: "flex-start", zIndex: 1 },
  // The full-size touch target overlaps the row's padding instead of pushing the body down.
  menu: {
    marginLeft: "auto",
    marginRight: selectByDensity(-12, -6),
    marginVertical: selectByDensity(-12, -6),
  },
}));
