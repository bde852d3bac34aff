import type { Point } from "@cropmark/contract/geometry/schemas";
import { type ComposedGesture, Gesture, type PanGesture } from "react-native-gesture-handler";

const DOUBLE_TAP_DELAY_MS = 220;
const MAX_DOUBLE_TAP_DISTANCE = 32;

interface CanvasGestures {
  cameraGesture: PanGesture;
  toolGesture: PanGesture;
  acceptsTaps: boolean;
  onTap: (point: Point) => void;
  onDoubleTap: (point: Point) => void;
}

/** A pan or a pinch cancels the taps. The tool sees every touch and decides for itself. */
export function composeGestures(gestures: CanvasGestures): ComposedGesture {
  const { cameraGesture, toolGesture, acceptsTaps, onTap, onDoubleTap } = gestures;
  const doubleTap = Gesture.Tap()
    .enabled(acceptsTaps)
    .runOnJS(true)
    .numberOfTaps(2)
    .maxDelay(DOUBLE_TAP_DELAY_MS)
    .maxDistance(MAX_DOUBLE_TAP_DISTANCE)
    .onStart(({ x, y }) => onDoubleTap({ x, y }));
  const singleTap = Gesture.Tap()
    .enabled(acceptsTaps)
    .runOnJS(true)
    .onStart(({ x, y }) => onTap({ x, y }));
  return Gesture.Simultaneous(
    Gesture.Race(cameraGesture, Gesture.Exclusive(doubleTap, singleTap)),
    toolGesture,
  );
}
