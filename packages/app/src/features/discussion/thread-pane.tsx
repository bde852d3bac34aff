import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { useApiQuery } from "@/data/queries";
import { QueryState } from "@/data/query-state";
import { hasFinePointer } from "@/device/pointer";
import type { LocalComment } from "@/features/feedback/data/pending-messages";
import { ScrollingThread } from "@/features/feedback/scrolling-thread";
import { ReplyComposer } from "@/features/feedback/thread";
import { useDismissKey } from "@/keyboard/use-dismiss-key";
import { ComposerBar } from "./composer-bar";

interface ThreadTarget {
  commentId: string;
  /** The threads that the list has loaded. */
  threads: LocalComment[];
}

export function ThreadPane({
  onClose,
  ...target
}: ThreadTarget & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  useDismissKey(onClose);
  return (
    <View role="region" aria-label={t("discussion.thread")} style={styles.pane}>
      <View style={styles.header}>
        <Text weight="semibold" headingLevel={2}>
          {t("discussion.thread")}
        </Text>
        <IconButton icon={X} label={t("discussion.closeThread")} onPress={onClose} />
      </View>
      <ThreadLoader {...target} />
    </View>
  );
}

/** A link may name a reply, or a thread beyond the loaded pages, so this fetches up to the root. */
function ThreadLoader({
  commentId,
  threads,
  replyId,
}: ThreadTarget & { replyId?: string }): ReactNode {
  const listedRoot = threads.find(({ id }) => id === commentId);
  const query = useApiQuery("getComment", { params: { id: commentId } }, { enabled: !listedRoot });
  const comment = listedRoot ?? query.data;
  if (!comment) return <QueryState query={query}>{() => null}</QueryState>;
  if (comment.threadId !== comment.id) {
    return <ThreadLoader commentId={comment.threadId} threads={threads} replyId={comment.id} />;
  }
  return (
    <>
      <ScrollingThread root={comment} highlightedId={replyId} />
      <ComposerBar>
        <ReplyComposer root={comment} autoFocus={hasFinePointer} />
      </ComposerBar>
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  pane: { flex: 1 },
  header: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    minHeight: theme.sizes.touchTarget,
    paddingLeft: theme.spacing[4],
    paddingRight: { xs: theme.spacing[1], md: theme.spacing[2] },
    borderBottomWidth: 1,
    borderColor: theme.colors.border,
  },
}));
