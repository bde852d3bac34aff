import { flip, offset, type Placement, shift, useFloating } from "@floating-ui/react-native";
import { type ReactNode, type RefObject, useLayoutEffect, useState } from "react";
import { Dimensions, type LayoutRectangle, View, type ViewProps } from "react-native";
import { StyleSheet } from "react-native-unistyles";

const WINDOW_PADDING = 8;
const middleware = [
  offset(4),
  flip({ padding: WINDOW_PADDING }),
  shift({ padding: WINDOW_PADDING, crossAxis: true }),
];

export interface AnchorProps {
  anchorRef: RefObject<View | null>;
  placement?: Placement;
}

/** Positions its children beside `anchorRef` and inside the window. Render it in an Overlay. */
export function FloatingView({
  anchorRef,
  placement,
  ...props
}: AnchorProps & Omit<ViewProps, "style">): ReactNode {
  const [reference, setReference] = useState<{ getBoundingClientRect: () => LayoutRectangle }>();
  const {
    x,
    y,
    update,
    refs: { setFloating },
  } = useFloating({ placement, middleware, elements: { reference } });

  // Floating UI's own measurement adds Android's status bar, which an edge-to-edge window includes.
  useLayoutEffect(() => {
    function measureAnchor(): void {
      anchorRef.current?.measure((_x, _y, width, height, pageX, pageY) => {
        setReference({ getBoundingClientRect: () => ({ x: pageX, y: pageY, width, height }) });
      });
    }
    measureAnchor();
    const subscription = Dimensions.addEventListener("change", measureAnchor);
    return () => subscription.remove();
  }, [anchorRef]);

  // The coordinates are 0 until the first layout, and at least WINDOW_PADDING afterwards.
  const isPositioned = y > 0;
  const anchorWidth = reference?.getBoundingClientRect().width ?? 0;
  return (
    <View
      {...props}
      ref={setFloating}
      collapsable={false}
      onLayout={update}
      style={[
        styles.floating(Math.round(x), Math.round(y)),
        styles.minWidth(anchorWidth),
        !isPositioned && styles.hidden,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  floating: (left: number, top: number) => ({ position: "absolute", left, top }),
  minWidth: (minWidth: number) => ({ minWidth }),
  hidden: { opacity: 0 },
});
