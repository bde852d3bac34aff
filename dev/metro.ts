import { fork } from "node:child_process";
import type { Server as HttpServer } from "node:http";
import { createRequire } from "node:module";
import net from "node:net";
import { REALTIME_PATH } from "@cropmark/contract/realtime";
import type { RequestHandler } from "express";
import { createProxyMiddleware } from "http-proxy-middleware";
import { findFreePort } from "./free-port.ts";
import { waitUntil } from "./scenario/wait-until.ts";

interface Metro {
  /** Proxies to Metro, so that the app and the API share one origin. */
  webApp: RequestHandler;
  /** Proxies the WebSockets that fast refresh uses. */
  proxyUpgrades(httpServer: HttpServer): void;
  waitForBundle(): Promise<void>;
}

/** Starts Expo's development server. It ends with this process. */
export async function startMetro(publicUrl: string): Promise<Metro> {
  const port = await findFreePort();
  const metroUrl = `http://localhost:${port}`;
  process.loadEnvFile("scripts/expo.env");
  const expoPath = createRequire(import.meta.url).resolve("expo/bin/cli");
  const child = fork(expoPath, ["start", "--web", "--localhost", "--port", String(port)], {
    cwd: "packages/app",
    env: { ...process.env, EXPO_PACKAGER_PROXY_URL: publicUrl, EXPO_PUBLIC_SERVER_URL: publicUrl },
    execArgv: [],
    stdio: ["ignore", "ignore", "inherit", "ipc"],
  });
  process.once("exit", () => child.kill());

  // Expo refuses a request whose Origin is not its own.
  const proxy = createProxyMiddleware({ target: metroUrl, headers: { origin: metroUrl } });

  async function waitForBundle(): Promise<void> {
    const indexPage = await waitUntil("Metro to start", async () => {
      if (child.exitCode !== null) throw new Error(`Metro exited with code ${child.exitCode}`);
      const response = await fetch(metroUrl).catch(() => undefined);
      return response?.text();
    });
    const bundlePath = /<script src="([^"]+\.bundle[^"]*)"/.exec(indexPage)?.[1];
    if (!bundlePath) throw new Error(`Metro's index page names no bundle: ${indexPage}`);
    const response = await fetch(new URL(bundlePath, metroUrl));
    await response.arrayBuffer();
  }

  return {
    webApp(request, response, next) {
      // Fast refresh evaluates code, which the production policy forbids.
      response.removeHeader("Content-Security-Policy");
      return proxy(request, response, next);
    },
    proxyUpgrades(httpServer) {
      httpServer.on("upgrade", (request, socket, head) => {
        if (request.url?.startsWith(REALTIME_PATH) || !(socket instanceof net.Socket)) return;
        proxy.upgrade(request, socket, head);
      });
    },
    waitForBundle,
  };
}
