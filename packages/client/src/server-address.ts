/** Returns the origin of a typed host or a pasted link, or null when `text` is neither. */
export function parseServerAddress(text: string): string | null {
  const address = text.trim();
  if (/\s/.test(address)) return null;
  try {
    const url = new URL(/^[a-z-]+:\/\//i.test(address) ? address : `https://${address}`);
    // An e-mail address typed by mistake would parse as a user name and a host.
    const isServer = /^https?:$/.test(url.protocol) && url.username === "";
    return isServer ? url.origin.toLowerCase() : null;
  } catch {
    return null;
  }
}
