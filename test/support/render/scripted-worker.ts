// A worker process whose request names what it does.
import { getHeapStatistics } from "node:v8";
import { serveRequests } from "@cropmark/render/processes/serve-requests";

const actions = {
  describeProcess: () => ({
    env: { ...process.env },
    heapLimitBytes: getHeapStatistics().heap_size_limit,
  }),
  hang: () => Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0),
  exit: () => process.exit(1),
};

serveRequests(({ action }) => actions[action]());
