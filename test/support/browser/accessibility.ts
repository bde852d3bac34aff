import { readFileSync } from "node:fs";
import { createRequire } from "node:module";
import { expect, type Page } from "@playwright/test";

const WCAG_22_AA_TAGS = ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa", "wcag22aa"];

const axeSource = readFileSync(
  createRequire(import.meta.url).resolve("axe-core/axe.min.js"),
  "utf8",
);

function listViolations(page: Page) {
  // By default axe also describes every element that passes, which is slow.
  const options = { runOnly: WCAG_22_AA_TAGS, resultTypes: ["violations"], selectors: false };
  return page.evaluate(async (runOptions) => {
    // The screen behind a modal is dimmed and inactive, which WCAG exempts.
    const topModal = [...document.querySelectorAll("[aria-modal=true]")].at(-1);
    const { violations } = await globalThis.axe.run(topModal ?? document, runOptions);
    return violations.flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html.slice(0, 200)}\n${node.failureSummary}`),
    );
  }, options);
}

/** Checks a screen in the middle of a journey. The fixtures check the one on which it ends. */
export async function expectAccessible(page: Page) {
  for (const frame of page.frames()) {
    if (!(await frame.evaluate(() => "axe" in globalThis))) await frame.evaluate(axeSource);
  }
  // Text that is still fading in fails the contrast rule.
  await expect.poll(() => listViolations(page), { intervals: [300, 1000] }).toEqual([]);
}
