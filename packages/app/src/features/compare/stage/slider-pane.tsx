import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useDerivedValue,
} from "react-native-reanimated";
import { Canvas } from "@/features/canvas/canvas";
import { MarkLayer } from "@/features/canvas/marks/mark-layer";
import { PageLayer } from "@/features/canvas/page/page-layer";
import { PreviewStatus } from "@/features/canvas/page/preview-status";
import { usePreviewLoad } from "@/features/canvas/page/use-preview-load";
import { useCompare } from "../state/compare-context";
import type { PlacedPage } from "./page-placement";
import type { PaneView } from "./pane";
import { SliderHandle } from "./slider-handle";
import { usePaneMarks } from "./use-pane-marks";
import { useSelectionTarget } from "./use-selection-target";
import { useSlider } from "./use-slider";
import { VersionTag } from "./version-tag";

interface SliderPaneProps extends PaneView {
  older: PlacedPage;
  newer: PlacedPage;
}

/** Both pages on one canvas: the older to the left of a divider, and the newer to its right. */
export function SliderPane(props: SliderPaneProps): ReactNode {
  const { older, newer, camera, backdrop, areMarksHidden } = props;
  const { versions } = useCompare();
  const { marks, handleTap } = usePaneMarks("older");
  const slider = useSlider(camera, useSelectionTarget([older, newer]));
  const previewLoads = {
    older: usePreviewLoad(older.page.previewUrl),
    newer: usePreviewLoad(newer.page.previewUrl),
  };
  const { width } = camera.viewport;
  return (
    <View style={styles.fill}>
      <Canvas camera={camera} bounds={older.bounds} onTap={handleTap}>
        {[older, newer].map(({ side, page, bounds }) => (
          <SliderClip key={side} position={slider.position} width={width} isLeft={side === "older"}>
            <PageLayer
              camera={camera}
              page={page}
              bounds={bounds}
              versionNumber={versions[side].number}
              backdrop={backdrop}
              previewLoad={previewLoads[side]}
            />
          </SliderClip>
        ))}
        {!areMarksHidden && <MarkLayer camera={camera} bounds={older.bounds} marks={marks} />}
      </Canvas>
      <SliderHandle {...slider} width={width} />
      <PreviewStatus
        previewLoad={previewLoads[previewLoads.older.status === "loaded" ? "newer" : "older"]}
      />
      <VersionTag side="older" corner="left" />
      <VersionTag side="newer" corner="right" />
    </View>
  );
}

interface SliderClipProps {
  position: SharedValue<number>;
  width: number;
  isLeft: boolean;
  children: ReactNode;
}

/** Clips by moving a window and moving its content back, so that dragging needs no layout. */
function SliderClip({ position, width, isLeft, children }: SliderClipProps): ReactNode {
  const offset = useDerivedValue(() => Math.round(position.get() * width) - (isLeft ? width : 0));
  const windowStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const contentStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -offset.get() }] }));
  return (
    <Animated.View style={[styles.window, windowStyle]}>
      <Animated.View style={[styles.fill, contentStyle]}>{children}</Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  window: { position: "absolute", width: "100%", height: "100%", overflow: "hidden" },
});
