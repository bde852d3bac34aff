import type { Point, Size } from "@cropmark/contract/geometry/schemas";
import { isEqual } from "es-toolkit/predicate";
import { useLayoutEffect, useRef } from "react";
import { useWindowDimensions } from "react-native";
import { type SharedValue, useSharedValue } from "react-native-reanimated";
import { animateCamera } from "./animate-camera";
import { type Camera, type CameraLayout, constrainCamera, getFitCamera, panCamera } from "./camera";
import {
  adaptCamera,
  type CanvasContent,
  createCameraLayout,
  type Insets,
  type RevealTarget,
  revealTarget,
  zoomWithinLayout,
} from "./camera-layout";
import { useRenderedCamera } from "./use-rendered-camera";

interface CameraOptions {
  viewport: Size;
  insets: Insets;
  content: CanvasContent;
  /** A new key fits the content again. */
  contentKey: string;
  /** Stays in view when it, the viewport or the insets change. */
  target: RevealTarget | null;
  /** Whether a sheet or the keyboard has taken part of the canvas. */
  isCovered: boolean;
}

export interface CameraController {
  /** Changes on every frame of a gesture. Its scale is 0 until the first layout. */
  live: SharedValue<Camera>;
  isTouched: SharedValue<boolean>;
  /** The sample of `live` for which React renders tiles and outlines. */
  rendered: Camera | null;
  viewport: Size;
  layout: CameraLayout;
  zoomTo: (scale: number, focalPoint?: Point) => void;
  zoomBy: (factor: number) => void;
  panBy: (offset: Point) => void;
}

type AppliedOptions = Pick<CameraOptions, "contentKey" | "target"> & {
  layout: CameraLayout;
};

/** Owns one camera. Canvases that share the controller pan and zoom together. */
export function useCamera(options: CameraOptions): CameraController {
  const { viewport, insets, content, contentKey, target, isCovered } = options;
  const pixelRatio = useWindowDimensions().scale;
  const layout = createCameraLayout({ viewport, insets, content, pixelRatio });
  const live = useSharedValue<Camera>({ x: 0, y: 0, scale: 0 });
  const isTouched = useSharedValue(false);
  const rendered = useRenderedCamera({ live, isTouched });
  const applied = useRef<AppliedOptions>(null);

  useLayoutEffect(() => {
    const previous = applied.current;
    applied.current = { layout, contentKey, target };
    // Compared by value, so that a refetch does not move a camera that the user has positioned.
    if (isEqual(previous, applied.current)) return;

    const isSameContent = previous?.contentKey === contentKey;
    const adapted = isSameContent
      ? adaptCamera(live.get(), { previous: previous.layout, next: layout, isCovered })
      : getFitCamera(layout);
    const next = target ? revealTarget(adapted, { layout, target }) : adapted;
    const isResized = previous?.layout.area.width !== layout.area.width;
    live.set(isSameContent && !isResized ? animateCamera(next) : next);
  }, [live, layout, contentKey, target, isCovered]);

  function zoomTo(scale: number, focalPoint?: Point): void {
    live.set(animateCamera(zoomWithinLayout(live.get(), { layout, scale, focalPoint })));
  }

  function zoomBy(factor: number): void {
    zoomTo(live.get().scale * factor);
  }

  function panBy(offset: Point): void {
    live.set(animateCamera(constrainCamera(panCamera(live.get(), offset), layout)));
  }

  return { live, isTouched, rendered, viewport, layout, zoomTo, zoomBy, panBy };
}
