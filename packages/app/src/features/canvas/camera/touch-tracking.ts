import type { Point } from "@cropmark/contract/geometry/schemas";
import {
  type Camera,
  type CameraLayout,
  clamp,
  constrainCamera,
  panCamera,
  zoomCamera,
} from "./camera";

export const MOMENTUM_DURATION_MS = 750;
/** How far a pinch may undershoot the minimum scale before it is released. */
const MIN_SCALE_UNDERSHOOT = 0.7;
const MIN_SWIPE_DISTANCE = 72;

/** The camera and the touches at the last moment that a finger was added or lifted. */
export interface TouchBaseline {
  camera: Camera;
  touches: Point[];
}

function getCentroid(touches: Point[]): Point {
  "worklet";
  return {
    x: touches.reduce((sum, touch) => sum + touch.x, 0) / touches.length,
    y: touches.reduce((sum, touch) => sum + touch.y, 0) / touches.length,
  };
}

function getSpread(touches: Point[]): number {
  "worklet";
  const { x, y } = getCentroid(touches);
  return touches.reduce((sum, touch) => sum + Math.hypot(touch.x - x, touch.y - y), 0);
}

/** Returns the camera that keeps the baseline's content under the moved `touches`. */
export function followTouches(
  touches: Point[],
  { baseline, layout }: { baseline: TouchBaseline; layout: CameraLayout },
): Camera {
  "worklet";
  const from = getCentroid(baseline.touches);
  const to = getCentroid(touches);
  const initialSpread = getSpread(baseline.touches);
  const ratio = initialSpread > 0 ? getSpread(touches) / initialSpread : 1;
  const scale = clamp(baseline.camera.scale * ratio, [
    layout.minScale * MIN_SCALE_UNDERSHOOT,
    layout.maxScale,
  ]);
  const zoomed = zoomCamera(baseline.camera, { scale, focalPoint: from });
  return panCamera(zoomed, { x: to.x - from.x, y: to.y - from.y });
}

/** Returns where a pan released at `velocity`, in pixels per second, comes to rest. */
export function projectMomentum(
  camera: Camera,
  { velocity, layout }: { velocity: Point; layout: CameraLayout },
): Camera {
  "worklet";
  // A cubic ease-out starts at three times its mean speed, which must equal `velocity`.
  const seconds = MOMENTUM_DURATION_MS / 1000 / 3;
  const offset = { x: velocity.x * seconds, y: velocity.y * seconds };
  return constrainCamera(panCamera(camera, offset), layout);
}

/** Returns 1 for a swipe to the next page, -1 for one to the previous page, and otherwise 0. */
export function getSwipeStep(translation: Point): number {
  "worklet";
  const distance = Math.abs(translation.x);
  const isSwipe = distance >= MIN_SWIPE_DISTANCE && distance > 2 * Math.abs(translation.y);
  return isSwipe ? -Math.sign(translation.x) : 0;
}
