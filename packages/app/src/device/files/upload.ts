import type { HttpResponse, UploadRequest } from "@cropmark/client/transport";
import { File, UploadType } from "expo-file-system";

/** Streams the file from disk, because `fetch` would hold all of it in memory. */
export async function uploadFile(request: UploadRequest): Promise<HttpResponse> {
  const { method, url, headers, fields, file, signal, onProgress } = request;
  if (typeof file.source !== "string") throw new TypeError("file.source must be a file URI");

  return new File(file.source).upload(url, {
    httpMethod: method === "PUT" ? "PUT" : "POST",
    uploadType: UploadType.MULTIPART,
    fieldName: "file",
    mimeType: file.mimeType ?? undefined,
    parameters: fields,
    headers,
    signal,
    onProgress: ({ bytesSent, totalBytes }) => onProgress({ sentBytes: bytesSent, totalBytes }),
  });
}
