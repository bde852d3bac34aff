import { type ReactNode, useEffect } from "react";
import { findShortcut } from "./shortcut";
import { ShortcutHelp } from "./shortcut-help";
import { getActiveShortcutGroups } from "./use-shortcuts";
import { handleWidgetKey } from "./widget-keys.web";

/** Whether the focused control handles `key` itself, as a button does Enter. */
function isControlKey(key: string, target: HTMLElement): boolean {
  if (key.startsWith("Arrow")) return target.role === "slider";
  return (
    (key === "Enter" || key === " ") &&
    target.matches('a, button, [role="link"], [role="tab"], [role="menuitem"], [aria-checked]')
  );
}

function handleKeyDown(event: KeyboardEvent): void {
  const { key, altKey, ctrlKey, metaKey, shiftKey, target } = event;
  // Autofill dispatches keydown events without a key.
  if (!key || event.isComposing || !(target instanceof HTMLElement)) return;

  if (!(altKey || ctrlKey || metaKey || shiftKey)) {
    if (handleWidgetKey(key, target)) return event.preventDefault();
    if (isControlKey(key, target)) return;
  }

  const shortcuts = getActiveShortcutGroups().flatMap((group) => group.shortcuts);
  const shortcut = findShortcut(shortcuts, {
    key,
    altKey,
    ctrlKey,
    metaKey,
    shiftKey,
    isTyping: target.matches("input, textarea"),
    isModalOpen: document.querySelector('[aria-modal="true"]') !== null,
  });
  if (!shortcut) return;
  event.preventDefault();
  event.stopPropagation();
  shortcut.run();
}

export function KeyboardHost(): ReactNode {
  useEffect(() => {
    // Capture, because react-native-web's TextInput stops the propagation of key events.
    document.addEventListener("keydown", handleKeyDown, true);
    return () => document.removeEventListener("keydown", handleKeyDown, true);
  }, []);
  return <ShortcutHelp />;
}
