import type { Knex } from "knex";
import { requireRow } from "../database/rows.ts";
import type { AssetRow, VersionRow } from "./tables.ts";

export async function loadAsset(database: Knex, assetId: string): Promise<AssetRow> {
  return requireRow(await database("assets").where({ id: assetId }));
}

export async function loadVersion(database: Knex, versionId: string): Promise<VersionRow> {
  return requireRow(await database("versions").where({ id: versionId }));
}
