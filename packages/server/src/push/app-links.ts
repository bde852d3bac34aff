import { Router } from "express";
import type { Services } from "../services.ts";

/** Android reads the same list from the intent filters in the app's app.config.ts. */
export const APP_LINK_PREFIXES = ["/review/", "/projects/", "/invitations/", "/sign-in/"];

/** Serves the files with which iOS and Android verify that an app may open this server's links. */
export function createAppLinkRouter({ settings }: Services): Router {
  const { iosAppId, androidAppId, androidCertificateSha256 } = settings.phoneApp;
  const iosApp = {
    appIDs: [iosAppId],
    components: APP_LINK_PREFIXES.map((prefix) => ({ "/": `${prefix}*` })),
  };
  const androidApp = {
    relation: ["delegate_permission/common.handle_all_urls"],
    target: {
      namespace: "android_app",
      package_name: androidAppId,
      sha256_cert_fingerprints: [androidCertificateSha256],
    },
  };
  return Router()
    .get("/.well-known/apple-app-site-association", (_request, response) => {
      response.json({ applinks: { details: iosAppId ? [iosApp] : [] } });
    })
    .get("/.well-known/assetlinks.json", (_request, response) => {
      response.json(androidAppId ? [androidApp] : []);
    });
}
