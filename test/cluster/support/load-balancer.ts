import http from "node:http";
import { createProxyMiddleware } from "http-proxy-middleware";
import { listenOnFreePort } from "../../../dev/free-port.ts";

/** Sends each request and each socket to the next of `getTargetUrls()`, with no stickiness. */
export async function startLoadBalancer(getTargetUrls: () => string[]) {
  let requestCount = 0;
  const proxy = createProxyMiddleware({
    xfwd: true,
    router() {
      const urls = getTargetUrls();
      return urls[requestCount++ % urls.length];
    },
  });
  const server = http.createServer(proxy).on("upgrade", proxy.upgrade);
  return {
    url: `http://127.0.0.1:${await listenOnFreePort(server)}`,
    stop: () => server.close().closeAllConnections(),
  };
}
