// NetInfo's web build ignores the online and offline events in browsers with navigator.connection.
export function watchNetwork(onChange: (isConnected: boolean) => void): () => void {
  const controller = new AbortController();
  for (const type of ["online", "offline"]) {
    window.addEventListener(type, () => onChange(navigator.onLine), { signal: controller.signal });
  }
  onChange(navigator.onLine);
  return () => controller.abort();
}
