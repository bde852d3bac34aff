import { getLabelAnchor, getLabelOffset } from "@cropmark/contract/geometry/marks";
import type { Box } from "@cropmark/contract/geometry/schemas";
import { memo, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import Animated, { type SharedValue, useAnimatedStyle } from "react-native-reanimated";
import { type Camera, toViewportBox } from "../camera/camera";
import { transformedLayerStyle } from "../camera/camera-layer";
import { type CanvasMark, LABEL_SIZE } from "./canvas-mark";
import { MarkBadge } from "./mark-badge";

/** Up to this many labels are laid out on every frame of a zoom. */
const MAX_LIVE_LABEL_COUNT = 40;

interface LabelLayerProps {
  live: SharedValue<Camera>;
  renderedScale: number;
  bounds: Box;
  marks: readonly CanvasMark[];
}

/**
 * Labels are positioned in percentages of one view that has the page's size, so a frame updates
 * one style however many there are. On a crowded page that view is resized only with the rendered
 * camera and is scaled in between, which keeps layout out of the per-frame cost too.
 */
export function LabelLayer({ live, renderedScale, bounds, marks }: LabelLayerProps): ReactNode {
  const fixedScale = marks.length > MAX_LIVE_LABEL_COUNT ? renderedScale : null;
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
      <Labels marks={marks} />
    </Animated.View>
  );
}

function Labels({ marks }: Pick<LabelLayerProps, "marks">): ReactNode {
  return marks.map(
    (mark) =>
      mark.label !== null && (
        <Label
          key={mark.id}
          {...getLabelAnchor(mark)}
          shape={mark.shape}
          color={mark.color}
          emphasis={mark.emphasis}
          label={mark.label}
        />
      ),
  );
}

interface LabelProps extends Pick<CanvasMark, "shape" | "color" | "emphasis"> {
  x: number;
  y: number;
  label: string;
}

const Label = memo(function Label({ x, y, shape, color, emphasis, label }: LabelProps): ReactNode {
  const offset = getLabelOffset(shape, LABEL_SIZE);
  return (
    <MarkBadge
      label={label}
      color={color}
      isPin={shape === "pin"}
      style={[
        styles[emphasis],
        {
          position: "absolute",
          left: `${x * 100}%`,
          top: `${y * 100}%`,
          marginLeft: offset.x - LABEL_SIZE / 2,
          marginTop: offset.y - LABEL_SIZE / 2,
          // Lets a label at the page's right edge overflow instead of wrapping.
          marginRight: -2 * LABEL_SIZE,
        },
      ]}
    />
  );
});

const styles = StyleSheet.create({
  dimmed: { opacity: 0.45 },
  normal: { boxShadow: "0px 1px 3px rgba(0, 0, 0, 0.45)" },
  selected: { zIndex: 1, boxShadow: "0px 0px 0px 2px #18181b, 0px 0px 0px 4px #ffffff" },
});
