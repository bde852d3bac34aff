import { fileRoutes } from "@cropmark/contract/files/routes";
import type { Page, Version } from "@cropmark/contract/files/schemas";
import type { Caller, CallerReference } from "../access/callers.ts";
import { createSignedUrl } from "../access/signed-urls.ts";
import type { Services } from "../services.ts";
import type { RenderedPage, VersionRow } from "./tables.ts";

interface ThumbnailTarget {
  caller: CallerReference;
  versionId: string;
  /** Defaults to 1. */
  pageNumber?: number;
}

export function canDownload(caller: Caller, version: VersionRow): boolean {
  const hasFailedPreview = version.renderState === "failed" || version.hasFailedPage;
  return caller.kind !== "guest" || caller.allowDownload || hasFailedPreview;
}

/** The URL works once the version is ready. */
export function createThumbnailUrl(services: Services, target: ThumbnailTarget): string {
  const { caller, versionId, pageNumber = 1 } = target;
  const params = { id: versionId, page: pageNumber };
  return createSignedUrl(services, { route: fileRoutes.getThumbnail, params, caller });
}

export function addVersionUrls(
  services: Services,
  { caller, version }: { caller: Caller; version: VersionRow },
): Version {
  const { id } = version;
  const isReady = version.renderState === "ready";
  return {
    ...version,
    thumbnailUrl: isReady ? createThumbnailUrl(services, { caller, versionId: id }) : null,
    downloadUrl: canDownload(caller, version)
      ? createSignedUrl(services, { route: fileRoutes.downloadVersion, params: { id }, caller })
      : undefined,
  };
}

export function addPageUrls(
  services: Services,
  { caller, page }: { caller: CallerReference; page: RenderedPage },
): Page {
  const { versionId, number, info } = page;
  const target = {
    caller,
    params: { id: versionId, page: number, level: "{level}", column: "{column}", row: "{row}" },
    // Changes the URLs when the page is redrawn, so that clients drop their cached images.
    query: { pressView: info.pressView },
  };
  return {
    ...info,
    number,
    thumbnailUrl: createThumbnailUrl(services, { caller, versionId, pageNumber: number }),
    previewUrl: createSignedUrl(services, { ...target, route: fileRoutes.getPreview }),
    tileUrlTemplate: decodeURI(createSignedUrl(services, { ...target, route: fileRoutes.getTile })),
  };
}
