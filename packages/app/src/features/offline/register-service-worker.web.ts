import { t } from "i18next";
import { showToast } from "@/components/ui/overlays/toast";
import { MEDIA_CACHES } from "./cache/media-caches";

/** Has the worker cache the images that a first visit loaded before the worker existed. */
function cacheLoadedMedia(): void {
  const urlsToCache = [...document.images]
    .map((image) => image.src)
    .filter((url) => MEDIA_CACHES.some(({ urlPattern }) => urlPattern.test(url)));
  navigator.serviceWorker.controller?.postMessage(
    { type: "CACHE_URLS", payload: { urlsToCache } },
    [],
  );
}

async function offerNewRelease(registration: ServiceWorkerRegistration): Promise<void> {
  if (document.hidden) return;
  // The update rejects while the server is unreachable.
  await Promise.allSettled([registration.update()]);
  if (!registration.installing) return;
  showToast(t("offline.update.available"), {
    action: { label: t("offline.update.reload"), onPress: () => window.location.reload() },
  });
}

/** Makes the web app load offline, and checks for a new release whenever its tab is shown again. */
export async function registerServiceWorker(): Promise<void> {
  // Metro serves no worker, and browsers allow one only on HTTPS and loopback origins.
  if (process.env.NODE_ENV !== "production" || !("serviceWorker" in navigator)) return;
  navigator.serviceWorker.addEventListener("controllerchange", cacheLoadedMedia);
  const [result] = await Promise.allSettled([
    navigator.serviceWorker.register("/service-worker.js"),
  ]);
  // Private windows and blocked site data refuse the registration. The app then works online only.
  if (result.status === "rejected") return;
  const registration = await navigator.serviceWorker.ready;
  document.addEventListener("visibilitychange", () => offerNewRelease(registration));
}
