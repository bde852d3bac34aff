import { hash } from "node:crypto";
import { readdir, readFile } from "node:fs/promises";
import path from "node:path";
import { build } from "esbuild";

const APP_DIRECTORY = path.join(import.meta.dirname, "../packages/app");
const WEB_DIRECTORY = path.join(APP_DIRECTORY, "dist");
const PRECACHED_FILE_PATTERN =
  /^(index\.html|manifest\.webmanifest|icons\/.+|_expo\/.+\.(js|css))$/;

const fileNames = await readdir(WEB_DIRECTORY, { recursive: true });
const precacheEntries = await Promise.all(
  fileNames
    .map((fileName) => fileName.replaceAll(path.sep, "/"))
    .filter((fileName) => PRECACHED_FILE_PATTERN.test(fileName))
    .map(async (fileName) => ({
      url: `/${fileName}`,
      // A bundle's name holds its hash. Without a revision, Workbox copies it from the HTTP cache.
      revision: fileName.startsWith("_expo/")
        ? null
        : hash("sha256", await readFile(path.join(WEB_DIRECTORY, fileName))),
    })),
);

await build({
  entryPoints: [path.join(APP_DIRECTORY, "service-worker.ts")],
  outdir: WEB_DIRECTORY,
  bundle: true,
  minify: true,
  define: { PRECACHE_ENTRIES: JSON.stringify(precacheEntries) },
});
