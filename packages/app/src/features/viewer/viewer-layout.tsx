import type { Size } from "@cropmark/contract/geometry/schemas";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";
import { KeyboardSafeView } from "@/components/ui/layout/keyboard-safe-view";
import type { MenuItem } from "@/components/ui/overlays/menu";
import { MeasuredView } from "@/features/canvas/measured-view";
import { UnrenderedVersion } from "@/features/canvas/page/preview-states";
import { ViewerHeader } from "./header/viewer-header";
import { ViewerNotices } from "./header/viewer-notices";
import { DraftComposer } from "./marks/draft-composer";
import { MarkList } from "./marks/mark-list";
import { MarkListHeader } from "./marks/mark-list-header";
import { DockedThread } from "./marks/mark-thread";
import { getSheetHeights, MarksSheet } from "./marks/marks-sheet";
import { PageStrip } from "./pages/page-strip";
import { BottomPanel, SidePanel } from "./panels";
import { useReview } from "./review/review-context";
import { Stage } from "./stage/stage";
import { useHasSidePanel } from "./use-has-side-panel";

/** The share of the height that a thread's messages may take before they scroll. */
const THREAD_HEIGHT_RATIO = 0.36;
const MIN_HEIGHT_FOR_MARK_AND_TOOLBAR = 400;

export function ViewerLayout({ menuItems }: { menuItems?: readonly MenuItem[] }): ReactNode {
  const { version } = useReview().proof;
  return (
    <KeyboardSafeView>
      <ViewerHeader menuItems={menuItems} />
      <ViewerNotices />
      {version.renderState === "ready" ? (
        <MeasuredView>{(size) => <ViewerBody size={size} />}</MeasuredView>
      ) : (
        <UnrenderedVersion version={version} />
      )}
    </KeyboardSafeView>
  );
}

/** The stage keeps its position in the tree in both layouts, so a rotation keeps the camera. */
function ViewerBody({ size }: { size: Size }): ReactNode {
  const { t } = useTranslation();
  const { draft, selected, isListOpen, isPageStripOpen } = useReview();
  const hasSidePanel = useHasSidePanel();
  const bottomInset = useSafeAreaInsets().bottom;
  const sheetHeights = getSheetHeights(size.height, bottomInset);
  const hasFocusedMark = draft !== null || selected !== undefined;
  const isDocked = !hasSidePanel && hasFocusedMark;
  const needsRoom = hasSidePanel
    ? hasFocusedMark && size.height < MIN_HEIGHT_FOR_MARK_AND_TOOLBAR
    : hasFocusedMark || isListOpen;

  function getBottomOffset(): number {
    if (hasSidePanel) return bottomInset;
    if (isDocked) return 0;
    return isListOpen ? sheetHeights.open : sheetHeights.collapsed;
  }

  function renderBottomPanel(): ReactNode {
    if (!isDocked) return <MarksSheet heights={sheetHeights} />;
    const maxHeight = size.height * THREAD_HEIGHT_RATIO;
    return (
      <BottomPanel label={t("viewer.list.title")}>
        {selected ? (
          <DockedThread annotation={selected} maxHeight={maxHeight} />
        ) : (
          <DraftComposer />
        )}
      </BottomPanel>
    );
  }

  function renderSidePanel(): ReactNode {
    if (!isListOpen && !draft && !selected) return null;
    return (
      <SidePanel label={t("viewer.list.title")}>
        {draft && <DraftComposer />}
        <View style={[styles.list, draft && styles.listUnderDraft]}>
          <MarkListHeader />
          <MarkList />
        </View>
      </SidePanel>
    );
  }

  return (
    <View style={hasSidePanel ? styles.row : styles.column}>
      {isPageStripOpen && (hasSidePanel || !needsRoom) && <PageStrip horizontal={!hasSidePanel} />}
      <View style={styles.stage}>
        <Stage bottomOffset={getBottomOffset()} showsToolbar={!needsRoom} />
      </View>
      {hasSidePanel ? renderSidePanel() : renderBottomPanel()}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { flex: 1, flexDirection: "row" },
  column: { flex: 1 },
  stage: { flex: 1, minHeight: 72 },
  list: { flex: 1, overflow: "hidden" },
  listUnderDraft: { borderTopWidth: 1, borderColor: theme.colors.border },
}));
