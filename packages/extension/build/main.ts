// Writes one installable archive for each design tool, where the web app serves it from.
import { mkdir, readdir, readFile, writeFile } from "node:fs/promises";
import path from "node:path";
import { build, type BuildOptions } from "esbuild";
import { zipSync, type Zippable } from "fflate";
import { createUxpManifest, figmaManifest, type UXP_HOSTS } from "./manifests.ts";

const SOURCE_DIRECTORY = path.join(import.meta.dirname, "../src");
const OUTPUT_DIRECTORY = path.join(import.meta.dirname, "../../app/public/extensions");

const ZIP_OS_UNIX = 3;

/** File contents by their path in the archive. */
type ArchiveFiles = Record<string, string>;

function readSource(filePath: string): Promise<string> {
  return readFile(path.join(SOURCE_DIRECTORY, filePath), "utf8");
}

async function bundleScript(entryPath: string, options: BuildOptions = {}): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [path.join(SOURCE_DIRECTORY, entryPath)],
    bundle: true,
    minify: true,
    target: "es2020",
    ...options,
    write: false,
  });
  return outputFiles.map(({ text }) => text).join("");
}

async function createPanelHtml(scriptElement: string): Promise<string> {
  const head = `<meta charset="utf-8"><title>Cropmark</title><style>${await readSource("panel/panel.css")}</style>`;
  return `<!doctype html><html lang="en"><head>${head}</head><body>${scriptElement}</body></html>`;
}

async function buildFigmaFiles(): Promise<ArchiveFiles> {
  return {
    "manifest.json": JSON.stringify(figmaManifest, null, 2),
    // The sandbox's JavaScript engine rejects newer syntax.
    "sandbox.js": await bundleScript("figma/sandbox.ts", { target: "es2017" }),
    // Figma loads this one file, so the script is inline.
    "index.html": await createPanelHtml(`<script>${await bundleScript("figma/main.ts")}</script>`),
  };
}

async function buildUxpFiles(hostName: keyof typeof UXP_HOSTS): Promise<ArchiveFiles> {
  return {
    "manifest.json": JSON.stringify(createUxpManifest(hostName), null, 2),
    "panel.js": await bundleScript(`uxp/${hostName}.ts`, { external: ["uxp", hostName] }),
    "index.html": await createPanelHtml('<script src="panel.js"></script>'),
  };
}

async function buildInkscapeFiles(): Promise<ArchiveFiles> {
  const files: ArchiveFiles = {
    "cropmark/cropmark.mjs": await bundleScript("inkscape/main.ts", {
      platform: "node",
      format: "esm",
      target: "node20",
    }),
  };
  for (const fileName of await readdir(path.join(SOURCE_DIRECTORY, "inkscape"))) {
    if (fileName.endsWith(".inx"))
      files[`cropmark/${fileName}`] = await readSource(`inkscape/${fileName}`);
  }
  return files;
}

function writeArchive(archiveName: string, files: ArchiveFiles): Promise<void> {
  const entries: Zippable = {};
  for (const [filePath, text] of Object.entries(files)) {
    const fileMode = text.startsWith("#!") ? 0o100755 : 0o100644;
    entries[filePath] = [Buffer.from(text), { os: ZIP_OS_UNIX, attrs: fileMode << 16 }];
  }
  return writeFile(path.join(OUTPUT_DIRECTORY, archiveName), zipSync(entries));
}

await mkdir(OUTPUT_DIRECTORY, { recursive: true });
await writeArchive("cropmark-figma.zip", await buildFigmaFiles());
await writeArchive("cropmark-photoshop.ccx", await buildUxpFiles("photoshop"));
await writeArchive("cropmark-indesign.ccx", await buildUxpFiles("indesign"));
await writeArchive("cropmark-inkscape.zip", await buildInkscapeFiles());
