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

/** The bytes in a browser, or the file's `file://` URI on a phone. */
export type FileSource = Blob | string;

export interface UploadFile<Source = FileSource> {
  name: string;
  mimeType?: string | null;
  source: Source;
}

export interface UploadProgress {
  sentBytes: number;
  totalBytes: number;
}

export interface UploadRequest<Source = FileSource> extends HttpRequest {
  /** Multipart fields, sent before the `file` part. */
  fields: Record<string, string>;
  file: UploadFile<Source>;
  onProgress: (progress: UploadProgress) => void;
}

/** Both methods resolve for any HTTP status, and reject when no response arrives. */
export interface Transport<Source = FileSource> {
  send: (request: HttpRequest & { body?: string }) => Promise<HttpResponse>;
  upload: (request: UploadRequest<Source>) => Promise<HttpResponse>;
}

export async function sendWithFetch({
  url,
  ...init
}: HttpRequest & { body?: BodyInit }): Promise<HttpResponse> {
  const response = await fetch(url, init);
  return { status: response.status, body: await response.text() };
}
