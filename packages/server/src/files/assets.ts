import type { Asset } from "@cropmark/contract/files/schemas";
import type { List } from "@cropmark/contract/http/pagination";
import type { Caller } from "../access/callers.ts";
import { refreshProjectStatus } from "../approvals/refresh-status.ts";
import { assertRemovalAllowed } from "../approvals/removal-guard.ts";
import { paginateQuery } from "../database/pagination.ts";
import { requireRow } from "../database/rows.ts";
import type { ApiRequest } from "../http/api-request.ts";
import type { Services } from "../services.ts";
import type { Write } from "../writes/write.ts";
import { loadAsset } from "./file-rows.ts";
import { addVersionUrls } from "./media-urls.ts";
import type { AssetRow } from "./tables.ts";

async function addCurrentVersions(
  services: Services,
  { caller, assets }: { caller: Caller; assets: AssetRow[] },
): Promise<Asset[]> {
  const versionIds = assets.map((asset) => asset.currentVersionId);
  const versions = await services.database("versions").whereIn("id", versionIds);
  return assets.map((asset) => {
    const version = requireRow(versions.filter(({ assetId }) => assetId === asset.id));
    return { ...asset, currentVersion: addVersionUrls(services, { caller, version }) };
  });
}

export async function listAssets(
  services: Services,
  { params, query, caller }: ApiRequest<"listAssets">,
): Promise<List<Asset>> {
  const assetQuery = services.database("assets").where({ projectId: params.id });
  if (caller.kind === "guest") assetQuery.whereNull("withdrawnAt");
  const list = await paginateQuery<AssetRow>(assetQuery, {
    ...query,
    orderBy: ["createdAt", "id"],
  });
  return { ...list, items: await addCurrentVersions(services, { caller, assets: list.items }) };
}

export async function renameAsset(
  write: Write,
  { params, body, caller, grant }: ApiRequest<"renameAsset">,
): Promise<Asset> {
  const { title: previousTitle } = await loadAsset(write.database, params.id);
  const assets = await write.database("assets").where({ id: params.id }).update(body, "*");
  const asset = requireRow(await addCurrentVersions(write, { caller, assets }));
  if (asset.title !== previousTitle) {
    write.recordEvent(grant, {
      type: "asset.renamed",
      payload: { assetId: asset.id, assetTitle: asset.title, previousTitle },
      teamOnly: asset.withdrawnAt !== null,
    });
  }
  return asset;
}

export async function withdrawAsset(
  write: Write,
  { params, query, grant }: ApiRequest<"withdrawAsset">,
): Promise<void> {
  await assertRemovalAllowed(write, { ...grant, ...query, withoutAssetId: params.id });
  const [asset] = await write
    .database("assets")
    .where({ id: params.id, withdrawnAt: null })
    .update({ withdrawnAt: write.database.fn.now() }, "*");
  if (!asset) return;
  write.recordEvent(grant, {
    type: "asset.withdrawn",
    payload: { assetId: asset.id, assetTitle: asset.title },
  });
  await refreshProjectStatus(write, grant.projectId);
}
