import { z } from "zod";
import type { Connection } from "./account.ts";
import { readStoredValue } from "./stored-values.ts";

const fileLinkSchema = z.object({ projectId: z.string(), assetId: z.string() });

export type FileLink = z.infer<typeof fileLinkSchema>;

const documentRecordSchema = z.object({
  /** The file that the document was last sent as. */
  link: fileLinkSchema.optional(),
  /** The Idempotency-Keys of a send that has not been seen to succeed. */
  attempt: z
    .object({ target: z.string(), projectKey: z.string(), versionKey: z.string() })
    .optional(),
});

type DocumentRecord = z.infer<typeof documentRecordSchema>;

function getStorageKey({ serverUrl }: Connection, documentKey: string): string {
  return `document ${serverUrl} ${documentKey}`;
}

export async function loadDocumentRecord(
  connection: Connection,
  documentKey: string,
): Promise<DocumentRecord> {
  const storageKey = getStorageKey(connection, documentKey);
  return (await readStoredValue(connection.storage, storageKey, documentRecordSchema)) ?? {};
}

export function saveDocumentRecord(
  connection: Connection,
  documentKey: string,
  record: DocumentRecord,
): Promise<void> {
  return connection.storage.setItem(getStorageKey(connection, documentKey), JSON.stringify(record));
}
