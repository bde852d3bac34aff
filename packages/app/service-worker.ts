// Bundled by scripts/build-service-worker.ts, which also defines PRECACHE_ENTRIES.
import { clientsClaim } from "workbox-core";
import { ExpirationPlugin } from "workbox-expiration";
import { type PrecacheEntry, precacheAndRoute, PrecacheFallbackPlugin } from "workbox-precaching";
import { NavigationRoute, registerRoute } from "workbox-routing";
import { CacheFirst, NetworkOnly } from "workbox-strategies";
import { MEDIA_CACHES } from "./src/features/offline/cache/media-caches";

declare const PRECACHE_ENTRIES: PrecacheEntry[];
declare const self: { skipWaiting: () => Promise<void> };

void self.skipWaiting();
clientsClaim();

// Pages come from the network when it answers, so every load runs the latest release.
const pageStrategy = new NetworkOnly({
  networkTimeoutSeconds: 5,
  plugins: [new PrecacheFallbackPlugin({ fallbackURL: "/index.html" })],
});
registerRoute(new NavigationRoute(pageStrategy, { denylist: [/^\/api\//] }));

precacheAndRoute(PRECACHE_ENTRIES);

for (const { cacheName, urlPattern, maxEntries } of MEDIA_CACHES) {
  const plugins = [new ExpirationPlugin({ maxEntries, purgeOnQuotaError: true })];
  registerRoute(urlPattern, new CacheFirst({ cacheName, plugins }));
}
