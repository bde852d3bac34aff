import { splitKeys } from "./shortcut";

const isApple = /Mac|iPad|iPhone/.test(globalThis.navigator?.userAgent ?? "");

const KEY_LABELS: Record<string, string> = {
  mod: isApple ? "⌘" : "Ctrl",
  alt: isApple ? "⌥" : "Alt",
  escape: "Esc",
  arrowleft: "←",
  arrowright: "→",
  arrowup: "↑",
  arrowdown: "↓",
};

/** Formats a combination such as "mod+k" with the key names of the user's platform. */
export function formatKeys(combination: string): string {
  return splitKeys(combination)
    .map((key) => KEY_LABELS[key.toLowerCase()] ?? key.charAt(0).toUpperCase() + key.slice(1))
    .join(" ");
}
