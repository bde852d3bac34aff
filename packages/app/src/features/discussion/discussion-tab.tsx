import type { ProjectSummary } from "@cropmark/contract/projects/schemas";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { KeyboardSafeView } from "@/components/ui/layout/keyboard-safe-view";
import { useInfiniteList } from "@/data/queries";
import { usePendingComments } from "@/features/feedback/data/use-comments";
import { useLayoutSize } from "@/styles/use-layout-size";
import { ThreadListPane } from "./thread-list-pane";
import { ThreadPane } from "./thread-pane";

interface DiscussionTabProps {
  project: Pick<ProjectSummary, "id">;
  /** The message, or a reply to it, whose thread is open. */
  commentId: string | undefined;
  onCommentChange: (commentId: string | undefined) => void;
}

/** The open thread covers the list on a phone, and stands beside it otherwise. */
export function DiscussionTab({
  project,
  commentId,
  onCommentChange,
}: DiscussionTabProps): ReactNode {
  const isPhone = useLayoutSize() === "phone";
  const query = useInfiniteList("listDiscussionThreads", { params: { id: project.id } });
  const stored = query.data ?? [];
  const pending = usePendingComments(project.id, stored);
  const threads = [...stored];
  threads.reverse();
  threads.push(...pending.filter(({ id, threadId }) => id === threadId));
  const isListCovered = isPhone && commentId !== undefined;

  return (
    <KeyboardSafeView>
      <View style={styles.panes}>
        <View aria-hidden={isListCovered} style={[styles.list, isListCovered && styles.covered]}>
          <ThreadListPane
            projectId={project.id}
            query={query}
            threads={threads}
            selectedId={commentId}
            isCovered={isListCovered}
            onOpenThread={onCommentChange}
          />
        </View>
        {commentId !== undefined && (
          <View style={isPhone ? styles.overlay : styles.panel}>
            <ThreadPane
              key={commentId}
              commentId={commentId}
              threads={threads}
              onClose={() => onCommentChange(undefined)}
            />
          </View>
        )}
      </View>
    </KeyboardSafeView>
  );
}

const styles = StyleSheet.create((theme) => ({
  panes: { flex: 1, flexDirection: "row" },
  list: { flex: 1 },
  // Keeps the scroll position, and takes the list out of the tab order.
  covered: { _web: { visibility: "hidden" } },
  overlay: { position: "absolute", inset: 0, backgroundColor: theme.colors.background },
  panel: {
    width: { md: theme.sizes.panel, xl: theme.sizes.panel + theme.spacing[16] },
    borderLeftWidth: 1,
    borderColor: theme.colors.border,
  },
}));
