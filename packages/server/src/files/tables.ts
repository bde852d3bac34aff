import type { Asset, Version } from "@cropmark/contract/files/schemas";
import type { RenderedPageInfo } from "@cropmark/render/images/render-preview";

export interface AssetRow extends Omit<Asset, "currentVersion"> {
  createdAt: string;
}

export interface VersionRow extends Omit<Version, "thumbnailUrl" | "downloadUrl"> {
  sequence: number;
  storagePath: string;
  hasFailedPage: boolean;
}

/** Exists once the page has been rendered, with `info`, or has failed, with `renderError`. */
export interface PageRow {
  versionId: string;
  number: number;
  info: RenderedPageInfo | null;
  renderError: string | null;
}

export interface RenderedPage extends PageRow {
  info: RenderedPageInfo;
}

declare module "knex/types/tables" {
  interface Tables {
    assets: AssetRow;
    versions: VersionRow;
    pages: PageRow;
  }
}
