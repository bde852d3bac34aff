import { fileRoutes } from "@cropmark/contract/files/routes";
import type { Version, VersionDetails } from "@cropmark/contract/files/schemas";
import type { List } from "@cropmark/contract/http/pagination";
import { buildRoutePath } from "@cropmark/contract/http/route-path";
import type { Caller } from "../access/callers.ts";
import { paginateQuery } from "../database/pagination.ts";
import type { ApiRequest } from "../http/api-request.ts";
import type { Services } from "../services.ts";
import { loadVersion } from "./file-rows.ts";
import { addVersionUrls } from "./media-urls.ts";
import type { VersionRow } from "./tables.ts";

export function addVersionDetails(
  services: Services,
  { caller, version }: { caller: Caller; version: VersionRow },
): VersionDetails {
  const { id, storagePath, pageCount } = version;
  const previewPaths = Array.from({ length: pageCount }, (_, index) =>
    buildRoutePath(fileRoutes.getPage, { id, page: index + 1 }),
  );
  return { ...addVersionUrls(services, { caller, version }), storagePath, previewPaths };
}

export async function getVersion(
  services: Services,
  { params, caller }: ApiRequest<"getVersion">,
): Promise<VersionDetails> {
  const version = await loadVersion(services.database, params.id);
  return addVersionDetails(services, { caller, version });
}

export async function listVersions(
  services: Services,
  { params, query, caller }: ApiRequest<"listVersions">,
): Promise<List<Version>> {
  const { items, nextCursor } = await paginateQuery<VersionRow>(
    services.database("versions").where({ assetId: params.id }),
    { ...query, orderBy: ["number"], direction: "desc" },
  );
  return {
    items: items.map((version) => addVersionUrls(services, { caller, version })),
    nextCursor,
  };
}
