import { buildRouteUrl } from "@cropmark/client/route-url";
import { systemRoutes } from "@cropmark/contract/system/routes";
import { MEDIA_CACHES } from "./media-caches";

/** Only a response header can empty the HTTP cache, so an offline browser asks once it reconnects. */
function clearHttpCache(): void {
  const route = systemRoutes.clearBrowserCache;
  fetch(buildRouteUrl(route, {}), { method: route.method, keepalive: true }).catch(() =>
    window.addEventListener("online", clearHttpCache, { once: true }),
  );
}

export async function clearCachedMedia(): Promise<void> {
  // Cache storage and Clear-Site-Data exist only on HTTPS and loopback origins.
  if (!window.isSecureContext) return;
  clearHttpCache();
  await Promise.all(MEDIA_CACHES.map(({ cacheName }) => caches.delete(cacheName)));
}
