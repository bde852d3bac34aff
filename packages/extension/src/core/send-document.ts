import { MAX_FILE_BYTES, type Version } from "@cropmark/contract/files/schemas";
import { v4 as createId } from "uuid";
import type { Connection } from "./account.ts";
import { loadDocumentRecord, saveDocumentRecord } from "./document-records.ts";
import { UserError } from "./errors.ts";
import type { HostDocument } from "./host.ts";
import { ignoreNotFound } from "./lookups.ts";
import { t } from "./wording.ts";

const BYTES_PER_MEGABYTE = 1024 * 1024;

/** A new project, a new file in a project, or with `assetId` the next version of a file. */
export type SendTarget =
  | { workspaceId: string; projectName: string }
  | { projectId: string; assetId?: string };

export interface SendRequest {
  document: HostDocument;
  target: SendTarget;
}

export interface SendResult {
  version: Version;
  message: string;
}

async function exportDocument(document: HostDocument): Promise<ArrayBuffer> {
  const content = await document.exportContent().catch((cause: unknown) => {
    throw new UserError(t("errors.exportFailed", { name: document.name }), { cause });
  });
  if (content.byteLength > MAX_FILE_BYTES) {
    const size = Math.ceil(content.byteLength / BYTES_PER_MEGABYTE);
    throw new UserError(t("errors.tooLarge", { size, limit: MAX_FILE_BYTES / BYTES_PER_MEGABYTE }));
  }
  return content;
}

async function uploadDocument(
  { api }: Connection,
  {
    document,
    target,
    projectKey,
    versionKey,
  }: SendRequest & { projectKey: string; versionKey: string },
): Promise<Version> {
  // Exported first, so that a failed export leaves no empty project.
  const file = {
    name: `${document.name}.${document.exportFormat}`,
    source: await exportDocument(document),
  };
  // Either call renews an expired token, which the upload would learn only after sending its body.
  const project = await ("projectId" in target
    ? api.call("getProject", { params: { id: target.projectId } })
    : api.call(
        "createProject",
        { params: { id: target.workspaceId }, body: { name: target.projectName } },
        { idempotencyKey: projectKey },
      ));
  const assetId = "assetId" in target ? target.assetId : undefined;
  const input = { params: { id: project.id }, query: { assetId, fileName: file.name }, file };
  return api.upload("uploadVersion", input, { idempotencyKey: versionKey });
}

/**
 * Sends a document and remembers the file that it became. The attempt is stored before it starts,
 * so a retry makes one project and one version even after the design tool has restarted.
 */
export async function sendDocument(
  connection: Connection,
  request: SendRequest,
): Promise<SendResult> {
  const documentKey = request.document.key;
  const target = JSON.stringify(request.target);
  const record = await loadDocumentRecord(connection, documentKey);
  const earlierAttempt = record.attempt?.target === target ? record.attempt : undefined;
  const attempt = earlierAttempt ?? { target, projectKey: createId(), versionKey: createId() };
  await saveDocumentRecord(connection, documentKey, { ...record, attempt });

  // The document may have changed since an attempt whose reply was lost, so the user is told.
  const earlierVersion =
    earlierAttempt &&
    (await connection.api
      .call("getVersion", { params: { id: earlierAttempt.versionKey } })
      .catch(ignoreNotFound));
  const version = earlierVersion ?? (await uploadDocument(connection, { ...attempt, ...request }));

  const { projectId, assetId, number } = version;
  await saveDocumentRecord(connection, documentKey, { link: { projectId, assetId } });
  return { version, message: t(earlierVersion ? "send.alreadySent" : "send.sent", { number }) };
}
