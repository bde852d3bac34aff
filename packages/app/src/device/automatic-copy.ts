import { setStringAsync } from "expo-clipboard";

/** Copies `text` outside a press handler, which a browser may refuse. Resolves to true if copied. */
export function copyTextAutomatically(text: string): Promise<boolean> {
  return setStringAsync(text);
}
