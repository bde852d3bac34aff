import { MEDIA_CACHES } from "./media-caches";

export async function clearCachedMedia(): Promise<void> {
  // Cache storage exists only on HTTPS and loopback origins.
  if (!window.isSecureContext) return;
  await Promise.all(MEDIA_CACHES.map(({ cacheName }) => caches.delete(cacheName)));
}
