import type { Page, Version } from "@cropmark/contract/files/schemas";
import type { UseQueryResult } from "@tanstack/react-query";
import { Image } from "expo-image";
import { useEffect } from "react";
import { useApiQuery } from "@/data/queries";

function usePageQuery(
  version: Version,
  { pageNumber, enabled }: { pageNumber: number; enabled: boolean },
): UseQueryResult<Page> {
  return useApiQuery(
    "getPage",
    { params: { id: version.id, page: pageNumber } },
    { enabled: enabled && pageNumber >= 1 && pageNumber <= version.pageCount },
  );
}

function usePreviewPrefetch(url: string | undefined): void {
  useEffect(() => {
    if (url) void Image.prefetch(url, "disk");
  }, [url]);
}

/** Loads a page and then its neighbours with their previews, so that turning to one needs no request. */
export function usePage(version: Version, pageNumber: number): UseQueryResult<Page> {
  const query = usePageQuery(version, { pageNumber, enabled: true });
  const next = usePageQuery(version, { pageNumber: pageNumber + 1, enabled: query.isSuccess });
  const previous = usePageQuery(version, { pageNumber: pageNumber - 1, enabled: query.isSuccess });
  usePreviewPrefetch(next.data?.previewUrl);
  usePreviewPrefetch(previous.data?.previewUrl);
  return query;
}
