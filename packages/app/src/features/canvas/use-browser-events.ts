import type { RefObject } from "react";
import type { View } from "react-native";
import type { CameraController } from "./camera/use-camera";

/** Handles the DOM events that Gesture Handler does not. iOS and Android have none. */
export function useBrowserEvents(
  _surface: RefObject<View | null>,
  _camera: CameraController,
): void {}
