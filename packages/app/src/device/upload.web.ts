import type { HttpResponse, UploadRequest } from "@cropmark/client/transport";

/** Uses XMLHttpRequest, because `fetch` reports no upload progress. */
export async function uploadFile(request: UploadRequest): Promise<HttpResponse> {
  const { method, url, headers, fields, file, signal, onProgress } = request;
  if (typeof file.source === "string") throw new TypeError("file.source must be a Blob");

  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  form.append("file", file.source, file.name);

  return new Promise((resolve, reject) => {
    const xhr = new XMLHttpRequest();
    xhr.open(method, url);
    for (const [name, value] of Object.entries(headers)) xhr.setRequestHeader(name, value);
    xhr.upload.addEventListener("progress", ({ loaded, total }) =>
      onProgress({ sentBytes: loaded, totalBytes: total }),
    );
    xhr.addEventListener("loadend", () => {
      if (xhr.status === 0) reject(new Error("XMLHttpRequest ended without a response"));
      else resolve({ status: xhr.status, body: xhr.responseText });
    });
    signal.addEventListener("abort", () => xhr.abort());
    xhr.send(form);
  });
}
