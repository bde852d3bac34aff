import type { Page, Version } from "@cropmark/contract/files/schemas";
import type { UseQueryResult } from "@tanstack/react-query";
import { Image } from "expo-image";
import { useEffect } from "react";
import { useApiQuery } from "@/data/queries";

/** A page changes only when its version is rendered again, and that event invalidates it. */
const PAGE_STALE_TIME_MS = 5 * 60_000;

/** The query is disabled while `pageNumber` is null or outside the document. */
export function usePageQuery(version: Version, pageNumber: number | null): UseQueryResult<Page> {
  const page = pageNumber ?? 0;
  return useApiQuery(
    "getPage",
    { params: { id: version.id, page } },
    { enabled: page >= 1 && page <= version.pageCount, staleTime: PAGE_STALE_TIME_MS },
  );
}

function usePreviewPrefetch(url: string | undefined): void {
  useEffect(() => {
    if (url) void Image.prefetch(url, "disk");
  }, [url]);
}

/** Loads a page and then its neighbours with their previews, so that turning to one needs no request. */
export function usePage(version: Version, pageNumber: number | null): UseQueryResult<Page> {
  const query = usePageQuery(version, pageNumber);
  const loadedNumber = query.data?.number ?? null;
  usePreviewPrefetch(usePageQuery(version, loadedNumber && loadedNumber + 1).data?.previewUrl);
  usePreviewPrefetch(usePageQuery(version, loadedNumber && loadedNumber - 1).data?.previewUrl);
  return query;
}
