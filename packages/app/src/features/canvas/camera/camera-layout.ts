import { getBoxCenter } from "@cropmark/contract/geometry/boxes";
import type { Box, Point, Size } from "@cropmark/contract/geometry/schemas";
import {
  type Camera,
  type CameraLayout,
  clamp,
  constrainCamera,
  getFitCamera,
  isZoomedIn,
  panCamera,
  toViewportBox,
  zoomCamera,
} from "./camera";

/** Lets a reviewer count pixels in any image. */
const MIN_ZOOM_LIMIT = 4;
/** Keeps the area valid when a keyboard covers nearly the whole viewport. */
const MIN_AREA_SIDE = 48;
/** Leaves room for a mark's label around a revealed box. */
const REVEAL_MARGIN = 32;

export interface Insets {
  top: number;
  bottom: number;
  horizontal: number;
}

export interface CanvasContent extends Size {
  /** Image pixels per content unit at the sharpest tile level. */
  resolution: number;
}

interface LayoutInput {
  viewport: Size;
  insets: Insets;
  content: CanvasContent;
  pixelRatio: number;
}

export function getContainScale(size: Size, container: Size): number {
  return Math.min(container.width / size.width, container.height / size.height);
}

export function createCameraLayout(input: LayoutInput): CameraLayout {
  const { viewport, insets, content, pixelRatio } = input;
  const area = {
    x: insets.horizontal,
    y: insets.top,
    width: Math.max(viewport.width - 2 * insets.horizontal, MIN_AREA_SIDE),
    height: Math.max(viewport.height - insets.top - insets.bottom, MIN_AREA_SIDE),
  };
  // Fitting never enlarges an image beyond its own pixels, which would blur it.
  const fitScale = Math.min(getContainScale(content, area), content.resolution);
  return {
    content: { width: content.width, height: content.height },
    area,
    fitScale,
    minScale: Math.min(fitScale, 1),
    maxScale: Math.max(content.resolution / pixelRatio, 2 * fitScale, MIN_ZOOM_LIMIT),
  };
}

/** Zooms about `focalPoint`, by default the area's centre, within the layout's limits. */
export function zoomWithinLayout(
  camera: Camera,
  { layout, scale, focalPoint }: { layout: CameraLayout; scale: number; focalPoint?: Point },
): Camera {
  const zoomed = zoomCamera(camera, {
    scale: clamp(scale, [layout.minScale, layout.maxScale]),
    focalPoint: focalPoint ?? getBoxCenter(layout.area),
  });
  return constrainCamera(zoomed, layout);
}

interface LayoutChange {
  previous: CameraLayout;
  next: CameraLayout;
  /** Set while a sheet or the keyboard covers the canvas, which should not shrink the page. */
  isCovered: boolean;
}

/** Keeps a fitted page fitted, and otherwise keeps the same content at the area's centre. */
export function adaptCamera(camera: Camera, { previous, next, isCovered }: LayoutChange): Camera {
  const keepsPosition = isCovered && previous.area.width === next.area.width;
  if (keepsPosition) return constrainCamera(camera, next);
  if (!isZoomedIn(camera, previous)) return getFitCamera(next);
  const from = getBoxCenter(previous.area);
  const to = getBoxCenter(next.area);
  return constrainCamera(panCamera(camera, { x: to.x - from.x, y: to.y - from.y }), next);
}

export interface RevealTarget {
  /** In content units. */
  box: Box;
  /** Zooms in until the box's longer side is this long in the viewport. */
  minLength: number;
}

/** Returns 0 while the range is inside the area, and otherwise the offset that centres it. */
function getRevealOffset(range: [number, number], area: [number, number]): number {
  if (range[0] >= area[0] && range[1] <= area[1]) return 0;
  return (area[0] + area[1] - range[0] - range[1]) / 2;
}

/** Brings `target` into the layout's area. A target that is already visible moves nothing. */
export function revealTarget(
  camera: Camera,
  { layout, target }: { layout: CameraLayout; target: RevealTarget },
): Camera {
  const { x, y, width, height } = layout.area;
  const margin = Math.min(REVEAL_MARGIN, width / 4, height / 4);
  const innerSize = { width: width - 2 * margin, height: height - 2 * margin };
  const longerSide = Math.max(target.box.width, target.box.height);
  const scale = clamp(camera.scale, [
    longerSide > 0 ? target.minLength / longerSide : 0,
    clamp(getContainScale(target.box, innerSize), [layout.fitScale, layout.maxScale]),
  ]);
  const focalPoint = getBoxCenter(toViewportBox(camera, target.box));
  const zoomed = zoomCamera(camera, { scale, focalPoint });
  const box = toViewportBox(zoomed, target.box);
  const offset = {
    x: getRevealOffset([box.x, box.x + box.width], [x + margin, x + width - margin]),
    y: getRevealOffset([box.y, box.y + box.height], [y + margin, y + height - margin]),
  };
  return constrainCamera(panCamera(zoomed, offset), layout);
}
