import { exitWithParent } from "./exit-with-parent.ts";

function sendToParent(message: object | string): void {
  // Sending fails only when the parent has ended, which `exitWithParent` handles.
  process.send?.(message, undefined, undefined, () => {});
}

/** The child's side of `startWorkerProcess`. An error in `handleRequest` crashes the process. */
export function serveRequests<Request>(
  handleRequest: (request: Request) => object | Promise<object>,
): void {
  exitWithParent();
  process.on("message", async (request: Request) => sendToParent(await handleRequest(request)));
  sendToParent("ready");
}
