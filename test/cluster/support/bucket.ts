import { randomUUID } from "node:crypto";
import http from "node:http";
import { createProxyMiddleware } from "http-proxy-middleware";
import { inject } from "vitest";
import { listenOnFreePort } from "../../../dev/free-port.ts";
import { putS3Resource, S3_CREDENTIALS } from "./s3-requests.ts";

// MinIO's reply when its drives are full.
const FULL_REPLY = { status: 507, body: "<Error><Code>XMinioStorageFull</Code></Error>" };

type StoreState = "available" | "stopped" | "full";

/** Creates a SeaweedFS bucket, behind a proxy through which a test stops or fills the store. */
export async function startBucket() {
  const [storeUrl, name] = [inject("storeUrl"), randomUUID()];
  await putS3Resource(`${storeUrl}/${name}`);
  const forwardRequest = createProxyMiddleware({ target: storeUrl });
  let state: StoreState = "available";
  const server = http.createServer((request, response) => {
    if (state === "stopped") {
      request.socket.destroy();
    } else if (state === "full" && request.method === "PUT") {
      request.resume().on("end", () => response.writeHead(FULL_REPLY.status).end(FULL_REPLY.body));
    } else {
      void forwardRequest(request, response);
    }
  });

  return {
    variables: {
      S3_URL: `http://127.0.0.1:${await listenOnFreePort(server)}/${name}`,
      S3_ACCESS_KEY_ID: S3_CREDENTIALS.accessKeyId,
      S3_SECRET_ACCESS_KEY: S3_CREDENTIALS.secretAccessKey,
    },
    setState(nextState: StoreState) {
      state = nextState;
      if (state === "stopped") server.closeAllConnections();
    },
    stop: () => server.close().closeAllConnections(),
  };
}
