import type { Annotation } from "@cropmark/contract/feedback/schemas";
import type { Asset } from "@cropmark/contract/files/schemas";
import { ApiError } from "@cropmark/contract/http/errors";
import type { Connection } from "./account.ts";
import { t } from "./wording.ts";

export type OpenMark = Annotation & { heading: string };

export function ignoreNotFound(error: unknown): null {
  if (error instanceof ApiError && error.code === "not_found") return null;
  throw error;
}

export async function listActiveAssets({ api }: Connection, projectId: string): Promise<Asset[]> {
  const assets = await api.listAll("listAssets", { params: { id: projectId } });
  return assets.filter(({ withdrawnAt }) => !withdrawnAt);
}

/** Covers earlier versions too, because their marks are resolved after the fix has been sent. */
export async function listOpenMarks({ api }: Connection, assetId: string): Promise<OpenMark[]> {
  const versions = await api.listAll("listVersions", { params: { id: assetId } });
  const marksByVersion = versions.map(async ({ id, number }) => {
    const annotations = await api.listAll("listAnnotations", { params: { id } });
    return annotations
      .filter(({ resolved, deletedAt }) => !resolved && !deletedAt)
      .map((mark) => {
        const { label, authorName, page } = mark;
        return { ...mark, heading: t("file.markHeading", { label, authorName, page, number }) };
      });
  });
  return (await Promise.all(marksByVersion)).flat();
}
