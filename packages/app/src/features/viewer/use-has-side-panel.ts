import { useWindowDimensions } from "react-native";
import { breakpoints } from "@/styles/tokens";

/**
 * Whether the list sits beside the canvas rather than below it. A phone on its side has no height
 * for a sheet, so this starts below the tablet breakpoint. It depends on the width alone, because
 * an on-screen keyboard changes the height.
 */
export function useHasSidePanel(): boolean {
  return useWindowDimensions().width >= breakpoints.sm;
}
