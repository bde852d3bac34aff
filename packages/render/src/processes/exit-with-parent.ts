import { Worker } from "node:worker_threads";
import { getScratchDirectory } from "./worker-settings.ts";

const POLL_INTERVAL_MS = 500;

// Source text, so that the thread starts alike from TypeScript and from the production bundle.
const WATCHDOG_SOURCE = `
  const { rmSync } = require("node:fs");
  const { parentPort, workerData } = require("node:worker_threads");

  function terminateProcess() {
    try {
      rmSync(workerData.scratchDirectory, { recursive: true, force: true });
      // Throws unless this process leads a process group.
      process.kill(-process.pid, "SIGKILL");
    } finally {
      process.kill(process.pid, "SIGKILL");
    }
  }

  parentPort.on("message", terminateProcess);
  setInterval(() => {
    if (process.ppid !== workerData.parentPid) terminateProcess();
  }, ${POLL_INTERVAL_MS});
`;

/**
 * Ends this child process, and the programs that it runs, when its parent ends. A thread watches
 * for that, because a main thread that is busy decoding never sees the `disconnect` event.
 */
export function exitWithParent(): void {
  const workerData = { parentPid: process.ppid, scratchDirectory: getScratchDirectory() };
  const watchdog = new Worker(WATCHDOG_SOURCE, { eval: true, execArgv: [], workerData });
  function reportDisconnection(): void {
    watchdog.postMessage("disconnect", []);
  }
  if (process.connected) process.on("disconnect", reportDisconnection);
  else reportDisconnection();
}
