/** Returns a function that continues a review in the phone app, which only a browser can do. */
export function useOpenInApp(_linkToken: string): (() => void) | null {
  return null;
}
