import { RenderError } from "@cropmark/render/render-error";
import type { RenderPriority } from "@cropmark/render/renderer";
import type { Services } from "../../services.ts";
import { getPageImageKey } from "../storage-keys.ts";
import type { PageRow, RenderedPage, VersionRow } from "../tables.ts";
import { RENDER_ERROR_MESSAGES } from "./error-messages.ts";

interface PageRequest {
  version: VersionRow;
  pageNumber: number;
  priority?: RenderPriority;
}

/** Lets concurrent requests for a page's details, preview and thumbnail share one render. */
const rendersInProgress = new Map<string, Promise<PageRow>>();

/** Stores the page's images and then its row. Throws RenderError when the file is at fault. */
export async function renderPage(
  { database, storage, renderer }: Services,
  { version, pageNumber, priority }: PageRequest,
): Promise<{ page: RenderedPage; pageCount: number }> {
  const input = { filePath: await storage.getLocalPath(version.storagePath), pageNumber };
  const output = await renderer.renderPreview(input, priority);
  const page = { versionId: version.id, number: pageNumber, info: output.info, renderError: null };
  await Promise.all([
    storage.write(getPageImageKey(page, "preview"), output.preview),
    storage.write(getPageImageKey(page, "thumbnail"), output.thumbnail),
  ]);
  await database("pages").insert(page).onConflict(["versionId", "number"]).merge();
  return { page, pageCount: output.pageCount };
}

async function renderOrFailPage(services: Services, request: PageRequest): Promise<PageRow> {
  try {
    return (await renderPage(services, request)).page;
  } catch (error) {
    if (!(error instanceof RenderError)) throw error;
    const { database, logger } = services;
    const pageKey = { versionId: request.version.id, number: request.pageNumber };
    logger.warn({ err: error, ...pageKey }, "page failed to render");
    const page = { ...pageKey, info: null, renderError: RENDER_ERROR_MESSAGES[error.code] };
    await database("versions").where({ id: page.versionId }).update({ hasFailedPage: true });
    await database("pages").insert(page).onConflict().ignore();
    return page;
  }
}

export async function findOrRenderPage(services: Services, request: PageRequest): Promise<PageRow> {
  const pageKey = { versionId: request.version.id, number: request.pageNumber };
  const page = await services.database("pages").where(pageKey).first();
  if (page) return page;

  // The priority is part of the key, so that a person never waits in the background queue.
  const renderKey = JSON.stringify([pageKey, request.priority]);
  const render =
    rendersInProgress.get(renderKey) ??
    renderOrFailPage(services, request).finally(() => rendersInProgress.delete(renderKey));
  rendersInProgress.set(renderKey, render);
  return render;
}
