import type { Page, PageSummary } from "@cropmark/contract/files/schemas";
import { ApiError, createNotFoundError } from "@cropmark/contract/http/errors";
import type { List } from "@cropmark/contract/http/pagination";
import { paginateQuery } from "../database/pagination.ts";
import type { ApiRequest } from "../http/api-request.ts";
import type { Services } from "../services.ts";
import { loadVersion } from "./file-rows.ts";
import { addPageUrls, createThumbnailUrl } from "./media-urls.ts";
import { findOrRenderPage } from "./rendering/render-page.ts";
import type { RenderedPage, VersionRow } from "./tables.ts";

/** Renders the page if necessary. Throws 409 for a pending version and 422 for a failed render. */
export async function loadRenderedPage(
  services: Services,
  params: { id: string; page: number },
): Promise<{ version: VersionRow; page: RenderedPage }> {
  const version = await loadVersion(services.database, params.id);
  if (version.renderState === "pending") {
    const message = "The preview is still being prepared";
    throw new ApiError({ code: "version_not_ready", message });
  }
  if (version.renderError) {
    throw new ApiError({ code: "render_failed", message: version.renderError });
  }
  if (params.page > version.pageCount) throw createNotFoundError();

  const page = await findOrRenderPage(services, { version, pageNumber: params.page });
  if (!page.info) throw new ApiError({ code: "render_failed", message: String(page.renderError) });
  return { version, page: { ...page, info: page.info } };
}

export async function getPage(
  services: Services,
  { params, caller }: ApiRequest<"getPage">,
): Promise<Page> {
  const { page } = await loadRenderedPage(services, params);
  return addPageUrls(services, { caller, page });
}

export async function listPages(
  services: Services,
  { params, query, caller }: ApiRequest<"listPages">,
): Promise<List<PageSummary>> {
  const { database } = services;
  const { id: versionId, pageCount } = await loadVersion(database, params.id);
  const { items, nextCursor } = await paginateQuery<{ number: number }>(
    database.from(database.raw("generate_series(1, ?) as number", [pageCount])),
    { ...query, orderBy: ["number"] },
  );
  const pages = items.map(({ number }) => ({
    number,
    thumbnailUrl: createThumbnailUrl(services, { caller, versionId, pageNumber: number }),
  }));
  return { items: pages, nextCursor };
}
