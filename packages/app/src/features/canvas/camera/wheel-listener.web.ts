import type { SharedValue } from "react-native-reanimated";
import { type Camera, type CameraLayout, clamp, constrainCamera, panCamera } from "./camera";
import { zoomWithinLayout } from "./camera-layout";

/** Events that follow each other within this interval come from the same device. */
const BURST_INTERVAL_MS = 200;
const MIN_NOTCH_DELTA = 50;
const PIXELS_PER_LINE = 16;
/** Limits one notch of a wheel to a zoom of about 1.3 times. */
const MAX_ZOOM_DELTA = 25;
const ZOOM_PER_PIXEL = 0.01;

/** A wheel starts with a whole notch, whereas a trackpad starts with a few pixels. */
function isWheelNotch({ deltaMode, deltaX, deltaY }: WheelEvent): boolean {
  if (deltaMode !== WheelEvent.DOM_DELTA_PIXEL) return true;
  return deltaX === 0 && Math.abs(deltaY) >= MIN_NOTCH_DELTA;
}

function getZoomFactor({ deltaMode, deltaY }: WheelEvent): number {
  const delta = deltaMode === WheelEvent.DOM_DELTA_PIXEL ? deltaY : deltaY * PIXELS_PER_LINE;
  return Math.exp(-clamp(delta, [-MAX_ZOOM_DELTA, MAX_ZOOM_DELTA]) * ZOOM_PER_PIXEL);
}

/** A mouse wheel zooms. A trackpad pans with two fingers and zooms with a pinch. */
export function createWheelListener(
  live: SharedValue<Camera>,
  layout: CameraLayout,
): (event: WheelEvent) => void {
  let lastEventTime = -Infinity;
  let isMouseWheel = false;

  return function handleWheel(event: WheelEvent): void {
    event.preventDefault();
    if (event.timeStamp - lastEventTime > BURST_INTERVAL_MS) isMouseWheel = isWheelNotch(event);
    lastEventTime = event.timeStamp;

    const current = live.get();
    // Browsers report a trackpad pinch as a wheel event with `ctrlKey` set.
    if (isMouseWheel || event.ctrlKey || event.metaKey) {
      const scale = current.scale * getZoomFactor(event);
      const focalPoint = { x: event.offsetX, y: event.offsetY };
      live.set(zoomWithinLayout(current, { layout, scale, focalPoint }));
    } else {
      const offset = { x: -event.deltaX, y: -event.deltaY };
      live.set(constrainCamera(panCamera(current, offset), layout));
    }
  };
}
