import type { ThreadKind } from "@cropmark/contract/feedback/mentions";
import Check from "lucide-react-native/icons/check";
import Lock from "lucide-react-native/icons/lock";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { type LayoutChangeEvent, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Chip } from "@/components/ui/status/chip";
import { useWholeList } from "@/data/queries";
import { QueryState } from "@/data/query-state";
import { GuestMailSwitch } from "@/features/notifications/guest-mail-switch";
import { Composer } from "./composer/composer";
import type { LocalAnnotation, LocalMessage } from "./data/pending-messages";
import { useCanComment } from "./data/use-can-comment";
import { useCreateComment, usePendingComments } from "./data/use-comments";
import { useMarkRead } from "./data/use-mark-read";
import { MessageView } from "./messages/message-view";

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

interface ThreadViewProps extends ThreadProps {
  /** The reply that a link points to. */
  highlightedId?: string;
  onHighlightLayout?: (event: LayoutChangeEvent) => void;
}

/** A thread's messages, which it marks as read. The caller scrolls it and pads its sides. */
export function Thread({ root, highlightedId, onHighlightLayout }: ThreadViewProps): ReactNode {
  const { id: threadId, projectId } = root;
  const threadKind = getThreadKind(root);
  const query = useWholeList("listComments", { params: { id: projectId }, query: { threadId } });
  const stored = query.data ?? [];
  const pending = usePendingComments(projectId, stored).filter(
    (comment) => comment.threadId === threadId && comment.id !== threadId,
  );
  const messages = [root, ...stored];
  useMarkRead(projectId, messages);

  return (
    <View>
      <MessageView key={threadId} message={root} threadKind={threadKind}>
        {"teamOnly" in root && <AnnotationChips annotation={root} />}
      </MessageView>
      {root.replyCount > 0 && <QueryState query={query}>{() => null}</QueryState>}
      {[...stored, ...pending].map((reply) => (
        <View
          key={reply.id}
          style={reply.id === highlightedId && styles.highlight}
          onLayout={reply.id === highlightedId ? onHighlightLayout : undefined}
        >
          <MessageView message={reply} threadKind={threadKind} />
        </View>
      ))}
      {messages.some(({ isOwn, authorKind }) => isOwn && authorKind === "unconfirmed_guest") && (
        <GuestMailSwitch />
      )}
    </View>
  );
}

interface ReplyComposerProps extends ThreadProps {
  autoFocus?: boolean;
  onFocus?: () => void;
  /** Called just before a reply is added to the thread. */
  onReply?: () => void;
}

/** Renders nothing for someone who may not comment. */
export function ReplyComposer({ root, onReply, ...inputProps }: ReplyComposerProps): ReactNode {
  const { t } = useTranslation();
  const createComment = useCreateComment(root.projectId);
  const threadKind = getThreadKind(root);
  const target = threadKind === "discussion" ? { parentId: root.id } : { annotationId: root.id };
  if (!useCanComment(root.projectId)) return null;
  return (
    <Composer
      {...inputProps}
      projectId={root.projectId}
      threadKind={threadKind}
      draftKey={`reply:${root.id}`}
      label={t("feedback.reply.label")}
      placeholder={t(`feedback.reply.${threadKind}`)}
      onSubmit={(input) => {
        onReply?.();
        return createComment({ ...input, ...target });
      }}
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
