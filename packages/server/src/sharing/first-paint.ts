import { readFile } from "node:fs/promises";
import path from "node:path";
import { idSchema } from "@cropmark/contract/http/fields";
import type { LinkPreview } from "@cropmark/contract/sharing/schemas";
import escapeHtml from "escape-html";
import { Router } from "express";
import type { Services } from "../services.ts";
import { findOpeningPreview } from "./link-preview.ts";

/** The app's index.html styles #first-paint, and the app removes it once the Viewer has drawn. */
function buildPreviewMarkup({ previewUrl, previewSize, backdrop }: LinkPreview): string {
  const url = escapeHtml(previewUrl);
  const { width, height } = previewSize;
  return `<div id="first-paint"><img src="${url}" alt="" fetchpriority="high" class="${backdrop ?? "light"}" style="--aspect-ratio:${width / height}"></div>`;
}

/** Serves a review link's page with its artwork in the HTML, so that it paints before any script. */
export function createFirstPaintRouter(services: Services): Router {
  const indexPath = path.join(services.settings.webDirectory, "index.html");
  return Router().get("/review/:token", async ({ params, query }, response, next) => {
    if (Number(query.page) > 1) return next();
    const versionId = idSchema.safeParse(query.version).data;
    const preview = await findOpeningPreview(services, { token: params.token, versionId });
    if (!preview) return next();

    const html = await readFile(indexPath, "utf8");
    response.set("Cache-Control", "no-store");
    response.send(html.replace("</body>", () => `${buildPreviewMarkup(preview)}</body>`));
  });
}
