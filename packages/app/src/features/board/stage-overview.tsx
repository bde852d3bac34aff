import type { Column } from "@cropmark/contract/projects/board";
import {
  type ReactNode,
  type RefObject,
  useEffect,
  useRef,
  useState,
  useSyncExternalStore,
} from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { BOARD_PADDING, OVERVIEW_HEIGHT } from "./board-layout";
import type { BoardViewport } from "./drag/use-board-viewport";
import { formatCardCount } from "./format-card-count";

/** The largest text scale that fits the overview's fixed height. */
const MAX_FONT_SCALE = 1.2;
/** Keeps part of the previous stage visible beside the current one. */
const SCROLL_MARGIN = 96;

const scrollContentStyle = { flexGrow: 1 };

interface StageOverviewProps {
  columns: Column[];
  isFiltered: boolean;
  viewport: BoardViewport;
}

/** Lists every stage with its card count, above a board that is wider than the window. */
export function StageOverview({ columns, ...buttonProps }: StageOverviewProps): ReactNode {
  const { t } = useTranslation();
  const scrollViewRef = useRef<ScrollView>(null);
  return (
    <View role="navigation" aria-label={t("board.overview.title")} style={styles.overview}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={scrollContentStyle}
      >
        <View style={styles.stages}>
          {columns.map((column) => (
            <StageButton
              key={column.stage.id}
              {...buttonProps}
              column={column}
              scrollViewRef={scrollViewRef}
            />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

interface StageButtonProps extends Omit<StageOverviewProps, "columns"> {
  column: Column;
  scrollViewRef: RefObject<ScrollView | null>;
}

function StageButton({ column, isFiltered, viewport, scrollViewRef }: StageButtonProps): ReactNode {
  const { t } = useTranslation();
  const { id: stageId, name } = column.stage;
  const [offsetX, setOffsetX] = useState(0);
  const isInView = useSyncExternalStore(viewport.subscribeToScroll, () =>
    viewport.isColumnInView(stageId),
  );
  useEffect(() => {
    if (isInView) scrollViewRef.current?.scrollTo({ x: Math.max(0, offsetX - SCROLL_MARGIN) });
  }, [isInView, offsetX, scrollViewRef]);

  const textProps = {
    color: isInView ? "default" : "muted",
    numberOfLines: 1,
    maxFontSizeMultiplier: MAX_FONT_SCALE,
  } as const;
  return (
    <Touchable
      onLayout={({ nativeEvent }) => setOffsetX(nativeEvent.layout.x)}
      onPress={() => viewport.revealColumn(stageId)}
      style={[styles.stage, isInView && styles.inView]}
    >
      <Text {...textProps} variant="caption">
        {name}
      </Text>
      <View style={styles.count}>
        <Text {...textProps} variant="label" weight="semibold">
          {formatCardCount(column, isFiltered)}
        </Text>
        {column.items.some((card) => card.unreadCount > 0) && (
          <View role="img" aria-label={t("board.overview.unread")} style={styles.unread} />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  overview: { height: OVERVIEW_HEIGHT, paddingBottom: theme.spacing[2] },
  stages: {
    flexGrow: 1,
    flexDirection: "row",
    gap: theme.spacing[0.5],
    paddingHorizontal: BOARD_PADDING,
  },
  stage: {
    flexGrow: 1,
    justifyContent: "center",
    minWidth: theme.sizes.touchTarget,
    maxWidth: { xs: 160, md: 260 },
    paddingHorizontal: theme.spacing[2],
    borderRadius: theme.radius.md,
  },
  inView: { backgroundColor: theme.colors.pressed },
  count: { flexDirection: "row", alignItems: "center", gap: theme.spacing[1.5] },
  unread: {
    width: 6,
    height: 6,
    borderRadius: theme.radius.full,
    backgroundColor: theme.colors.accentText,
  },
}));
