import type { Column } from "@cropmark/contract/projects/board";
import type { ProjectFilters } from "@cropmark/contract/projects/schemas";
import { type ReactNode, useRef, useState } from "react";
import { type LayoutRectangle, ScrollView, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { StyleSheet } from "react-native-unistyles";
import { useIsOnline } from "@/features/offline/use-is-online";
import { useArchiveActions } from "@/features/projects/use-archive-actions";
import { useMoveProject, usePendingMoves } from "@/features/projects/use-move-project";
import { useLayoutSize } from "@/styles/use-layout-size";
import { hasFilters } from "./board-filters";
import {
  BOARD_PADDING,
  canFitColumns,
  COLUMN_GAP,
  getColumnWidth,
  OVERVIEW_HEIGHT,
} from "./board-layout";
import { followCard } from "./card/card-focus";
import type { CardActions } from "./card/card-menu";
import { applyMove } from "./column-updates";
import { DragPreview } from "./drag/drag-preview";
import { useBoardViewport } from "./drag/use-board-viewport";
import { useCardDrag } from "./drag/use-card-drag";
import { useDragGuard } from "./drag/use-drag-guard";
import { StageColumn } from "./stage-column";
import { StageOverview } from "./stage-overview";

interface BoardColumnsProps {
  columns: Column[];
  filters: ProjectFilters;
  /** True while `columns` still hold the results of the previous filters. */
  isStale: boolean;
}

export function BoardColumns(props: BoardColumnsProps): ReactNode {
  const boardRef = useRef<View>(null);
  const [size, setSize] = useState<LayoutRectangle | null>(null);
  useDragGuard(boardRef);
  return (
    <View
      ref={boardRef}
      aria-busy={props.isStale}
      // A covered screen measures 0 in a browser.
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}
      style={styles.board}
    >
      {size && <DraggableColumns {...props} size={size} />}
    </View>
  );
}

function DraggableColumns({
  columns: savedColumns,
  filters,
  isStale,
  size,
}: BoardColumnsProps & { size: LayoutRectangle }): ReactNode {
  const layoutSize = useLayoutSize();
  // On a narrow screen, columns without a match would push the matches out of view.
  const showsEmptyColumns = layoutSize === "desktop" || !hasFilters(filters);
  const columns = usePendingMoves()
    .reduce(applyMove, savedColumns)
    .filter((column) => showsEmptyColumns || column.items.length > 0);
  const stages = savedColumns.map((column) => column.stage);
  const columnWidth = getColumnWidth(size.width, columns.length);
  const hasOverview = !canFitColumns(size.width, columns.length);
  const moveProject = useMoveProject(stages);
  const archiveActions = useArchiveActions();
  const { viewport, scrollViewProps, registerList } = useBoardViewport({
    columns,
    columnWidth,
    size: hasOverview ? { ...size, height: size.height - OVERVIEW_HEIGHT } : size,
  });
  const { gesture, pointer, isDragging } = useCardDrag({
    viewport,
    enabled: useIsOnline() && filters.status !== "archived",
    onDrop: moveProject,
  });
  const isSnapping = layoutSize === "phone" && !isDragging;
  const actions: CardActions = {
    ...archiveActions,
    stages,
    moveProject(card, position) {
      // A list mounts only the cards near its viewport, and an unmounted card cannot take focus.
      if (position.afterProjectId === null) viewport.scrollColumnToTop(position.stageId);
      return followCard(card.id, moveProject(card, position));
    },
  };

  return (
    <>
      {hasOverview && (
        <StageOverview columns={columns} isFiltered={hasFilters(filters)} viewport={viewport} />
      )}
      <GestureDetector gesture={gesture} touchAction="manipulation">
        <View collapsable={false} style={styles.board}>
          <ScrollView
            {...scrollViewProps}
            horizontal
            snapToInterval={isSnapping ? columnWidth + COLUMN_GAP : undefined}
            decelerationRate="fast"
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            style={[isSnapping && styles.snapping, isStale && styles.stale]}
          >
            <View style={styles.columns}>
              {columns.map((column) => (
                <StageColumn
                  key={column.stage.id}
                  column={column}
                  width={columnWidth}
                  filters={filters}
                  canLoadMore={!isStale}
                  actions={actions}
                  listRef={(list) => registerList(column.stage.id, list)}
                />
              ))}
            </View>
          </ScrollView>
          <DragPreview pointer={pointer} stages={stages} />
        </View>
      </GestureDetector>
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  board: { flex: 1, overflow: "hidden" },
  columns: {
    flexDirection: "row",
    gap: COLUMN_GAP,
    paddingHorizontal: BOARD_PADDING,
    paddingBottom: { xs: theme.spacing[2], lg: BOARD_PADDING },
  },
  snapping: { _web: { scrollSnapType: "x mandatory", scrollPaddingLeft: BOARD_PADDING } },
  stale: { opacity: theme.disabledOpacity },
}));
