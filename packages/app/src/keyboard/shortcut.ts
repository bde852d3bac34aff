export interface Shortcut {
  /**
   * A `KeyboardEvent.key` with optional modifiers, such as "r", "shift+ArrowLeft" or "mod+k", or a
   * list of alternatives. "mod" is Command or Control, and "space" is the space bar.
   */
  keys: string | readonly string[];
  /** The text in the shortcut help. A shortcut without it is not listed. */
  description?: string;
  run: () => void;
  /** Defaults to true. */
  enabled?: boolean;
  /** Also runs while a text input has focus. */
  whileTyping?: boolean;
  /** Also runs while a sheet, dialog or menu is open. */
  inModal?: boolean;
}

export interface KeyPress extends Pick<
  KeyboardEvent,
  "key" | "altKey" | "ctrlKey" | "metaKey" | "shiftKey"
> {
  isTyping: boolean;
  isModalOpen: boolean;
}

/** Splits a combination into its modifiers and key. The key itself may be "+". */
export function splitKeys(combination: string): string[] {
  return combination.split(/\+(?!$)/);
}

function matchesCombination(combination: string, press: KeyPress): boolean {
  const parts = splitKeys(combination.toLowerCase());
  const pressedKey = press.key === " " ? "space" : press.key.toLowerCase();
  // Whether a digit or a symbol such as "?" needs Shift depends on the keyboard layout.
  const ignoresShift = /^[^a-z]$/.test(pressedKey);
  return (
    parts.at(-1) === pressedKey &&
    parts.includes("mod") === (press.metaKey || press.ctrlKey) &&
    parts.includes("alt") === press.altKey &&
    (ignoresShift || parts.includes("shift") === press.shiftKey)
  );
}

export function findShortcut(
  shortcuts: readonly Shortcut[],
  press: KeyPress,
): Shortcut | undefined {
  return shortcuts.find(
    ({ keys, enabled = true, whileTyping, inModal }) =>
      enabled &&
      (whileTyping || !press.isTyping) &&
      (inModal || !press.isModalOpen) &&
      [keys].flat().some((combination) => matchesCombination(combination, press)),
  );
}
