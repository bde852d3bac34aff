import { Stack } from "expo-router";
import type { ReactNode } from "react";

/** The navigator of every layout. Screens draw their own Header. */
export function ThemedStack(): ReactNode {
  return <Stack screenOptions={{ headerShown: false }} />;
}
