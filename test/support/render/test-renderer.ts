import type { Region } from "@cropmark/render/readers/reader";
import { createRenderer } from "@cropmark/render/renderer";
import { afterAll } from "vitest";
import { decodePicture } from "./picture.ts";
import { sharedRenderer } from "./shared-renderer.ts";
import { setUpTemporaryFiles } from "./temporary-files.ts";

/** A renderer that takes file contents instead of paths, and closes after the test file. */
export function setUpRenderer(options?: Parameters<typeof createRenderer>[0]) {
  const { saveFile } = setUpTemporaryFiles();
  const renderer = options ? createRenderer(options) : sharedRenderer;
  afterAll(() => renderer.close());

  async function renderPreview(content: Uint8Array | string, pageNumber = 1) {
    const input = { filePath: saveFile(content), pageNumber };
    const output = await renderer.renderPreview(input);
    const { fullSize } = output.info;

    /** Renders part of the page, by default at its full size. */
    async function renderTile(area: Partial<Region> & { left: number; top: number }) {
      const pageSize = { pageWidth: fullSize.width, pageHeight: fullSize.height };
      const region = { ...pageSize, width: 512, height: 512, ...area };
      const { image } = await renderer.renderTile({ ...input, region });
      return decodePicture(image);
    }

    return { ...output, picture: await decodePicture(output.preview), renderTile };
  }

  function comparePages(olderContent: Uint8Array, newerContent: Uint8Array) {
    const older = { filePath: saveFile(olderContent), pageNumber: 1 };
    const input = { filePath: saveFile(newerContent), pageNumber: 1, older };
    return renderer.comparePages(input);
  }

  return { renderPreview, comparePages };
}
