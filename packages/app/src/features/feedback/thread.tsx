import type { ThreadKind } from "@cropmark/contract/feedback/mentions";
import Check from "lucide-react-native/icons/check";
import Lock from "lucide-react-native/icons/lock";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { type LayoutRectangle, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Chip } from "@/components/ui/status/chip";
import { QueryState } from "@/data/query-state";
import { GuestMailSwitch } from "@/features/notifications/guest-mail-switch";
import { Composer } from "./composer/composer";
import type { LocalAnnotation, LocalMessage } from "./data/pending-messages";
import { useCanComment } from "./data/use-can-comment";
import { useCreateComment } from "./data/use-comments";
import { useMarkRead } from "./data/use-mark-read";
import type { Replies } from "./data/use-replies";
import { MessageView } from "./messages/message-view";
import { type ScrollViewGetter, useVisibleRows } from "./use-visible-rows";

interface ThreadProps {
  /** The annotation or Discussion message that began the thread. */
  root: LocalMessage;
}

function getThreadKind(root: LocalMessage): ThreadKind {
  if ("threadId" in root) return "discussion";
  return root.teamOnly ? "teamOnly" : "shared";
}

function AnnotationChips({ annotation }: { annotation: LocalAnnotation }): ReactNode {
  const { t } = useTranslation();
  const { teamOnly, resolved, resolvedByName: name } = annotation;
  if (!teamOnly && !resolved) return null;
  return (
    <View style={styles.chips}>
      {teamOnly && <Chip icon={Lock} label={t("feedback.teamOnly")} />}
      {name && <Chip icon={Check} tone="success" label={t("feedback.resolvedBy", { name })} />}
    </View>
  );
}

interface ThreadMessagesProps extends ThreadProps, Replies {
  getScrollView: ScrollViewGetter;
  highlightedId?: string;
  onReplyLayout?: (id: string, layout: LayoutRectangle) => void;
}

/** Marks the root as read at once, and each reply when it comes into view. */
export function ThreadMessages(props: ThreadMessagesProps): ReactNode {
  const { root, replies, query, getScrollView, highlightedId, onReplyLayout } = props;
  const unreadIds = replies.filter((reply) => reply.isUnread).map(({ id }) => id);
  const { visibleIds, registerRow } = useVisibleRows(unreadIds, getScrollView);
  useMarkRead(root.projectId, [root, ...replies.filter(({ id }) => visibleIds.includes(id))]);

  const threadKind = getThreadKind(root);
  const isUnconfirmedParticipant = [root, ...replies].some(
    ({ isOwn, authorKind }) => isOwn && authorKind === "unconfirmed_guest",
  );
  return (
    <View>
      <MessageView key={root.id} message={root} threadKind={threadKind}>
        {"teamOnly" in root && <AnnotationChips annotation={root} />}
      </MessageView>
      {root.replyCount > 0 && <QueryState query={query}>{() => null}</QueryState>}
      {replies.map((reply) => (
        <View
          key={reply.id}
          ref={(row) => registerRow(reply.id, row)}
          style={reply.id === highlightedId && styles.highlight}
          onLayout={({ nativeEvent }) => onReplyLayout?.(reply.id, nativeEvent.layout)}
        >
          <MessageView message={reply} threadKind={threadKind} />
        </View>
      ))}
      {isUnconfirmedParticipant && <GuestMailSwitch />}
    </View>
  );
}

interface ReplyComposerProps extends ThreadProps {
  autoFocus?: boolean;
}

/** Renders nothing for someone who may not comment. */
export function ReplyComposer({ root, autoFocus }: ReplyComposerProps): ReactNode {
  const { t } = useTranslation();
  const createComment = useCreateComment(root.projectId);
  const threadKind = getThreadKind(root);
  const target = threadKind === "discussion" ? { parentId: root.id } : { annotationId: root.id };
  if (!useCanComment(root.projectId)) return null;
  return (
    <Composer
      autoFocus={autoFocus}
      projectId={root.projectId}
      threadKind={threadKind}
      draftKey={`reply:${root.id}`}
      label={t("feedback.reply.label")}
      placeholder={t(`feedback.reply.${threadKind}`)}
      onSubmit={(input) => createComment({ ...input, ...target })}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  highlight: {
    marginHorizontal: -theme.spacing[4],
    paddingHorizontal: theme.spacing[4],
    backgroundColor: theme.colors.surfaceSunken,
  },
  chips: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: theme.spacing[1.5],
    marginTop: theme.spacing[1],
  },
}));
