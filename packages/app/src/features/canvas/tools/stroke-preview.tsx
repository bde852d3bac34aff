import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import Animated, { type SharedValue, useAnimatedProps } from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";
import { STROKE_WIDTH } from "../marks/canvas-mark";

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface StrokePreviewProps {
  path: SharedValue<string>;
  color: string;
}

/** The outline under the pointer while a mark is being drawn. */
export function StrokePreview({ path, color }: StrokePreviewProps): ReactNode {
  const animatedProps = useAnimatedProps(() => ({ d: path.get() }));
  return (
    <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <AnimatedPath
        animatedProps={animatedProps}
        fill="none"
        stroke={color}
        strokeWidth={STROKE_WIDTH}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
