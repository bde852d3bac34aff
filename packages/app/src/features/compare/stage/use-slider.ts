import { useEffect, useEffectEvent, useState } from "react";
import {
  type SharedValue,
  useSharedValue,
  withDelay,
  withSequence,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { clamp, toViewportBox } from "@/features/canvas/camera/camera";
import { type RevealTarget, revealTarget } from "@/features/canvas/camera/camera-layout";
import type { CameraController } from "@/features/canvas/camera/use-camera";

const INITIAL_POSITION = 0.5;
/** Keeps the handle off the selection, and on the screen. */
const CLEARANCE = 30;
const OLDER_VERSION_DURATION_MS = 600;

export interface Slider {
  /** The divider's position, from 0 to 1 across the viewport. */
  position: SharedValue<number>;
  /** Where `position` last came to rest, for the keyboard and screen readers. */
  restingPosition: number;
  setRestingPosition: (position: number) => void;
}

/** Sweeps the divider across each new `target`, which shows its older and then its newer version. */
export function useSlider(camera: CameraController, target: RevealTarget | null): Slider {
  const { live, layout, viewport } = camera;
  const position = useSharedValue(INITIAL_POSITION);
  const [restingPosition, setRestingPosition] = useState(INITIAL_POSITION);

  function toPosition(x: number): number {
    return clamp(x, [CLEARANCE, viewport.width - CLEARANCE]) / viewport.width;
  }

  const sweepTarget = useEffectEvent(() => {
    if (!target) return;
    const box = toViewportBox(revealTarget(live.get(), { layout, target }), target.box);
    const end = toPosition(box.x - CLEARANCE);
    const showOlder = withTiming(toPosition(box.x + box.width + CLEARANCE));
    const showNewer = withTiming(end, undefined, (isFinished) => {
      "worklet";
      if (isFinished) scheduleOnRN(setRestingPosition, end);
    });
    position.set(withSequence(showOlder, withDelay(OLDER_VERSION_DURATION_MS, showNewer)));
  });

  // Compared by value, so that a refetch does not move a divider that the user has positioned.
  const targetKey = target && JSON.stringify(target.box);
  useEffect(() => {
    if (targetKey) sweepTarget();
  }, [targetKey]);

  return { position, restingPosition, setRestingPosition };
}
