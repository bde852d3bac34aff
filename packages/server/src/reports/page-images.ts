import type { RenderedPageInfo } from "@cropmark/render/images/render-preview";
import { groupBy } from "es-toolkit";
import { findOrRenderPage } from "../files/rendering/render-page.ts";
import { getPageImageKey } from "../files/storage-keys.ts";
import type { Services } from "../services.ts";
import type { ReportSnapshot } from "./snapshot.ts";

/** Past this many marked pages, thumbnails replace previews to keep the PDF small enough to mail. */
const MAX_PREVIEW_COUNT = 40;

export interface PageImage extends Pick<RenderedPageInfo, "width" | "height" | "backdrop"> {
  versionId: string;
  pageNumber: number;
  filePath: string;
}

/** The picture of each version's first page, and of every page that has a mark. */
export async function loadPageImages(
  services: Services,
  snapshot: ReportSnapshot,
): Promise<PageImage[]> {
  const annotationsByVersionId = groupBy(
    snapshot.annotations,
    (annotation) => annotation.versionId,
  );
  const images: PageImage[] = [];
  let previewCount = 0;

  for (const version of snapshot.versions.filter(({ renderState }) => renderState === "ready")) {
    const markedPageNumbers = new Set(
      annotationsByVersionId[version.id]?.map((annotation) => annotation.page),
    );
    for (const pageNumber of new Set([1, ...markedPageNumbers])) {
      const { info, ...page } = await findOrRenderPage(services, { version, pageNumber });
      if (!info) continue;
      const usesPreview = markedPageNumbers.has(pageNumber) && previewCount < MAX_PREVIEW_COUNT;
      if (usesPreview) previewCount++;
      const key = getPageImageKey({ ...page, info }, usesPreview ? "preview" : "thumbnail");
      images.push({
        ...info,
        versionId: version.id,
        pageNumber,
        filePath: await services.storage.getLocalPath(key),
      });
    }
  }
  return images;
}
