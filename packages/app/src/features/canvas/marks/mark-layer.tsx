import { containsPoint, expandBox } from "@cropmark/contract/geometry/boxes";
import type { Box } from "@cropmark/contract/geometry/schemas";
import { type ReactNode, useMemo } from "react";
import { View } from "react-native";
import Svg, { G, Path } from "react-native-svg";
import { toViewportBox } from "../camera/camera";
import { CameraLayer } from "../camera/camera-layer";
import type { CameraController } from "../camera/use-camera";
import { OVERSCAN, useRenderedCamera } from "../camera/use-rendered-camera";
import { type CanvasMark, isCrowded, STROKE_WIDTH } from "./canvas-mark";
import { clusterLabels } from "./label-clusters";
import { LabelLayer } from "./label-layer";
import { groupOutlines } from "./outline-groups";

const STROKES = {
  dimmed: { width: STROKE_WIDTH, opacity: 0.4 },
  normal: { width: STROKE_WIDTH, opacity: 1 },
  selected: { width: STROKE_WIDTH + 1.5, opacity: 1 },
};

/** A white edge on each side keeps a stroke visible on artwork of its own colour. */
const HALO_WIDTH = 1;
/** Keeps a stroke within a pixel of its width. */
const MAX_STROKE_SCALE_DRIFT = 1.25;

interface MarkLayerProps {
  camera: CameraController;
  /** The page's box in content units. */
  bounds: Box;
  marks: readonly CanvasMark[];
}

export function MarkLayer(props: MarkLayerProps): ReactNode {
  return props.marks.length > 0 && <SampledMarks {...props} />;
}

/** Samples the camera more often than the tiles do, so that strokes keep their width in a pinch. */
function SampledMarks({ camera, bounds, marks }: MarkLayerProps): ReactNode {
  const { live, isTouched, viewport } = camera;
  const isPageCrowded = isCrowded(marks);
  const maxScaleDrift = isPageCrowded ? undefined : MAX_STROKE_SCALE_DRIFT;
  const rendered = useRenderedCamera({ live, isTouched, maxScaleDrift }) ?? camera.rendered;
  const width = bounds.width * (rendered?.scale ?? 0);
  const height = bounds.height * (rendered?.scale ?? 0);
  const pageClusters = useMemo(
    () => clusterLabels(marks, { width, height }),
    [marks, width, height],
  );
  if (!rendered) return null;

  const frame = toViewportBox(rendered, bounds);
  const region = expandBox({ x: 0, y: 0, ...viewport }, OVERSCAN);
  const regionOnPage = { ...region, x: region.x - frame.x, y: region.y - frame.y };
  const clusters = pageClusters.filter(({ center }) => containsPoint(regionOnPage, center));
  const mergedMarks = new Set(clusters.flatMap((cluster) => cluster.mergedMarks));
  const outlinedMarks = marks.filter((mark) => mark.shape !== "pin" || mergedMarks.has(mark));
  return (
    <>
      <CameraLayer live={live} rendered={rendered}>
        <Outlines marks={outlinedMarks} frame={frame} region={region} />
      </CameraLayer>
      <LabelLayer
        live={live}
        fixedScale={isPageCrowded ? rendered.scale : null}
        bounds={bounds}
        clusters={clusters}
      />
    </>
  );
}

interface OutlinesProps {
  marks: readonly CanvasMark[];
  frame: Box;
  region: Box;
}

/** The SVG covers the viewport and not the page, because iOS and Android back it with a bitmap. */
function Outlines({ marks, frame, region }: OutlinesProps): ReactNode {
  const groups = groupOutlines(marks, { frame, region });
  if (groups.length === 0) return null;
  const { x, y, width, height } = region;
  return (
    <View aria-hidden testID="mark-outlines" style={{ position: "absolute", left: x, top: y }}>
      <Svg width={width} height={height} viewBox={`${x} ${y} ${width} ${height}`} fill="none">
        {groups.map(({ key, path, color, emphasis }) => (
          <G
            key={key}
            strokeOpacity={STROKES[emphasis].opacity}
            strokeLinecap="round"
            strokeLinejoin="round"
          >
            <Path
              d={path}
              stroke="#ffffff"
              strokeWidth={STROKES[emphasis].width + 2 * HALO_WIDTH}
            />
            <Path d={path} stroke={color} strokeWidth={STROKES[emphasis].width} />
          </G>
        ))}
      </Svg>
    </View>
  );
}
