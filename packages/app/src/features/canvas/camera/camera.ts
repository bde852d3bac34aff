// Gestures call these functions on the UI thread. A worklet captures the functions that it calls
// when it is defined, so each one is declared before its callers.
import type { Box, Point, Size } from "@cropmark/contract/geometry/schemas";

/** Maps content units to the viewport: `viewportX = x + contentX * scale`. Scale 1 is 100%. */
export interface Camera {
  x: number;
  y: number;
  scale: number;
}

export interface CameraLayout {
  content: Size;
  /** The part of the viewport that no toolbar or sheet covers. */
  area: Box;
  fitScale: number;
  minScale: number;
  maxScale: number;
}

export function clamp(value: number, [min, max]: [number, number]): number {
  "worklet";
  return Math.min(Math.max(value, min), max);
}

export function toViewportBox(camera: Camera, contentBox: Box): Box {
  "worklet";
  return {
    x: camera.x + contentBox.x * camera.scale,
    y: camera.y + contentBox.y * camera.scale,
    width: contentBox.width * camera.scale,
    height: contentBox.height * camera.scale,
  };
}

export function panCamera(camera: Camera, offset: Point): Camera {
  "worklet";
  return { x: camera.x + offset.x, y: camera.y + offset.y, scale: camera.scale };
}

/** Sets the scale, keeping the content under the viewport point `focalPoint` in place. */
export function zoomCamera(camera: Camera, zoom: { scale: number; focalPoint: Point }): Camera {
  "worklet";
  const ratio = zoom.scale / camera.scale;
  return {
    x: zoom.focalPoint.x - (zoom.focalPoint.x - camera.x) * ratio,
    y: zoom.focalPoint.y - (zoom.focalPoint.y - camera.y) * ratio,
    scale: zoom.scale,
  };
}

/** `overflow` is by how much the content is longer than the area on this axis. */
function constrainOffset(offset: number, axis: { start: number; overflow: number }): number {
  "worklet";
  if (axis.overflow <= 0) return axis.start - axis.overflow / 2;
  return clamp(offset, [axis.start - axis.overflow, axis.start]);
}

/** Returns the nearest resting camera: on each axis the content is centred or covers the area. */
export function constrainCamera(camera: Camera, layout: CameraLayout): Camera {
  "worklet";
  const { area, content } = layout;
  const { x, y, scale } = zoomCamera(camera, {
    scale: clamp(camera.scale, [layout.minScale, layout.maxScale]),
    focalPoint: { x: area.x + area.width / 2, y: area.y + area.height / 2 },
  });
  return {
    x: constrainOffset(x, { start: area.x, overflow: content.width * scale - area.width }),
    y: constrainOffset(y, { start: area.y, overflow: content.height * scale - area.height }),
    scale,
  };
}

export function getFitCamera(layout: CameraLayout): Camera {
  "worklet";
  return constrainCamera({ x: 0, y: 0, scale: layout.fitScale }, layout);
}

export function isZoomedIn(camera: Camera, layout: CameraLayout): boolean {
  "worklet";
  return camera.scale > layout.fitScale * 1.01;
}
