import type { Box, Point } from "@cropmark/contract/geometry/schemas";
import { type ReactNode, useRef } from "react";
import { View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { StyleSheet } from "react-native-unistyles";
import { isZoomedIn, toViewportBox } from "./camera/camera";
import type { CameraController } from "./camera/use-camera";
import { useCameraGesture } from "./camera/use-camera-gesture";
import { composeGestures } from "./compose-gestures";
import type { CanvasTap } from "./marks/canvas-mark";
import { StrokePreview } from "./tools/stroke-preview";
import { type ActiveTool, useToolGesture } from "./tools/use-tool-gesture";
import { useBrowserEvents } from "./use-browser-events";

const DOUBLE_TAP_ZOOM = 3;

interface CanvasProps {
  camera: CameraController;
  /** The box, in content units, of the page on which taps and tools act. */
  bounds: Box;
  tool?: ActiveTool | null;
  /** Called only while no tool is active. */
  onTap: (tap: CanvasTap) => void;
  /** Called with 1 or -1 when a fitted page is swiped sideways. */
  onSwipe?: (step: number) => void;
  /** Page and mark layers. They take no touches. */
  children: ReactNode;
}

export function Canvas(props: CanvasProps): ReactNode {
  const { camera, bounds, tool = null, onTap, onSwipe, children } = props;
  const { live, isTouched, layout, zoomTo } = camera;
  const surfaceRef = useRef<View>(null);
  useBrowserEvents(surfaceRef, camera);

  function getFrame(): Box {
    return toViewportBox(live.get(), bounds);
  }

  function toggleZoom(focalPoint: Point): void {
    zoomTo(layout.fitScale * (isZoomedIn(live.get(), layout) ? 1 : DOUBLE_TAP_ZOOM), focalPoint);
  }

  const drawsStrokes = tool !== null && tool.shape !== "pin";
  const cameraGesture = useCameraGesture({
    live,
    isTouched,
    layout,
    minTouchCount: drawsStrokes ? 2 : 1,
    onSwipe,
  });
  const { gesture: toolGesture, strokePath } = useToolGesture(tool, getFrame);
  const gesture = composeGestures({
    cameraGesture,
    toolGesture,
    acceptsTaps: tool === null,
    onTap: (point) => onTap({ point, frame: getFrame() }),
    onDoubleTap: toggleZoom,
  });

  return (
    <View style={styles.canvas}>
      {children}
      {drawsStrokes && <StrokePreview path={strokePath} color={tool.color} />}
      {/* One untransformed view takes every touch, so hit testing never visits the layers. */}
      <GestureDetector gesture={gesture}>
        <View
          ref={surfaceRef}
          testID="canvas"
          collapsable={false}
          style={[styles.surface, tool && styles.drawing]}
        />
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  canvas: { flex: 1, overflow: "hidden", backgroundColor: theme.colors.canvas },
  surface: {
    position: "absolute",
    inset: 0,
    _web: { touchAction: "none", userSelect: "none", _active: { cursor: "grabbing" } },
  },
  drawing: { _web: { cursor: "crosshair", _active: { cursor: "crosshair" } } },
}));
