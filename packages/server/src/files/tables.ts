import type { Asset, Version } from "@cropmark/contract/files/schemas";

export interface AssetRow extends Omit<Asset, "currentVersion"> {
  createdAt: string;
}

export interface VersionRow extends Omit<Version, "thumbnailUrl" | "downloadUrl"> {
  sequence: number;
  storagePath: string;
}

declare module "knex/types/tables" {
  interface Tables {
    assets: AssetRow;
    versions: VersionRow;
  }
}
