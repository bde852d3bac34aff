import { useIsFocused } from "expo-router";
import { t } from "i18next";
import { type RefObject, useEffect, useEffectEvent, useState } from "react";
import type { View } from "react-native";
import { showToast } from "@/components/ui/overlays/toast";
import { toPickedFiles } from "./file-picker.web";
import type { FilesListener } from "./file-transfer";

/** A browser lists a dropped directory as a file, and fails only when it is read. */
function containsDirectory({ items }: DataTransfer): boolean {
  return Array.from(items).some((item) => item.webkitGetAsEntry()?.isDirectory);
}

export function useDroppedFiles(viewRef: RefObject<View | null>, onFiles: FilesListener): boolean {
  const [isDragOver, setIsDragOver] = useState(false);

  const handleDragEvent = useEffectEvent((event: DragEvent) => {
    const { type, dataTransfer } = event;
    if (!onFiles || !dataTransfer?.types.includes("Files")) return;
    event.preventDefault();
    // Where drop zones are nested, the innermost takes the files.
    event.stopPropagation();
    setIsDragOver(type === "dragover");
    if (type !== "drop") return;
    if (containsDirectory(dataTransfer)) showToast(t("files.dropDirectory"), { tone: "danger" });
    else onFiles(toPickedFiles(dataTransfer.files));
  });

  useEffect(() => {
    const element = viewRef.current;
    if (!(element instanceof HTMLElement)) return undefined;
    const controller = new AbortController();
    for (const type of ["dragover", "dragleave", "drop"] as const) {
      element.addEventListener(type, (event) => handleDragEvent(event), controller);
    }
    return () => controller.abort();
  }, [viewRef]);

  return isDragOver;
}

export function usePastedFiles(onFiles: FilesListener): void {
  const isFocused = useIsFocused();

  const handlePaste = useEffectEvent((event: ClipboardEvent) => {
    const { clipboardData, target } = event;
    if (!onFiles || !isFocused || !clipboardData?.files.length || !(target instanceof Element))
      return;
    // Office programs copy a picture of the selection along with its text.
    const isTextPaste =
      target.matches("input, textarea") && clipboardData.types.includes("text/plain");
    if (isTextPaste || target.closest('[role="dialog"]')) return;
    event.preventDefault();
    onFiles(toPickedFiles(clipboardData.files));
  });

  useEffect(() => {
    const controller = new AbortController();
    document.addEventListener("paste", (event) => handlePaste(event), controller);
    return () => controller.abort();
  }, []);
}
