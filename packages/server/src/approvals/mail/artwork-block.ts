import type { CoveredVersion } from "@cropmark/contract/approvals/events";
import { getPageImageKey } from "../../files/storage-keys.ts";
import type { MailBlock } from "../../mail/blocks.ts";
import type { Services } from "../../services.ts";

/** The thumbnail of the file's first page, linked to `url`. Null until that page has been rendered. */
export async function findArtworkBlock(
  { database }: Services,
  { file, url }: { file: CoveredVersion; url: string },
): Promise<MailBlock | null> {
  const page = await database("pages").where({ versionId: file.versionId, number: 1 }).first();
  if (!page?.info) return null;
  const { info } = page;
  return {
    type: "image",
    label: `Preview of ${file.assetTitle}`,
    url,
    storageKey: getPageImageKey({ ...page, info }, "thumbnail"),
    aspectRatio: info.width / info.height,
  };
}
