import { uploadInputSchema, type VersionDetails } from "@cropmark/contract/files/schemas";
import type { Exchange } from "../../http/handlers.ts";
import { parseInput } from "../../http/parse-request.ts";
import type { Services } from "../../services.ts";
import { addVersion } from "../add-version.ts";
import { addVersionDetails } from "../versions.ts";
import { readUpload } from "./read-upload.ts";
import { checkFileSize, withStoredOriginal, type StoredOriginal } from "./store-original.ts";

/** More than the boundaries and fields of a multipart body add to its file. */
const MULTIPART_OVERHEAD_BYTES = 128 * 1024;

export async function uploadVersion(
  services: Services,
  exchange: Exchange<"uploadVersion">,
): Promise<VersionDetails> {
  const { httpRequest } = exchange;
  await exchange.authorize();
  checkFileSize(Number(httpRequest.get("Content-Length") ?? 0) - MULTIPART_OVERHEAD_BYTES);
  const { content, fields } = readUpload(httpRequest);

  function commit(original: StoredOriginal): Promise<VersionDetails> {
    return exchange.runWrite(async (write, { caller, grant, query }) => {
      const version = await addVersion(write, {
        ...parseInput(uploadInputSchema, { ...fields, ...query }),
        workspaceId: grant.workspaceId,
        projectId: grant.projectId,
        versionId: write.key,
        original,
        uploader: caller,
      });
      return addVersionDetails(write, { caller, version });
    });
  }

  return withStoredOriginal(services, { content, commit });
}
