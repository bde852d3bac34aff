import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { CameraController } from "@/features/canvas/camera/use-camera";
import { Canvas } from "@/features/canvas/canvas";
import { MarkLayer } from "@/features/canvas/marks/mark-layer";
import type { Backdrop } from "@/features/canvas/page/backdrops";
import { PageLayer } from "@/features/canvas/page/page-layer";
import { PreviewStatus } from "@/features/canvas/page/preview-status";
import { usePreviewLoad } from "@/features/canvas/page/use-preview-load";
import { useCompare } from "../state/compare-context";
import type { PlacedPage } from "./page-placement";
import { usePaneMarks } from "./use-pane-marks";
import { VersionTag } from "./version-tag";

export interface PaneView {
  camera: CameraController;
  backdrop: Backdrop | null;
  areMarksHidden: boolean;
}

/** One version's page on a canvas of its own. */
export function Pane({
  placed,
  camera,
  backdrop,
  areMarksHidden,
}: PaneView & { placed: PlacedPage }): ReactNode {
  const { side, page, bounds } = placed;
  const { versions, stepPair } = useCompare();
  const { marks, handleTap } = usePaneMarks(side);
  const previewLoad = usePreviewLoad(page.previewUrl);
  return (
    <View style={styles.pane}>
      <Canvas camera={camera} bounds={bounds} onTap={handleTap} onSwipe={stepPair}>
        <PageLayer
          camera={camera}
          page={page}
          bounds={bounds}
          versionNumber={versions[side].number}
          backdrop={backdrop}
          previewLoad={previewLoad}
        />
        {!areMarksHidden && <MarkLayer camera={camera} bounds={bounds} marks={marks} />}
      </Canvas>
      <PreviewStatus previewLoad={previewLoad} />
      <VersionTag side={side} corner="left" />
    </View>
  );
}

const styles = StyleSheet.create({ pane: { flex: 1 } });
