import { describe, expect, test } from "vitest";
import { createPng } from "../../../test/support/artwork.ts";
import { buildPdf, createEndlessPage } from "../../../test/support/render/pdf-files.ts";
import { setUpRenderer } from "../../../test/support/render/test-renderer.ts";
import { RenderError } from "./render-error.ts";
import { createRenderer } from "./renderer.ts";

const endlessPdf = await buildPdf({ pages: [createEndlessPage()] });

describe("a page that exceeds the timeout", () => {
  const { renderPreview } = setUpRenderer({ processCount: 1, timeoutMs: 5_000 });

  test("fails alone, and the next file renders in a new process", async () => {
    const png = await createPng();

    const results = await Promise.allSettled([renderPreview(endlessPdf), renderPreview(png)]);

    expect(results).toMatchObject([{ reason: { code: "timeout" } }, { value: { pageCount: 1 } }]);
  });
});

describe("a page that exceeds the memory limit", () => {
  const { renderPreview } = setUpRenderer({ memoryLimitBytes: 1024 });

  test("fails with that cause", async () => {
    await expect(renderPreview(endlessPdf)).rejects.toMatchObject({ code: "out_of_memory" });
  });
});

test("a file that cannot be read is not reported as damaged", async () => {
  const renderer = createRenderer();
  const input = { filePath: `${import.meta.dirname}/missing`, pageNumber: 1 };

  const rendering = renderer.renderPreview(input).finally(renderer.close);

  await expect(rendering).rejects.not.toBeInstanceOf(RenderError);
});
