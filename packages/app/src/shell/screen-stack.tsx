import { Stack } from "expo-router";
import type { ReactNode } from "react";

interface ScreenStackProps {
  /** The names of routes that appear without a transition, as tabs do. */
  instantRoutes?: readonly string[];
}

/** The navigator of every layout. Screens draw their own Header. */
export function ScreenStack({ instantRoutes }: ScreenStackProps): ReactNode {
  return (
    <Stack
      screenOptions={({ route }) => ({
        headerShown: false,
        // From iOS 26 a swipe from anywhere would go back, and take pans, strokes and card drags.
        fullScreenGestureEnabled: false,
        animation: instantRoutes?.includes(route.name) ? "none" : "default",
      })}
    />
  );
}
