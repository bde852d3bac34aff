import { isEqual } from "es-toolkit/predicate";
import { useEffect, useRef, useState } from "react";
import { type SharedValue, useAnimatedReaction } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import type { Camera } from "./camera";

/** How far beyond the viewport the layers are rendered, and so how far a pan can go unrendered. */
export const OVERSCAN = 192;
const DEFAULT_MAX_SCALE_DRIFT = 2;
const IDLE_TIMEOUT_MS = 100;
/** Longer under a finger, where one slow frame would otherwise cause a render and so another. */
const TOUCHED_IDLE_TIMEOUT_MS = 500;

interface SamplingOptions {
  live: SharedValue<Camera>;
  isTouched: SharedValue<boolean>;
  /** The factor by which a zoom may stretch the layers before they are rendered again. */
  maxScaleDrift?: number;
}

/**
 * Samples `live` into React state when it comes to rest or has drifted far from the last sample.
 * Between samples the layers are only transformed, so a gesture causes no render per frame.
 */
export function useRenderedCamera(options: SamplingOptions): Camera | null {
  const { live, isTouched, maxScaleDrift = DEFAULT_MAX_SCALE_DRIFT } = options;
  const [rendered, setRendered] = useState<Camera | null>(null);
  const lastSample = useRef<Camera>(null);
  const idleTimer = useRef<ReturnType<typeof setTimeout>>(undefined);

  function hasDrifted(camera: Camera, sample: Camera): boolean {
    const ratio = camera.scale / sample.scale;
    if (ratio !== 1) return Math.max(ratio, 1 / ratio) > maxScaleDrift;
    return Math.max(Math.abs(camera.x - sample.x), Math.abs(camera.y - sample.y)) > OVERSCAN;
  }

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
