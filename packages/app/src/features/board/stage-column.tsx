import type { Card, Column } from "@cropmark/contract/projects/board";
import type { ProjectFilters } from "@cropmark/contract/projects/schemas";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import type { ReactElement, ReactNode, Ref } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Text } from "@/components/ui/text";
import { NextPageStatus } from "@/data/next-page-status";
import { hasFilters } from "./board-filters";
import { type CardActions, CardMenu } from "./card/card-menu";
import { ProjectCard } from "./card/project-card";
import { ColumnHeader } from "./column-header";
import { useDragStore } from "./drag/drag-store";
import { DropIndicator } from "./drag/drop-indicator";
import { formatCardCount } from "./format-card-count";
import { useNextCardPage } from "./use-board";

interface StageColumnProps {
  column: Column;
  width: number;
  filters: ProjectFilters;
  canLoadMore: boolean;
  actions: CardActions;
  listRef: Ref<FlashListRef<Card>>;
}

// Anchoring would keep a new card at the top out of view, and follow a card that is moved.
const NO_SCROLL_ANCHORING = { disabled: true };

export function StageColumn({
  column,
  width,
  filters,
  canLoadMore,
  actions,
  listRef,
}: StageColumnProps): ReactNode {
  const { t } = useTranslation();
  const { stage, items, nextCursor } = column;
  const nextPage = useNextCardPage(filters);
  const isDropTarget = useDragStore((state) => state.target?.stageId === stage.id);

  function loadNextPage(): void {
    if (canLoadMore && nextCursor !== null) nextPage.mutate(column);
  }

  function renderCard({ item, index }: { item: Card; index: number }): ReactElement {
    return (
      <ProjectCard
        card={item}
        index={index}
        isInFinalStage={stage.isFinal}
        menu={<CardMenu card={item} index={index} columnCards={items} actions={actions} />}
      />
    );
  }

  return (
    <View
      role="region"
      aria-label={stage.name}
      style={[styles.column(width), isDropTarget && styles.dropTarget]}
    >
      <View>
        <ColumnHeader stage={stage} countLabel={formatCardCount(column, hasFilters(filters))} />
        <DropIndicator stageId={stage.id} afterProjectId={null} />
      </View>
      <FlashList
        ref={listRef}
        data={items}
        keyExtractor={(card) => card.id}
        renderItem={renderCard}
        maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
        keyboardShouldPersistTaps="handled"
        onEndReached={loadNextPage}
        onEndReachedThreshold={1}
        ListEmptyComponent={
          <Text variant="small" color="muted" align="center" style={styles.empty}>
            {t(hasFilters(filters) ? "board.column.noMatches" : "board.column.empty")}
          </Text>
        }
        ListFooterComponent={
          nextCursor === null ? null : (
            <NextPageStatus error={nextPage.error} onRetry={loadNextPage} />
          )
        }
      />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  column: (width: number) => ({
    width,
    overflow: "hidden",
    borderRadius: theme.radius.xl,
    backgroundColor: theme.colors.sidebar,
    _web: { scrollSnapAlign: "start" },
  }),
  empty: { padding: theme.spacing[6] },
  dropTarget: { backgroundColor: theme.tones.accent.fill },
}));
