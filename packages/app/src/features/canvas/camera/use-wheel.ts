import type { RefObject } from "react";
import type { View } from "react-native";
import type { CameraController } from "./use-camera";

/** Zooms and pans with a mouse wheel or a trackpad. iOS and Android have no wheel events. */
export function useWheel(_surfaceRef: RefObject<View | null>, _camera: CameraController): void {}
