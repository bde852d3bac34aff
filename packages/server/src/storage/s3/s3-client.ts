import { DOMParser, type Document, type Element } from "@xmldom/xmldom";
import { AwsV4Signer } from "aws4fetch";
import { retry } from "es-toolkit";
import { Agent, type Dispatcher, request } from "undici";
import { StorageFullError, StorageUnavailableError } from "../storage.ts";
import type { S3Settings } from "./s3-settings.ts";

const TIMEOUTS_MS = { connectTimeout: 5_000, headersTimeout: 30_000, bodyTimeout: 30_000 };
const RETRY_COUNT = 2;
const RETRY_DELAY_MS = 200;
const INSUFFICIENT_STORAGE_STATUS = 507;

interface S3Request {
  method: "GET" | "PUT" | "POST" | "DELETE";
  /** Left out to address the bucket. */
  key?: string;
  query?: Record<string, string>;
  body?: Uint8Array | string;
}

export interface S3Client {
  /** The caller consumes the response's body. */
  sendRequest(request: S3Request): Promise<Dispatcher.ResponseData>;
  /** For a request whose response has no body. Gives the ETag header. */
  sendCommand(request: S3Request): Promise<string>;
  fetchXml(request: S3Request): Promise<Document>;
}

export function getXmlText(parent: Document | Element, tagName: string): string {
  return parent.getElementsByTagName(tagName).item(0)?.textContent ?? "";
}

// A proxy in front of the store may answer with HTML, so the body is not parsed as XML.
function createResponseError(status: number, body: string): Error {
  const code = /<Code>(\w+)<\/Code>/.exec(body)?.[1] ?? "";
  const message = `The S3 store answered ${status} ${code}`.trim();
  if (status === INSUFFICIENT_STORAGE_STATUS || code.endsWith("QuotaExceeded")) {
    return new StorageFullError(message);
  }
  if (status >= 500 || status === 429) return new StorageUnavailableError(message);
  return Object.assign(new Error(message), { code });
}

function rethrowAsUnavailable(cause: unknown): never {
  throw new StorageUnavailableError(`The S3 store is unreachable: ${cause}`, { cause });
}

export function createS3Client(settings: S3Settings): S3Client {
  const { bucketUrl, accessKeyId, secretAccessKey, region } = settings;
  const signerOptions = { accessKeyId, secretAccessKey, region, service: "s3", cache: new Map() };
  const dispatcher = new Agent(TIMEOUTS_MS);

  async function sendOnce(s3Request: S3Request): Promise<Dispatcher.ResponseData> {
    const { method, key = "", query, body } = s3Request;
    const url = `${bucketUrl}/${key}?${new URLSearchParams(query)}`;
    const { headers } = await new AwsV4Signer({ ...signerOptions, method, url }).sign();
    const response = await request(url, { method, headers, body, dispatcher }).catch(
      rethrowAsUnavailable,
    );
    if (response.statusCode < 300) return response;
    const errorBody = await response.body.text().catch(rethrowAsUnavailable);
    throw createResponseError(response.statusCode, errorBody);
  }

  // A healthy store fails a small share of requests, and expects its clients to repeat them.
  function sendRequest(s3Request: S3Request): Promise<Dispatcher.ResponseData> {
    return retry(() => sendOnce(s3Request), {
      retries: RETRY_COUNT,
      delay: RETRY_DELAY_MS,
      shouldRetry: (error) => error instanceof StorageUnavailableError,
    });
  }

  async function sendCommand(s3Request: S3Request): Promise<string> {
    const { headers, body } = await sendRequest(s3Request);
    await body.dump();
    return String(headers.etag);
  }

  async function fetchXml(s3Request: S3Request): Promise<Document> {
    const { body } = await sendRequest(s3Request);
    const text = await body.text().catch(rethrowAsUnavailable);
    const document = new DOMParser().parseFromString(text.trim(), "text/xml");
    // CompleteMultipartUpload sends its 200 status before it knows the outcome.
    if (document.documentElement?.tagName === "Error") throw createResponseError(500, text);
    return document;
  }

  return { sendRequest, sendCommand, fetchXml };
}
