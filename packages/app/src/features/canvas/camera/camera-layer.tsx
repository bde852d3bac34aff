import type { ReactNode } from "react";
import type { ViewStyle } from "react-native";
import Animated, { type SharedValue, useAnimatedStyle } from "react-native-reanimated";
import { InlineView } from "@/styles/inline-view";
import type { Camera } from "./camera";

/** `willChange` lets a browser move the layer on the GPU without painting it again. */
export const transformedLayerStyle: ViewStyle = {
  position: "absolute",
  top: 0,
  left: 0,
  transformOrigin: "top left",
  willChange: "transform",
};

const fillStyle: ViewStyle = { width: "100%", height: "100%" };

interface CameraLayerProps {
  live: SharedValue<Camera>;
  rendered: Camera;
  /** Laid out in the viewport coordinates of `rendered`. */
  children: ReactNode;
}

/**
 * Moves its children with the live camera. The outer view applies `live` on the UI thread, and the
 * inner view undoes `rendered`. React commits the inner transform together with the children, so
 * the two threads need no synchronisation and a render never flickers.
 */
export function CameraLayer({ live, rendered, children }: CameraLayerProps): ReactNode {
  const liveStyle = useAnimatedStyle(() => {
    const { x, y, scale } = live.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });
  const inverseTransform = [
    { scale: 1 / rendered.scale },
    { translateX: -rendered.x },
    { translateY: -rendered.y },
  ];
  return (
    <Animated.View style={[transformedLayerStyle, fillStyle, liveStyle]}>
      <InlineView style={[transformedLayerStyle, fillStyle, { transform: inverseTransform }]}>
        {children}
      </InlineView>
    </Animated.View>
  );
}
