import type { Comment, MessageInput } from "@cropmark/contract/feedback/schemas";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import type { UseInfiniteQueryResult } from "@tanstack/react-query";
import MessagesSquare from "lucide-react-native/icons/messages-square";
import { type ReactNode, useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";
import { Banner } from "@/components/ui/status/banner";
import { EmptyState } from "@/components/ui/status/empty-state";
import { Text } from "@/components/ui/text";
import { NextPageStatus } from "@/data/next-page-status";
import { QueryState } from "@/data/query-state";
import { Composer } from "@/features/feedback/composer/composer";
import type { LocalComment } from "@/features/feedback/data/pending-messages";
import { useCanComment } from "@/features/feedback/data/use-can-comment";
import { useCreateComment } from "@/features/feedback/data/use-comments";
import { useReadReceipts } from "@/features/feedback/data/use-read-receipts";
import { ComposerBar } from "./composer-bar";
import { ThreadRow } from "./thread-row";

const SCROLL_ANCHORING = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.2 };

interface ThreadListPaneProps {
  projectId: string;
  query: UseInfiniteQueryResult<Comment[]>;
  /** The first message of each loaded or pending thread, oldest first. */
  threads: LocalComment[];
  selectedId: string | undefined;
  isCovered: boolean;
  onOpenThread: (id: string) => void;
}

export function ThreadListPane(props: ThreadListPaneProps): ReactNode {
  const { projectId, query, threads, selectedId, isCovered, onOpenThread } = props;
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<LocalComment>>(null);
  const canComment = useCanComment(projectId);
  const createComment = useCreateComment(projectId);
  const handleViewableItems = useReadReceipts(projectId, isCovered ? [] : threads);

  function loadEarlierThreads(): void {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
  }

  async function postMessage(input: MessageInput): Promise<void> {
    await createComment(input);
    listRef.current?.scrollToEnd();
  }

  const emptyState = (
    <EmptyState
      icon={MessagesSquare}
      title={t("discussion.empty.title")}
      message={t("discussion.empty.message")}
    />
  );

  return (
    <>
      {threads.length === 0 ? (
        <QueryState query={query}>{() => emptyState}</QueryState>
      ) : (
        <FlashList
          ref={listRef}
          data={threads}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <ThreadRow root={item} isSelected={item.id === selectedId} onOpen={onOpenThread} />
          )}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={SCROLL_ANCHORING}
          onStartReached={loadEarlierThreads}
          onViewableItemsChanged={handleViewableItems}
          ListHeaderComponent={
            query.hasNextPage || !query.data ? (
              <NextPageStatus
                error={query.error}
                onRetry={query.data ? loadEarlierThreads : () => query.refetch()}
              />
            ) : (
              <Text variant="caption" color="muted" align="center" style={styles.audience}>
                {t("discussion.audience")}
              </Text>
            )
          }
        />
      )}
      <ComposerBar>
        {canComment ? (
          <Composer
            projectId={projectId}
            threadKind="discussion"
            draftKey={`discussion:${projectId}`}
            label={t("discussion.composer.label")}
            placeholder={t("discussion.composer.placeholder")}
            onSubmit={postMessage}
          />
        ) : (
          <Banner message={t("discussion.archived")} />
        )}
      </ComposerBar>
    </>
  );
}

const styles = StyleSheet.create((theme) => ({ audience: { padding: theme.spacing[4] } }));
