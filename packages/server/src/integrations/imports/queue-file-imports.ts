import { hash } from "node:crypto";
import { z } from "zod";
import { defineJob } from "../../jobs/job.ts";
import type { Write } from "../../writes/write.ts";
import type { DeliveryAttempt } from "../deliveries/delivery-attempt.ts";
import {
  getDownloadQueueName,
  MAX_DOWNLOAD_ATTEMPTS,
  type RemoteFile,
} from "./download-original.ts";

export interface FileSource extends RemoteFile {
  /** Files with the same key are versions of one asset. */
  key: string;
}

interface FileImports {
  projectId: string;
  attempt: DeliveryAttempt<"automation"> | DeliveryAttempt<"store">;
  sources: FileSource[];
}

export const importFileJob = defineJob({
  name: "import-file",
  payload: z.object({ projectId: z.string(), sourceKey: z.string() }),
  pool: "delivery",
  maxAttempts: MAX_DOWNLOAD_ATTEMPTS,
  priority: 1,
});

/** Fetches every source again, because the bytes behind an unchanged URL can change. */
export async function queueFileImports(
  write: Write,
  { projectId, attempt, sources }: FileImports,
): Promise<void> {
  const integrationId = attempt.connection.id;
  for (const [index, source] of sources.entries()) {
    const occurrence = sources.slice(0, index).filter(({ key }) => key === source.key).length;
    const sourceKey = hash("sha256", `${occurrence} ${source.key}`);
    await write
      .database("importedFiles")
      .insert({
        projectId,
        sourceKey,
        integrationId,
        deliveryId: attempt.id,
        encryptedSource: write.cipher.encrypt(JSON.stringify(source)),
        state: "queued",
      })
      .onConflict(["projectId", "sourceKey"])
      .merge();
    write.queueJob(
      importFileJob,
      { projectId, sourceKey },
      { queueName: getDownloadQueueName(integrationId, projectId) },
    );
  }
  // A failed file that the sender has replaced no longer holds up the proof.
  if (sources.length > 0)
    await write.database("importedFiles").where({ projectId, state: "failed" }).delete();
}
