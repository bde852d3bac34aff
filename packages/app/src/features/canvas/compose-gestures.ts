import type { Point } from "@cropmark/contract/geometry/schemas";
import {
  type ComposedGesture,
  Gesture,
  type PanGesture,
  type TapGesture,
} from "react-native-gesture-handler";
import type { CameraGesture } from "./camera/use-camera-gesture";

const DOUBLE_TAP_DELAY_MS = 220;
const MAX_TAP_DISTANCE = 32;

interface CanvasGestures {
  cameraGesture: CameraGesture;
  toolGesture: PanGesture;
  acceptsTaps: boolean;
  onTap: (point: Point) => void;
  onDoubleTap: (point: Point) => void;
}

/** A pan cancels the taps. The tool sees every touch and decides for itself. */
export function composeGestures(gestures: CanvasGestures): ComposedGesture {
  const { cameraGesture, toolGesture, acceptsTaps, onTap, onDoubleTap } = gestures;

  function createTap(callback: (point: Point) => void): TapGesture {
    return Gesture.Tap()
      .enabled(acceptsTaps)
      .runOnJS(true)
      .maxDistance(MAX_TAP_DISTANCE)
      .onStart(({ x, y }) => {
        // Gesture.Tap has no maximum number of pointers, so it also recognises a quick pinch.
        if (!cameraGesture.hasPinched.get()) callback({ x, y });
      });
  }

  const doubleTap = createTap(onDoubleTap).numberOfTaps(2).maxDelay(DOUBLE_TAP_DELAY_MS);
  const taps = Gesture.Exclusive(doubleTap, createTap(onTap));
  return Gesture.Simultaneous(Gesture.Race(cameraGesture.gesture, taps), toolGesture);
}
