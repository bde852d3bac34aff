import type { Page } from "@playwright/test";
import { strFromU8, unzipSync } from "fflate";
import { installFigma } from "./figma.ts";
import { installUxp } from "./uxp.ts";

/** Downloads an archive as the app offers it, and returns a reader of its text files. */
async function downloadArchive(page: Page, archiveName: string) {
  const files = unzipSync(await (await page.request.get(`/extensions/${archiveName}`)).body());
  return (filePath: string) => strFromU8(files[filePath]);
}

/** Starts a built panel in a stand-in for its host. Starting it again keeps the host's storage. */
export async function startPanel(page: Page, hostName: "figma" | "photoshop" | "indesign") {
  const isFigma = hostName === "figma";
  const readFile = await downloadArchive(page, `cropmark-${hostName}.${isFigma ? "zip" : "ccx"}`);
  const manifest = JSON.parse(readFile("manifest.json"));
  await page.setViewportSize({ width: 320, height: 600 });
  await page.evaluate(
    () => (globalThis.hostState ??= { storage: new Map(), pluginData: new Map(), openedUrls: [] }),
  );

  if (isFigma) {
    await page.setContent('<html lang="en"><title>Figma</title><body style="margin: 0">');
    await page.evaluate(installFigma, readFile(manifest.ui));
    await page.addScriptTag({ content: readFile(manifest.main) });
    return page.frameLocator("iframe").locator("body");
  }
  await page.setContent(readFile(manifest.main));
  await page.evaluate(installUxp, manifest);
  await page.addScriptTag({ content: readFile(await page.locator("script").getAttribute("src")) });
  return page.locator("body");
}

/** Opens a document in the stand-in, or in Figma selects a frame, that exports as `content`. */
export function openDocument(page: Page, name: string, content: Uint8Array) {
  return page.evaluate((document) => void (globalThis.hostState.document = document), {
    name,
    content: new Uint8Array(content),
  });
}

export function getOpenedUrls(page: Page) {
  return page.evaluate(() => globalThis.hostState.openedUrls);
}
