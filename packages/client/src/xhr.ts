import type { HttpRequest, HttpResponse, UploadProgress } from "./transport.ts";

interface XhrRequest extends HttpRequest {
  body?: XMLHttpRequestBodyInit;
  onProgress?: (progress: UploadProgress) => void;
}

/** Unlike `fetch`, XMLHttpRequest reports upload progress. */
export function sendWithXhr({
  method,
  url,
  headers,
  body,
  signal,
  onProgress,
}: XhrRequest): Promise<HttpResponse> {
  return new Promise((resolve, reject) => {
    const xhr = new XMLHttpRequest();
    xhr.open(method, url);
    for (const [name, value] of Object.entries(headers)) xhr.setRequestHeader(name, value);
    xhr.upload.addEventListener("progress", ({ loaded, total }) =>
      onProgress?.({ sentBytes: loaded, totalBytes: total }),
    );
    xhr.addEventListener("load", () => resolve({ status: xhr.status, body: xhr.responseText }));
    for (const eventType of ["error", "abort"]) {
      xhr.addEventListener(eventType, () => reject(new Error(`XMLHttpRequest ${eventType}`)));
    }
    signal.addEventListener("abort", () => xhr.abort());
    xhr.send(body);
  });
}
