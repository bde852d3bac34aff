import { createFieldError } from "@cropmark/contract/http/errors";
import { publicApiRoutes } from "@cropmark/contract/integrations/public-api-routes";
import type { UrlUpload } from "@cropmark/contract/integrations/schemas";
import { z } from "zod";
import { reloadCaller } from "../../access/authenticate.ts";
import type { CallerReference } from "../../access/callers.ts";
import { authorizeCaller } from "../../access/policy.ts";
import { requireRow } from "../../database/rows.ts";
import { addVersion } from "../../files/add-version.ts";
import type { ApiRequest } from "../../http/api-request.ts";
import { defineJob, type JobAttempt } from "../../jobs/job.ts";
import { isForbiddenUrl, PRIVATE_ADDRESS_MESSAGE } from "../../outbound/address-rule.ts";
import type { Services } from "../../services.ts";
import { runJobWrite } from "../../writes/run-write.ts";
import type { Write } from "../../writes/write.ts";
import { toFailure } from "../deliveries/failures.ts";
import {
  downloadOriginal,
  getDownloadQueueName,
  MAX_DOWNLOAD_ATTEMPTS,
  type DownloadedFile,
  type RemoteFile,
} from "./download-original.ts";

interface UploadRequest extends RemoteFile {
  id: string;
  projectId: string;
  assetId: string | undefined;
  caller: CallerReference;
}

export const uploadFromUrlJob = defineJob({
  name: "upload-from-url",
  payload: z.object({ id: z.string() }),
  pool: "delivery",
  maxAttempts: MAX_DOWNLOAD_ATTEMPTS,
  priority: 1,
});

export async function createUrlUpload(
  write: Write,
  { body, caller, grant: { projectId } }: ApiRequest<"createUrlUpload">,
): Promise<UrlUpload> {
  const { database, key: id } = write;
  if (isForbiddenUrl(new URL(body.url), write.settings.outboundAllow)) {
    throw createFieldError({ field: "url", message: PRIVATE_ADDRESS_MESSAGE });
  }
  const assetId = body.assetId ?? undefined;
  if (assetId)
    requireRow(await database("assets").where({ id: assetId, projectId, withdrawnAt: null }));
  const request: UploadRequest = { ...body, id, projectId, assetId, caller };
  const encryptedRequest = write.cipher.encrypt(JSON.stringify(request));
  write.queueJob(
    uploadFromUrlJob,
    { id },
    { queueName: getDownloadQueueName(caller.id, projectId) },
  );
  return requireRow(await database("urlUploads").insert({ id, projectId, encryptedRequest }, "*"));
}

export async function getUrlUpload(
  { database }: Services,
  { params }: ApiRequest<"getUrlUpload">,
): Promise<UrlUpload> {
  return requireRow(
    await database("urlUploads").where({ id: params.uploadId, projectId: params.id }),
  );
}

/** Authorises the caller again, because access can end during the download. */
async function commitUpload(
  services: Services,
  upload: UploadRequest & DownloadedFile,
): Promise<void> {
  const { id, projectId } = upload;
  const caller = await reloadCaller(services.database, upload.caller);
  const { access } = publicApiRoutes.createUrlUpload;

  async function saveVersion(write: Write): Promise<void> {
    const { workspaceId } = await authorizeCaller(write.database, {
      caller,
      access,
      id: projectId,
      mode: "lockingWrite",
    });
    const version = await addVersion(write, { ...upload, workspaceId, uploader: caller });
    await write
      .database("urlUploads")
      .where({ id })
      .update({ state: "succeeded", versionId: version.id, error: null });
  }

  await runJobWrite(services, saveVersion, { actor: caller });
}

export async function uploadFromUrl(
  services: Services,
  { id }: { id: string },
  attempt: JobAttempt,
): Promise<void> {
  const filter = { id, state: "queued" } as const;
  const upload = await services.database("urlUploads").where(filter).first();
  if (!upload) return;
  const request: UploadRequest = JSON.parse(services.cipher.decrypt(upload.encryptedRequest));
  try {
    await downloadOriginal(services, {
      ...request,
      commit: (file) => commitUpload(services, { ...request, ...file }),
    });
  } catch (error) {
    const failure = toFailure(services, error);
    const willRetry = failure.kind === "temporary" && !attempt.isLast;
    await services
      .database("urlUploads")
      .where(filter)
      .update({ state: willRetry ? "queued" : "failed", error: failure.message });
    if (willRetry) throw error;
  }
}
