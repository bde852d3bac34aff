import { createRenderer, type Renderer } from "@cropmark/render/renderer";
import { asyncNoop } from "es-toolkit";

/** Its processes stay warm for every test file of this worker, and exit with the worker. */
export const sharedRenderer: Renderer = {
  ...createRenderer({ processCount: 2 }),
  close: asyncNoop,
};
