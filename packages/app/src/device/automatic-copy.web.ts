/** expo-clipboard reports success even when the browser refuses, as Safari does after a request. */
export async function copyTextAutomatically(text: string): Promise<boolean> {
  try {
    await navigator.clipboard.writeText(text);
    return true;
  } catch {
    return false;
  }
}
