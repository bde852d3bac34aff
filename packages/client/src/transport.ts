export interface HttpRequest {
  method: string;
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
}

export interface HttpResponse {
  status: number;
  body: string;
}

export interface UploadFile {
  name: string;
  mimeType?: string | null;
  /** The bytes in a browser, or the file's `file://` URI on a phone. */
  source: Blob | string;
}

export interface UploadProgress {
  sentBytes: number;
  totalBytes: number;
}

export interface UploadRequest extends HttpRequest {
  /** Multipart fields, sent before the `file` part. */
  fields: Record<string, string>;
  file: UploadFile;
  onProgress: (progress: UploadProgress) => void;
}

/** Both methods resolve for any HTTP status, and reject when no response arrives. */
export interface Transport {
  send: (request: HttpRequest & { body?: string }) => Promise<HttpResponse>;
  upload: (request: UploadRequest) => Promise<HttpResponse>;
}

export async function sendWithFetch({
  url,
  ...init
}: HttpRequest & { body?: BodyInit }): Promise<HttpResponse> {
  const response = await fetch(url, init);
  return { status: response.status, body: await response.text() };
}
