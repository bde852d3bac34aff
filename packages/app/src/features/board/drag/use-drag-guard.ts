import type { RefObject } from "react";
import type { View } from "react-native";

/** On iOS and Android, an active gesture already cancels scrolling and presses. */
export function useDragGuard(_boardRef: RefObject<View | null>): void {}
