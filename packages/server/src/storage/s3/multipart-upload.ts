import { noop } from "es-toolkit";
import { getXmlText, type S3Client } from "./s3-client.ts";

/** The smallest that S3 allows. Some stores also require all parts but the last to be equal. */
const PART_SIZE_BYTES = 5 * 1024 * 1024;

interface Upload {
  key: string;
  content: AsyncIterable<Uint8Array>;
}

async function* splitIntoParts(content: Upload["content"]): AsyncIterable<Buffer> {
  let chunks: Uint8Array[] = [];
  let bufferedBytes = 0;
  for await (const chunk of content) {
    chunks.push(chunk);
    bufferedBytes += chunk.length;
    while (bufferedBytes > PART_SIZE_BYTES) {
      const buffer = Buffer.concat(chunks);
      yield buffer.subarray(0, PART_SIZE_BYTES);
      chunks = [buffer.subarray(PART_SIZE_BYTES)];
      bufferedBytes -= PART_SIZE_BYTES;
    }
  }
  yield Buffer.concat(chunks);
}

async function createMultipartUpload(client: S3Client, key: string): Promise<string> {
  const result = await client.fetchXml({ method: "POST", key, query: { uploads: "" } });
  return getXmlText(result, "UploadId");
}

function buildCompletionXml(etags: string[]): string {
  const parts = etags.map(
    (etag, index) => `<Part><PartNumber>${index + 1}</PartNumber><ETag>${etag}</ETag></Part>`,
  );
  return `<CompleteMultipartUpload>${parts.join("")}</CompleteMultipartUpload>`;
}

/** Uploads a stream of unknown length, holding one part in memory at a time. */
export async function uploadStream(client: S3Client, { key, content }: Upload): Promise<void> {
  const etags: string[] = [];
  let uploadId = "";
  try {
    for await (const body of splitIntoParts(content)) {
      const isOnlyPart = etags.length === 0 && body.length < PART_SIZE_BYTES;
      if (isOnlyPart) {
        await client.sendCommand({ method: "PUT", key, body });
        return;
      }
      uploadId ||= await createMultipartUpload(client, key);
      const query = { uploadId, partNumber: String(etags.length + 1) };
      etags.push(await client.sendCommand({ method: "PUT", key, query, body }));
    }
    const body = buildCompletionXml(etags);
    await client.fetchXml({ method: "POST", key, query: { uploadId }, body });
  } catch (error) {
    // If the store is down, `abortStaleUploads` frees the parts later.
    if (uploadId)
      await client.sendCommand({ method: "DELETE", key, query: { uploadId } }).catch(noop);
    throw error;
  }
}

/** Aborts up to 1,000 uploads that began before `cutoff`. */
export async function abortStaleUploads(client: S3Client, cutoff: Date): Promise<void> {
  const uploads = await client.fetchXml({ method: "GET", query: { uploads: "" } });
  for (const upload of uploads.getElementsByTagName("Upload")) {
    const target = {
      key: getXmlText(upload, "Key"),
      query: { uploadId: getXmlText(upload, "UploadId") },
    };
    const parts = await client.fetchXml({ method: "GET", ...target });
    // SeaweedFS leaves out Initiated.
    const startedAt = getXmlText(upload, "Initiated") || getXmlText(parts, "LastModified");
    if (new Date(startedAt) < cutoff) await client.sendCommand({ method: "DELETE", ...target });
  }
}
