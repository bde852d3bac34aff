import { flip, offset, type Placement, shift, useFloating } from "@floating-ui/react-native";
import { type ReactNode, type RefObject, useLayoutEffect, useRef, useState } from "react";
import { Dimensions, type LayoutRectangle, StyleSheet, View, type ViewProps } from "react-native";
import { InlineView } from "@/styles/inline-view";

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
  const originRef = useRef<View>(null);
  const [reference, setReference] = useState<{ getBoundingClientRect: () => LayoutRectangle }>();
  const {
    x,
    y,
    update,
    refs: { setFloating },
  } = useFloating({ placement, middleware, elements: { reference } });

  // Measuring relative to the overlay cancels any offset between the window and the app's root,
  // such as Android's status bar.
  useLayoutEffect(() => {
    function measureAnchor(): void {
      originRef.current?.measureInWindow((originX, originY) => {
        anchorRef.current?.measureInWindow((anchorX, anchorY, width, height) => {
          const rectangle = { x: anchorX - originX, y: anchorY - originY, width, height };
          setReference({ getBoundingClientRect: () => rectangle });
        });
      });
    }
    measureAnchor();
    const subscription = Dimensions.addEventListener("change", measureAnchor);
    return () => subscription.remove();
  }, [anchorRef]);

  // The coordinates are 0 until the first layout, and at least WINDOW_PADDING afterwards.
  const opacity = y > 0 ? 1 : 0;
  const minWidth = reference?.getBoundingClientRect().width;
  return (
    <View
      ref={originRef}
      collapsable={false}
      pointerEvents="box-none"
      style={StyleSheet.absoluteFill}
    >
      <InlineView
        pointerEvents="box-none"
        style={{ position: "absolute", left: x, top: y, minWidth, opacity }}
      >
        <View {...props} ref={setFloating} collapsable={false} onLayout={update} />
      </InlineView>
    </View>
  );
}
