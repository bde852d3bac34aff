import type { Size } from "@cropmark/contract/geometry/schemas";
import EyeOff from "lucide-react-native/icons/eye-off";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { IconButton } from "@/components/ui/icon-button";
import { useCamera } from "@/features/canvas/camera/use-camera";
import { BackdropMenu } from "@/features/canvas/controls/backdrop-menu";
import { CanvasControls, getCanvasInsets } from "@/features/canvas/controls/canvas-controls";
import { FloatingBar } from "@/features/canvas/controls/floating-bar";
import { ZoomControl } from "@/features/canvas/controls/zoom-control";
import { MeasuredView } from "@/features/canvas/measured-view";
import type { Backdrop } from "@/features/canvas/page/backdrops";
import { PageQueryState } from "@/features/canvas/page/preview-states";
import { usePage } from "@/features/canvas/page/use-page";
import { useShortcuts } from "@/keyboard/use-shortcuts";
import { type CompareMode, SIDES, useCompare } from "../state/compare-context";
import { PANE_GAP, placePages, type SidedPage, splitStage } from "./page-placement";
import { Pane } from "./pane";
import { SliderPane } from "./slider-pane";
import { useSelectionTarget } from "./use-selection-target";

interface CompareStageProps {
  mode: CompareMode;
  /** The height of the system bar that covers the stage's bottom edge. */
  bottomOffset: number;
}

export function CompareStage(props: CompareStageProps): ReactNode {
  const { versions, pair } = useCompare();
  const queries = {
    older: usePage(versions.older, pair.older),
    newer: usePage(versions.newer, pair.newer),
  };
  const sides = SIDES.filter((side) => pair[side] !== null);
  const [first, second] = sides.flatMap((side) => {
    const page = queries[side].data;
    return page ? [{ side, page }] : [];
  });
  const missingSide = sides.find((side) => !queries[side].data);

  function renderContent(size: Size): ReactNode {
    if (!missingSide) return first && <PairStage {...props} size={size} pages={[first, second]} />;
    return (
      <PageQueryState versionId={versions[missingSide].id} query={queries[missingSide]}>
        {() => null}
      </PageQueryState>
    );
  }

  return <MeasuredView>{renderContent}</MeasuredView>;
}

interface PairStageProps extends CompareStageProps {
  size: Size;
  pages: [SidedPage, SidedPage?];
}

function PairStage({ mode, bottomOffset, size, pages: sidedPages }: PairStageProps): ReactNode {
  const { t } = useTranslation();
  const { pair, comparisonQuery } = useCompare();
  const [backdropChoice, setBackdropChoice] = useState<Backdrop | null>(null);
  const [areMarksHidden, setAreMarksHidden] = useState(false);

  const { content, pages } = placePages(sidedPages, comparisonQuery.data?.alignment);
  const [older, newer] = pages;
  const split = mode === "sideBySide" && newer ? splitStage(size, content) : null;
  const viewport = split?.pane ?? size;
  const camera = useCamera({
    viewport,
    insets: getCanvasInsets({ viewport, bottomOffset, hasToolbar: !split?.isStacked }),
    content,
    contentKey: `${pair.older}:${pair.newer}`,
    target: useSelectionTarget(pages),
    isCovered: false,
  });
  // Both sides get the same backdrop, or it would look like a change.
  const defaultBackdrop = newer?.page.backdrop ?? older?.page.backdrop ?? null;
  const backdrop = defaultBackdrop && (backdropChoice ?? defaultBackdrop);
  const view = { camera, backdrop, areMarksHidden };

  function toggleMarks(): void {
    setAreMarksHidden(!areMarksHidden);
  }

  useShortcuts(t("compare.title"), [
    { keys: "h", description: t("viewer.hideMarks"), run: toggleMarks },
  ]);

  const controls = (
    <View pointerEvents="box-none" style={styles.controls}>
      {backdrop && <BackdropMenu value={backdrop} onChange={setBackdropChoice} />}
      <FloatingBar>
        <IconButton
          icon={EyeOff}
          label={t("viewer.hideMarks")}
          shortcut="h"
          selected={areMarksHidden}
          onPress={toggleMarks}
        />
      </FloatingBar>
      <ZoomControl camera={camera} />
    </View>
  );
  return (
    <View style={[styles.panes, !split?.isStacked && styles.beside]}>
      {older && newer && !split ? (
        <SliderPane {...view} older={older} newer={newer} />
      ) : (
        pages.map((placed) => <Pane key={placed.side} {...view} placed={placed} />)
      )}
      <CanvasControls bottomOffset={bottomOffset} bottom={controls} />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  panes: { flex: 1, gap: PANE_GAP },
  beside: { flexDirection: "row" },
  controls: { flex: 1, flexDirection: "row", justifyContent: "flex-end", gap: theme.spacing[2] },
}));
