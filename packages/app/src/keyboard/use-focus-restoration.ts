import type { RefObject } from "react";
import type { View } from "react-native";

/** On iOS and Android, focus after a transition is left to the native stack. */
export function useFocusRestoration(_screenRef: RefObject<View | null>): void {}
