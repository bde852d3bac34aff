import type { Page } from "@cropmark/contract/files/schemas";
import type { Box } from "@cropmark/contract/geometry/schemas";
import { Image } from "expo-image";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { toViewportBox } from "../camera/camera";
import { CameraLayer } from "../camera/camera-layer";
import type { CameraController } from "../camera/use-camera";
import { type Backdrop, BACKDROP_COLORS } from "./backdrops";
import { TileGrid } from "./tile-grid";
import type { PreviewLoad } from "./use-preview-load";

interface PageLayerProps {
  camera: CameraController;
  page: Page;
  /** The page's box in content units. */
  bounds: Box;
  versionNumber: number;
  /** Overrides the backdrop that the server chose for transparent artwork. */
  backdrop: Backdrop | null;
  previewLoad: PreviewLoad;
}

/** A page's preview, under the tiles that sharpen its visible part. */
export function PageLayer(props: PageLayerProps): ReactNode {
  const { camera, page, bounds, versionNumber, backdrop, previewLoad } = props;
  const { t } = useTranslation();
  if (!camera.rendered) return null;
  const frame = toViewportBox(camera.rendered, bounds);
  // Under an opaque page, a backdrop would show as a hairline along the anti-aliased edge.
  const backdropColor = page.backdrop ? BACKDROP_COLORS[backdrop ?? page.backdrop] : "transparent";
  const { width, height } = page.previewSize;
  return (
    <CameraLayer key={page.previewUrl} live={camera.live} rendered={camera.rendered}>
      <Image
        key={previewLoad.attempt}
        source={page.previewUrl}
        accessible
        accessibilityLabel={t("canvas.pageLabel", { page: page.number, version: versionNumber })}
        contentFit="fill"
        priority="high"
        loading="eager"
        allowDownscaling={false}
        draggable={false}
        onLoad={previewLoad.handleLoad}
        onError={previewLoad.handleError}
        // The view keeps the preview's size and is scaled, so deep zoom allocates nothing.
        style={{
          position: "absolute",
          width,
          height,
          backgroundColor: previewLoad.status === "loaded" ? backdropColor : "transparent",
          transformOrigin: "top left",
          transform: [
            { translateX: frame.x },
            { translateY: frame.y },
            { scaleX: frame.width / width },
            { scaleY: frame.height / height },
          ],
        }}
      />
      <TileGrid
        page={page}
        frame={frame}
        viewport={camera.viewport}
        backdropColor={backdropColor}
      />
    </CameraLayer>
  );
}
