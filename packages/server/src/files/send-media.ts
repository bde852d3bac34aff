import { buffer } from "node:stream/consumers";
import { getTileRegion, hasTile } from "@cropmark/contract/files/tiles";
import {
  ApiError,
  createForbiddenError,
  createNotFoundError,
} from "@cropmark/contract/http/errors";
import type { Response } from "express";
import type { Exchange } from "../http/handlers.ts";
import { requireFile, sendAttachment, sendImage } from "../http/send-file.ts";
import type { Services } from "../services.ts";
import { loadVersion } from "./file-rows.ts";
import { canDownload } from "./media-urls.ts";
import { loadRenderedPage } from "./pages.ts";
import { rethrowAsApiError } from "./rendering/error-messages.ts";
import { getPageImageKey, getTileKey, type PageImageKind } from "./storage-keys.ts";
import type { RenderedPage } from "./tables.ts";

/** A thumbnail keeps its URL when its page is redrawn, so it is not immutable. */
const THUMBNAIL_CACHE_CONTROL = "private, max-age=86400, stale-while-revalidate=31536000";

export async function sendPageImage(
  { storage }: Services,
  { response, page, kind }: { response: Response; page: RenderedPage; kind: PageImageKind },
): Promise<void> {
  const file = await requireFile(storage, getPageImageKey(page, kind));
  const cacheControl = kind === "thumbnail" ? THUMBNAIL_CACHE_CONTROL : undefined;
  await sendImage(response, { image: await buffer(file.stream), cacheControl });
}

export async function sendPreview(
  services: Services,
  { authorize, httpResponse }: Exchange<"getPreview">,
): Promise<void> {
  const { page } = await loadRenderedPage(services, (await authorize()).params);
  await sendPageImage(services, { response: httpResponse, page, kind: "preview" });
}

export async function sendThumbnail(
  services: Services,
  { authorize, httpResponse }: Exchange<"getThumbnail">,
): Promise<void> {
  const { page } = await loadRenderedPage(services, (await authorize()).params);
  await sendPageImage(services, { response: httpResponse, page, kind: "thumbnail" });
}

export async function sendTile(
  services: Services,
  { authorize, httpResponse }: Exchange<"getTile">,
): Promise<void> {
  const { storage, renderer, logger } = services;
  // A viewer that pans away closes its requests, and their tiles are then not rendered.
  const disconnection = new AbortController();
  httpResponse.once("close", () => disconnection.abort());

  const { params } = await authorize();
  const { version, page } = await loadRenderedPage(services, params);
  if (!hasTile(page.info, params)) throw createNotFoundError();
  const key = getTileKey(page, params);
  const cachedFile = await storage.read(key);
  if (cachedFile) {
    return sendImage(httpResponse, { image: await buffer(cachedFile.stream) });
  }

  const input = {
    filePath: await storage.getLocalPath(version.storagePath),
    pageNumber: page.number,
    region: getTileRegion(page.info, params),
  };
  const { image, pressView } = await renderer
    .renderTile(input, disconnection.signal)
    .catch(rethrowAsApiError);
  if (pressView !== page.info.pressView) {
    const message = "Press view was switched on or off after this page was drawn";
    throw new ApiError({ code: "unavailable", message });
  }
  await sendImage(httpResponse, { image });
  await storage.write(key, image).catch((error: unknown) => {
    logger.warn({ err: error, key }, "could not cache a tile");
  });
}

export async function sendOriginal(
  services: Services,
  { authorize, httpResponse }: Exchange<"downloadVersion">,
): Promise<void> {
  const { params, caller } = await authorize();
  const version = await loadVersion(services.database, params.id);
  if (!canDownload(caller, version)) throw createForbiddenError();
  await sendAttachment(services, { response: httpResponse, file: version });
}
