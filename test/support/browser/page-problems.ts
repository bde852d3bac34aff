import type { BrowserContext, ConsoleMessage } from "@playwright/test";

// Chromium logs every refused or failed request. Journeys provoke those, and assert on the screen.
function isExpectedRequestLog(message: ConsoleMessage) {
  if (message.text().includes("status of 500")) return false;
  const isFailedRequest = message.text().startsWith("Failed to load resource");
  return (
    (isFailedRequest && message.location().url.includes("/api/")) ||
    message.text().includes("net::ERR_INTERNET_DISCONNECTED") ||
    message.text().startsWith("WebSocket connection to")
  );
}

/** Collects uncaught exceptions, console errors and requests to any host but the server's. */
export function collectPageProblems(context: BrowserContext, serverUrl: string) {
  const problems: string[] = [];
  context.on("weberror", (webError) => problems.push(`Uncaught ${webError.error().stack}`));
  context.on("console", (message) => {
    if (message.type() !== "error" || isExpectedRequestLog(message)) return;
    problems.push(`Console error: ${message.text()} (${message.location().url})`);
  });
  context.on("request", (request) => {
    const { protocol, origin } = new URL(request.url());
    if (protocol.startsWith("http") && origin !== serverUrl) problems.push(`Request to ${origin}`);
  });
  return problems;
}
