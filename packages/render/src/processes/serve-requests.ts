import { exitWithParent } from "./exit-with-parent.ts";

/** The child's side of `startWorkerProcess`. An error in `handleRequest` crashes the process. */
export function serveRequests<Request>(
  handleRequest: (request: Request) => object | Promise<object>,
): void {
  exitWithParent();
  process.on("message", async (request: Request) => process.send?.(await handleRequest(request)));
  process.send?.("ready");
}
