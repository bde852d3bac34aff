import type { Page } from "@cropmark/contract/files/schemas";
import { getTileBox, getTileUrl, type Tile } from "@cropmark/contract/files/tiles";
import { toFrameBox } from "@cropmark/contract/geometry/frames";
import type { Box, Size } from "@cropmark/contract/geometry/schemas";
import { Image, type ImageStyle } from "expo-image";
import { type ReactNode, useEffect, useEffectEvent, useState } from "react";
import { PixelRatio, useWindowDimensions } from "react-native";
import { getTileKey, selectTiles } from "./tile-selection";

const RETRY_DELAY_MS = 3000;

interface TileGridProps {
  page: Page;
  frame: Box;
  viewport: Size;
  backdropColor: string;
}

export function TileGrid({ page, frame, viewport, backdropColor }: TileGridProps): ReactNode {
  const pixelRatio = useWindowDimensions().scale;
  const [loadedTiles, setLoadedTiles] = useState<Tile[]>([]);

  function registerLoadedTile(tile: Tile): () => void {
    setLoadedTiles((tiles) => [...tiles, tile]);
    return () => setLoadedTiles((tiles) => tiles.filter((other) => other !== tile));
  }

  return selectTiles(page, { frame, viewport, pixelRatio, loadedTiles }).map((tile) => (
    <TileImage
      key={getTileKey(tile)}
      url={getTileUrl(page, tile)}
      {...toFrameBox(getTileBox(page, tile), frame)}
      backdropColor={backdropColor}
      registerLoaded={() => registerLoadedTile(tile)}
    />
  ));
}

/** Rounds the edges rather than the size, so that adjacent tiles share an edge and leave no seam. */
function getTileStyle({ x, y, width, height }: Box): ImageStyle {
  const left = PixelRatio.roundToNearestPixel(x);
  const top = PixelRatio.roundToNearestPixel(y);
  return {
    position: "absolute",
    left,
    top,
    width: PixelRatio.roundToNearestPixel(x + width) - left,
    height: PixelRatio.roundToNearestPixel(y + height) - top,
  };
}

interface TileImageProps extends Box {
  url: string;
  backdropColor: string;
  /** Called once the image has loaded. The returned function is called when it unmounts. */
  registerLoaded: () => () => void;
}

function TileImage({ url, backdropColor, registerLoaded, ...box }: TileImageProps): ReactNode {
  const [status, setStatus] = useState<"loading" | "loaded" | "failed">("loading");
  const register = useEffectEvent(registerLoaded);

  useEffect(() => {
    if (status === "loading") return undefined;
    if (status === "loaded") return register();
    const retryTimer = setTimeout(() => setStatus("loading"), RETRY_DELAY_MS);
    return () => clearTimeout(retryTimer);
  }, [status]);

  if (status === "failed") return null;
  // An opaque background keeps the blurred preview from showing through transparent artwork.
  const backgroundColor = status === "loaded" ? backdropColor : "transparent";
  return (
    <Image
      source={url}
      accessibilityLabel=""
      contentFit="fill"
      loading="eager"
      allowDownscaling={false}
      draggable={false}
      onLoad={() => setStatus("loaded")}
      onError={() => setStatus("failed")}
      style={{ ...getTileStyle(box), backgroundColor }}
    />
  );
}
