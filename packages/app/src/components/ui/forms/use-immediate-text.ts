import { startTransition, useState } from "react";

interface ControlledTextProps {
  value: string;
  onChangeText: (text: string) => void;
}

/**
 * Returns TextInput props that show each keystroke in the render that it triggers.
 *
 * A portal delivers its children one render late. An input inside a sheet whose state lives outside
 * it would be reset to the stale `value` in between, which moves the caret and drops keystrokes.
 */
export function useImmediateText(
  value: string,
  onChangeText?: (text: string) => void,
): ControlledTextProps {
  const [typedText, setTypedText] = useState<string | null>(null);
  return {
    value: typedText ?? value,
    onChangeText(text) {
      setTypedText(text);
      onChangeText?.(text);
      // A transition commits after the portal's update, when `value` is authoritative again.
      startTransition(() => setTypedText(null));
    },
  };
}
