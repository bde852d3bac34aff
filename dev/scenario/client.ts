import { randomUUID } from "node:crypto";
import { openAsBlob } from "node:fs";
import { createApiClient, type ApiClient } from "@cropmark/client/api-client";
import { sendWithFetch, type Transport } from "@cropmark/client/transport";

const fetchTransport: Transport = {
  send: sendWithFetch,
  async upload({ fields, file, ...request }) {
    const { source, name: fileName } = file;
    const body = new FormData();
    for (const [name, value] of Object.entries(fields)) body.append(name, value);
    body.append("file", source instanceof Blob ? source : await openAsBlob(source), fileName);
    return sendWithFetch({ ...request, body });
  },
};

/** The typed API client for Node. An upload's `source` is a Blob or a file path. */
export function createNodeClient(serverUrl: string, token: string | null = null): ApiClient {
  return createApiClient({
    serverUrl,
    transport: fetchTransport,
    createId: randomUUID,
    credentials: { getToken: () => token },
  });
}
