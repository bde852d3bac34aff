import type { HttpResponse, UploadRequest } from "@cropmark/client/transport";
import { sendWithXhr } from "@cropmark/client/xhr";

export async function uploadFile({
  fields,
  file,
  ...request
}: UploadRequest): Promise<HttpResponse> {
  if (typeof file.source === "string") throw new TypeError("file.source must be a Blob");

  const body = new FormData();
  for (const [name, value] of Object.entries(fields)) body.append(name, value);
  body.append("file", file.source, file.name);
  return sendWithXhr({ ...request, body });
}
