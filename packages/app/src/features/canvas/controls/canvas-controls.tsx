import type { Size } from "@cropmark/contract/geometry/schemas";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { Insets } from "../camera/camera-layout";

/** A floating bar with the space above and below it. */
const TOOLBAR_CLEARANCE = 68;

function getMargin(viewportSide: number): number {
  return viewportSide < 500 ? 12 : 24;
}

interface InsetOptions {
  viewport: Size;
  bottomOffset: number;
  hasToolbar: boolean;
}

/** Returns the margins that keep a fitted page clear of the canvas's edges and bottom controls. */
export function getCanvasInsets({ viewport, bottomOffset, hasToolbar }: InsetOptions): Insets {
  const top = getMargin(viewport.height);
  const bottom = bottomOffset + (hasToolbar ? TOOLBAR_CLEARANCE : top);
  return { top, bottom, horizontal: getMargin(viewport.width) };
}

interface CanvasControlsProps {
  top?: ReactNode;
  bottom?: ReactNode;
  /** The height of whatever covers the canvas's bottom edge. */
  bottomOffset: number;
}

/** Floats rows of controls over a canvas, and lets touches between them through. */
export function CanvasControls({ top, bottom, bottomOffset }: CanvasControlsProps): ReactNode {
  return (
    <View pointerEvents="box-none" style={[styles.overlay, { bottom: bottomOffset }]}>
      <View pointerEvents="box-none" style={[styles.row, styles.top]}>
        {top}
      </View>
      <View pointerEvents="box-none" style={[styles.row, styles.bottom]}>
        {bottom}
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  overlay: {
    position: "absolute",
    top: 0,
    left: 0,
    right: 0,
    justifyContent: "space-between",
    padding: { xs: theme.spacing[2], lg: theme.spacing[3] },
  },
  row: { flexDirection: "row", alignItems: "center", gap: theme.spacing[2] },
  top: { justifyContent: "flex-end" },
  bottom: { flexWrap: "wrap", justifyContent: "center" },
}));
