import type { LabelPlacement } from "@cropmark/contract/geometry/labels";
import type { Box } from "@cropmark/contract/geometry/schemas";
import { isEqual } from "es-toolkit/predicate";
import { memo, type ReactNode } from "react";
import { StyleSheet, type ViewStyle } from "react-native";
import Animated, { type SharedValue, useAnimatedStyle } from "react-native-reanimated";
import { type Camera, toViewportBox } from "../camera/camera";
import { transformedLayerStyle } from "../camera/camera-layer";
import { type CanvasMark, LABEL_SIZE } from "./canvas-mark";
import type { LabelCluster } from "./label-clusters";
import { MarkBadge } from "./mark-badge";

const MAX_LABEL_WIDTH = 4 * LABEL_SIZE;

interface LabelLayerProps {
  live: SharedValue<Camera>;
  /** The camera scale for which to lay the labels out. Null lays them out on every frame. */
  fixedScale: number | null;
  bounds: Box;
  clusters: readonly LabelCluster[];
}

/**
 * Labels are positioned in percentages of one view that has the page's size, so a frame updates
 * one style however many there are. On a crowded page that view is resized only with the rendered
 * camera and is scaled in between, which keeps layout out of the per-frame cost too.
 */
export function LabelLayer({ live, fixedScale, bounds, clusters }: LabelLayerProps): ReactNode {
  const pageStyle = useAnimatedStyle(() => {
    const camera = live.get();
    const frame = toViewportBox(camera, bounds);
    const layoutScale = fixedScale ?? camera.scale;
    return {
      width: bounds.width * layoutScale,
      height: bounds.height * layoutScale,
      transform: [
        { translateX: frame.x },
        { translateY: frame.y },
        { scale: camera.scale / layoutScale },
      ],
    };
  });
  return (
    <Animated.View aria-hidden testID="mark-labels" style={[transformedLayerStyle, pageStyle]}>
      <Labels clusters={clusters} />
    </Animated.View>
  );
}

function Labels({ clusters }: Pick<LabelLayerProps, "clusters">): ReactNode {
  return clusters.map(({ mark, mergedMarks, anchor, direction }) => (
    <MemoizedLabel
      key={mark.id}
      anchor={anchor}
      direction={direction}
      color={mark.color}
      emphasis={mark.emphasis}
      label={mergedMarks.length > 0 ? `${mark.label} +${mergedMarks.length}` : `${mark.label}`}
    />
  ));
}

interface LabelProps extends LabelPlacement, Pick<CanvasMark, "color" | "emphasis"> {
  label: string;
}

function Label({ anchor, direction, color, emphasis, label }: LabelProps): ReactNode {
  // The negative margin lets a label at the page's edge overflow instead of wrapping.
  const horizontalStyle: ViewStyle =
    direction.x > 0
      ? { left: `${anchor.x * 100}%`, marginRight: -MAX_LABEL_WIDTH }
      : { right: `${100 - anchor.x * 100}%`, marginLeft: -MAX_LABEL_WIDTH };
  const verticalStyle: ViewStyle = {
    top: `${anchor.y * 100}%`,
    marginTop: direction.y > 0 ? 0 : -LABEL_SIZE,
  };
  return (
    <MarkBadge
      label={label}
      color={color}
      direction={direction}
      style={[styles.label, styles[emphasis], horizontalStyle, verticalStyle]}
    />
  );
}

// Each render of the camera computes equal placements anew.
const MemoizedLabel = memo(Label, isEqual);

const styles = StyleSheet.create({
  label: { position: "absolute" },
  dimmed: { opacity: 0.45 },
  normal: { zIndex: 1, boxShadow: "0px 1px 3px rgba(0, 0, 0, 0.45)" },
  selected: { zIndex: 2, boxShadow: "0px 0px 0px 2px #18181b, 0px 0px 0px 4px #ffffff" },
});
