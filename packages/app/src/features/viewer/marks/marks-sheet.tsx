import BottomSheet from "@gorhom/bottom-sheet";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Easing } from "react-native-reanimated";
import { StyleSheet } from "react-native-unistyles";
import { useDismissKey } from "@/keyboard/use-dismiss-key";
import { useReview } from "../review/review-context";
import { MarkList } from "./mark-list";
import { MarkListHeader } from "./mark-list-header";

const HANDLE_HEIGHT = 56;
const OPEN_HEIGHT_RATIO = 0.6;
const ANIMATION = { duration: 220, easing: Easing.out(Easing.cubic) };

interface SheetHeights {
  collapsed: number;
  open: number;
}

export function getSheetHeights(containerHeight: number, bottomInset: number): SheetHeights {
  const collapsed = HANDLE_HEIGHT + bottomInset;
  const open = Math.max(Math.round(containerHeight * OPEN_HEIGHT_RATIO), 2 * collapsed);
  return { collapsed, open };
}

/** The list on a phone. It rests as a title bar, and leaves the canvas usable when it is open. */
export function MarksSheet({ heights }: { heights: SheetHeights }): ReactNode {
  const { t } = useTranslation();
  const { isListOpen, setIsListOpen } = useReview();
  useDismissKey(() => setIsListOpen(false), isListOpen);
  return (
    <BottomSheet
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      index={isListOpen ? 1 : 0}
      snapPoints={[heights.collapsed, heights.open]}
      animateOnMount={false}
      animationConfigs={ANIMATION}
      enableDynamicSizing={false}
      enableContentPanningGesture={false}
      handleComponent={SheetHandle}
      backgroundComponent={SheetBackground}
      onAnimate={(_fromIndex, toIndex) => setIsListOpen(toIndex === 1)}
      onChange={(index) => setIsListOpen(index === 1)}
    >
      <View role="region" aria-label={t("viewer.list.title")} style={styles.content}>
        {isListOpen && <MarkList />}
      </View>
    </BottomSheet>
  );
}

function SheetHandle(): ReactNode {
  return (
    <View style={styles.handle}>
      <View style={styles.grabber} />
      <MarkListHeader isInSheet />
    </View>
  );
}

function SheetBackground(): ReactNode {
  return <View style={styles.background} />;
}

const styles = StyleSheet.create((theme, runtime) => ({
  background: {
    position: "absolute",
    inset: 0,
    borderTopLeftRadius: theme.radius.xl,
    borderTopRightRadius: theme.radius.xl,
    backgroundColor: theme.colors.background,
    boxShadow: theme.shadows.overlay,
  },
  handle: { height: HANDLE_HEIGHT },
  grabber: {
    alignSelf: "center",
    width: 36,
    height: 4,
    marginTop: theme.spacing[1.5],
    marginBottom: -theme.spacing[0.5],
    borderRadius: theme.radius.full,
    backgroundColor: theme.colors.borderStrong,
  },
  content: { flex: 1, paddingBottom: runtime.insets.bottom },
}));
