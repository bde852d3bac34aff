import { parseServerAddress } from "@cropmark/client/server-address";

const APP_SCHEME_PATTERN = /^cropmark(-dev)?:\/*/;
const RELATIVE_URL_BASE = "https://app.invalid/";

/**
 * Returns the app path for an incoming link: `https://server/path`, or `cropmark://path` with an
 * optional `server` parameter. A link to any server but `currentServerUrl` resolves to the server
 * screen, so that no link can switch servers or hand its token to the wrong one.
 */
export function resolveDeepLink(link: string, currentServerUrl: string): string {
  const hasAppScheme = APP_SCHEME_PATTERN.test(link);
  if (!hasAppScheme && !(link.startsWith("http") && parseServerAddress(link))) return link;

  const url = new URL(link.replace(APP_SCHEME_PATTERN, RELATIVE_URL_BASE));
  const address = (hasAppScheme ? url.searchParams.get("server") : url.origin) ?? currentServerUrl;
  url.searchParams.delete("server");
  const path = url.pathname + url.search;
  if (parseServerAddress(address) === currentServerUrl) return path;
  return `/server?${new URLSearchParams({ address, next: path })}`;
}
