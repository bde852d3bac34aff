import type { Version } from "@cropmark/contract/files/schemas";
import type { List } from "@cropmark/contract/http/pagination";
import { paginateQuery } from "../database/pagination.ts";
import type { ApiRequest } from "../http/api-request.ts";
import type { Services } from "../services.ts";
import { loadVersion } from "./file-rows.ts";
import { addVersionUrls } from "./media-urls.ts";
import type { VersionRow } from "./tables.ts";

export async function getVersion(
  services: Services,
  { params, caller }: ApiRequest<"getVersion">,
): Promise<Version> {
  const version = await loadVersion(services.database, params.id);
  return addVersionUrls(services, { caller, version });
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
