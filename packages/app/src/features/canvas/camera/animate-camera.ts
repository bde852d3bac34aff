import { Easing, withTiming } from "react-native-reanimated";
import type { Camera } from "./camera";

const DEFAULT_DURATION_MS = 240;

/** Returns an animation to assign to the live camera. */
export function animateCamera({ x, y, scale }: Camera, durationMs?: number): Camera {
  "worklet";
  return withTiming(
    { x, y, scale },
    { duration: durationMs ?? DEFAULT_DURATION_MS, easing: Easing.out(Easing.cubic) },
  );
}
