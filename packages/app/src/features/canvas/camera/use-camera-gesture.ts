import { Gesture, type PanGesture } from "react-native-gesture-handler";
import { cancelAnimation, type SharedValue, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { animateCamera } from "./animate-camera";
import { type Camera, type CameraLayout, constrainCamera, isZoomedIn } from "./camera";
import {
  followTouches,
  getSwipeStep,
  MOMENTUM_DURATION_MS,
  projectMomentum,
  type TouchBaseline,
} from "./touch-tracking";

/** A finger that rests this long before it lifts has no momentum. */
const MAX_RELEASE_DELAY_MS = 80;

interface CameraGestureOptions {
  live: SharedValue<Camera>;
  isTouched: SharedValue<boolean>;
  layout: CameraLayout;
  /** 2 while one finger draws. */
  minTouchCount: number;
  onSwipe: ((step: number) => void) | undefined;
}

interface TouchState {
  baseline: SharedValue<TouchBaseline | null>;
  hasPinched: SharedValue<boolean>;
  lastMoveTime: SharedValue<number>;
}

export interface CameraGesture {
  gesture: PanGesture;
  /** Whether the current or latest touch sequence has had a second finger. */
  hasPinched: SharedValue<boolean>;
}

export function useCameraGesture(options: CameraGestureOptions): CameraGesture {
  const baseline = useSharedValue<TouchBaseline | null>(null);
  const hasPinched = useSharedValue(false);
  const lastMoveTime = useSharedValue(0);
  const gesture = createCameraGesture(options, { baseline, hasPinched, lastMoveTime });
  return { gesture, hasPinched };
}

/**
 * Pans and pinches from raw touches. Gesture.Pinch is not used because it drops the movement
 * before activation and, on the web, reports its focal point in window coordinates.
 */
function createCameraGesture(
  { live, isTouched, layout, minTouchCount, onSwipe }: CameraGestureOptions,
  { baseline, hasPinched, lastMoveTime }: TouchState,
): PanGesture {
  return Gesture.Pan()
    .onTouchesDown(({ allTouches }) => {
      "worklet";
      cancelAnimation(live);
      isTouched.set(true);
      baseline.set({ camera: live.get(), touches: allTouches });
      hasPinched.set(allTouches.length > 1);
    })
    .onTouchesMove(({ allTouches }) => {
      "worklet";
      const start = baseline.get();
      if (start?.touches.length !== allTouches.length) {
        baseline.set({ camera: live.get(), touches: allTouches });
      } else if (allTouches.length >= minTouchCount) {
        live.set(followTouches(allTouches, { baseline: start, layout }));
        lastMoveTime.set(Date.now());
      }
    })
    .onFinalize((event, isCompleted) => {
      "worklet";
      isTouched.set(false);
      const camera = live.get();
      const isPan = isCompleted && minTouchCount === 1 && !hasPinched.get();
      const isMoving = Date.now() - lastMoveTime.get() < MAX_RELEASE_DELAY_MS;
      if (isPan && isMoving && isZoomedIn(camera, layout)) {
        const velocity = { x: event.velocityX, y: event.velocityY };
        const destination = projectMomentum(camera, { velocity, layout });
        live.set(animateCamera(destination, MOMENTUM_DURATION_MS));
        return;
      }
      live.set(animateCamera(constrainCamera(camera, layout)));
      const step = getSwipeStep({ x: event.translationX, y: event.translationY });
      if (onSwipe && isPan && step !== 0 && !isZoomedIn(camera, layout)) {
        scheduleOnRN(onSwipe, step);
      }
    });
}
