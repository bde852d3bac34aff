import { randomUUID } from "node:crypto";
import type { UploadInput } from "@cropmark/contract/files/schemas";
import { createConflictError } from "@cropmark/contract/http/errors";
import { toSingleLine } from "@cropmark/contract/http/fields";
import { refreshProjectStatus } from "../approvals/refresh-status.ts";
import { requireRow } from "../database/rows.ts";
import type { Write } from "../writes/write.ts";
import { renderVersionJob } from "./rendering/jobs.ts";
import type { AssetRow, VersionRow } from "./tables.ts";
import type { StoredOriginal } from "./uploads/store-original.ts";

interface NewVersion extends UploadInput {
  workspaceId: string;
  projectId: string;
  /** Defaults to a random UUID. */
  versionId?: string;
  original: StoredOriginal;
  uploader: { id: string; name: string };
}

async function saveAsset(
  { database }: Write,
  { projectId, assetId, fileName, currentVersionId }: NewVersion & { currentVersionId: string },
): Promise<AssetRow> {
  if (assetId === undefined) {
    const values = { id: randomUUID(), projectId, title: toSingleLine(fileName), currentVersionId };
    return requireRow(await database("assets").insert(values, "*"));
  }
  const asset = requireRow(
    await database("assets").where({ id: assetId, projectId }).update({ currentVersionId }, "*"),
  );
  if (asset.withdrawnAt) {
    throw createConflictError("This file was withdrawn. Add the artwork as a new file instead.");
  }
  return asset;
}

/**
 * Makes a stored original the next version of `assetId`, or version 1 of a new file. The caller
 * holds the project's row lock, and runs this inside `withStoredOriginal`.
 */
export async function addVersion(write: Write, input: NewVersion): Promise<VersionRow> {
  const { database } = write;
  const { projectId, versionId = randomUUID(), fileName, original, uploader } = input;
  const asset = await saveAsset(write, { ...input, currentVersionId: versionId });
  const assetId = asset.id;
  const latest = await database("versions").where({ assetId }).orderBy("number", "desc").first();
  const values = {
    ...original,
    id: versionId,
    assetId,
    projectId,
    number: (latest?.number ?? 0) + 1,
    fileName,
    uploadedBy: uploader.id,
    uploaderName: uploader.name,
  };
  const version = requireRow(await database("versions").insert(values, "*"));

  write.recordEvent(input, {
    type: "version.created",
    payload: {
      assetId,
      assetTitle: asset.title,
      versionId,
      versionNumber: version.number,
      fileName,
      sha256: original.sha256,
    },
  });
  write.queueJob(renderVersionJob, { versionId });
  await refreshProjectStatus(write, projectId);
  return version;
}
