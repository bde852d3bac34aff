import { isEqual } from "es-toolkit/predicate";
import { useEffect, useRef, useState } from "react";
import { type SharedValue, useAnimatedReaction } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import type { Camera } from "./camera";

/** How far beyond the viewport the layers are rendered, and so how far a pan can go unrendered. */
export const OVERSCAN = 192;
const MAX_SCALE_DRIFT = 2;
const IDLE_TIMEOUT_MS = 100;
/** Longer under a finger, where one slow frame would otherwise cause a render and so another. */
const TOUCHED_IDLE_TIMEOUT_MS = 500;

function hasDrifted(live: Camera, rendered: Camera): boolean {
  const ratio = live.scale / rendered.scale;
  if (ratio !== 1) return ratio > MAX_SCALE_DRIFT || ratio < 1 / MAX_SCALE_DRIFT;
  return Math.max(Math.abs(live.x - rendered.x), Math.abs(live.y - rendered.y)) > OVERSCAN;
}

/**
 * Samples `live` into React state when it comes to rest or has drifted far from the last sample.
 * Between samples the layers are only transformed, so a gesture causes no render per frame.
 */
export function useRenderedCamera(
  live: SharedValue<Camera>,
  isTouched: SharedValue<boolean>,
): Camera | null {
  const [rendered, setRendered] = useState<Camera | null>(null);
  const lastSample = useRef<Camera>(null);
  const idleTimer = useRef<ReturnType<typeof setTimeout>>(undefined);

  function sampleCamera(camera: Camera): void {
    if (isEqual(camera, lastSample.current)) return;
    lastSample.current = camera;
    setRendered(camera);
  }

  function handleChange(camera: Camera, idleTimeoutMs: number): void {
    clearTimeout(idleTimer.current);
    if (!lastSample.current || hasDrifted(camera, lastSample.current)) sampleCamera(camera);
    else idleTimer.current = setTimeout(sampleCamera, idleTimeoutMs, camera);
  }

  useAnimatedReaction(
    () => ({
      camera: live.get(),
      idleTimeoutMs: isTouched.get() ? TOUCHED_IDLE_TIMEOUT_MS : IDLE_TIMEOUT_MS,
    }),
    ({ camera, idleTimeoutMs }) => {
      if (camera.scale > 0) scheduleOnRN(handleChange, camera, idleTimeoutMs);
    },
  );
  useEffect(() => () => clearTimeout(idleTimer.current), []);
  return rendered;
}
