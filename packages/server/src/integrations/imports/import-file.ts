import { hash } from "node:crypto";
import { addVersion } from "../../files/add-version.ts";
import type { JobAttempt } from "../../jobs/job.ts";
import { lockProject } from "../../projects/project-rows.ts";
import type { ProjectRow } from "../../projects/tables.ts";
import type { Services } from "../../services.ts";
import { runJobWrite } from "../../writes/run-write.ts";
import type { Write } from "../../writes/write.ts";
import { findConnections, toCaller, type Connection } from "../connections/connection.ts";
import { toFailure } from "../deliveries/failures.ts";
import type { ImportedFileRow } from "../tables.ts";
import {
  downloadOriginal,
  getRemoteFileName,
  type DownloadedFile,
  type RemoteFile,
} from "./download-original.ts";
import { reopenIfDecided } from "./reopen-if-decided.ts";
import { sendProofIfReady } from "./send-when-ready.ts";

interface FileImport {
  row: ImportedFileRow;
  source: RemoteFile;
  connection: Connection;
  project: ProjectRow;
}

type RowChanges = Partial<ImportedFileRow>;

async function saveDownload(
  write: Write,
  { row, source, connection, project, file }: FileImport & { file: DownloadedFile },
): Promise<RowChanges> {
  const { database } = write;
  const changes = { state: "succeeded", importedUrlHash: hash("sha256", source.url) } as const;
  const lastCopy = row.versionId
    ? await database("versions").where({ id: row.versionId }).first()
    : undefined;
  if (lastCopy?.sha256 === file.original.sha256) return changes;
  const asset =
    lastCopy &&
    (await database("assets").where({ id: lastCopy.assetId, withdrawnAt: null }).first());
  const version = await addVersion(write, {
    ...file,
    workspaceId: project.workspaceId,
    projectId: project.id,
    assetId: asset?.id,
    uploader: connection,
  });
  return { ...changes, versionId: version.id };
}

async function reportFailure(
  write: Write,
  { row, source, project, reason }: FileImport & { reason: string },
): Promise<RowChanges> {
  // Upload apps' links expire. The copy that came from this very URL is still the artwork.
  if (row.importedUrlHash === hash("sha256", source.url)) return { state: "succeeded" };
  const fileName = getRemoteFileName(source);
  const lastError = `${fileName} could not be imported. ${reason}`;
  await write
    .database("deliveries")
    .where({ id: row.deliveryId })
    .update({ state: "failed", lastError });
  await write.database("integrations").where({ id: row.integrationId }).update({ lastError });
  write.recordEvent(
    { workspaceId: project.workspaceId, projectId: project.id },
    { type: "file.import_failed", payload: { fileName, reason } },
  );
  // The approved copy has been replaced at its source, even though its successor is out of reach.
  if (row.importedUrlHash !== null) await reopenIfDecided(write, project);
  return { state: "failed", importedUrlHash: null };
}

export async function importFile(
  services: Services,
  key: Pick<ImportedFileRow, "projectId" | "sourceKey">,
  attempt: JobAttempt,
): Promise<void> {
  const row = await services
    .database("importedFiles")
    .where({ ...key, state: "queued" })
    .first();
  const [connection] = row ? await findConnections(services, { id: row.integrationId }) : [];
  if (!row || !connection) return;
  const source: RemoteFile = JSON.parse(services.cipher.decrypt(row.encryptedSource));
  const pending = { row, source, connection };
  try {
    await downloadOriginal(services, {
      ...source,
      commit: (file) =>
        finishImport(services, {
          ...pending,
          apply: (write, fileImport) => saveDownload(write, { ...fileImport, file }),
        }),
    });
  } catch (error) {
    const { kind, message: reason } = toFailure(services, error);
    if (kind === "temporary" && !attempt.isLast) throw error;
    await finishImport(services, {
      ...pending,
      apply: (write, fileImport) => reportFailure(write, { ...fileImport, reason }),
    });
  }
}

interface FinishedImport extends Omit<FileImport, "project"> {
  apply(write: Write, fileImport: FileImport): Promise<RowChanges>;
}

/** Applies a download's outcome, unless a newer request for the file arrived in the meantime. */
function finishImport(services: Services, { apply, ...fileImport }: FinishedImport): Promise<void> {
  const { projectId, sourceKey, encryptedSource } = fileImport.row;
  const filter = { projectId, sourceKey, encryptedSource, state: "queued" } as const;

  async function saveOutcome(write: Write): Promise<void> {
    const project = await lockProject(write, projectId);
    const row = await write.database("importedFiles").where(filter).first();
    if (!row || project.status === "archived") return;
    const changes = await apply(write, { ...fileImport, row, project });
    await write.database("importedFiles").where(filter).update(changes);
    await sendProofIfReady(write, projectId);
  }

  return runJobWrite(services, saveOutcome, { actor: toCaller(fileImport.connection) });
}
