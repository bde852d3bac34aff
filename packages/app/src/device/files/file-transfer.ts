// Dropping and pasting files are browser features. On iOS and Android, files come from a picker.
import type { RefObject } from "react";
import type { View } from "react-native";
import type { PickedFile } from "./file-picker";

/** Receives at least one file. Null accepts none. */
export type FilesListener = ((files: PickedFile[]) => void) | null;

/** Accepts files that are dropped on a view. Returns whether files are being dragged over it. */
export function useDroppedFiles(
  _viewRef: RefObject<View | null>,
  _onFiles: FilesListener,
): boolean {
  return false;
}

/** Accepts files that are pasted while the calling screen is focused. */
export function usePastedFiles(_onFiles: FilesListener): void {}
