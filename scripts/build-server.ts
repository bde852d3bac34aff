import { rm } from "node:fs/promises";
import path from "node:path";
import { build, type Plugin } from "esbuild";

const OUTPUT_DIRECTORY = "packages/server/dist";
const UNHOISTED_PATH_PATTERN = /^\.\.\/\.\.\/\w+\/node_modules\//;

// Workspace packages are TypeScript source, so they are bundled. All others load from node_modules.
const externalDependencies: Plugin = {
  name: "external-dependencies",
  setup(pluginBuild) {
    pluginBuild.onResolve(
      { filter: /^[^./]/ },
      async ({ path: name, kind, resolveDir, pluginData }) => {
        if (pluginData || kind === "entry-point" || name.startsWith("@cropmark/")) return undefined;
        const resolved = await pluginBuild.resolve(name, { kind, resolveDir, pluginData: true });
        const relativePath = path
          .relative(OUTPUT_DIRECTORY, resolved.path)
          .replaceAll(path.sep, "/");
        // By name alone, the output cannot reach another workspace package's own node_modules.
        return {
          external: true,
          path: UNHOISTED_PATH_PATTERN.test(relativePath) ? relativePath : name,
        };
      },
    );
  },
};

await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
await build({
  entryPoints: [
    "packages/server/src/main.ts",
    "packages/server/src/**/*-worker.ts",
    "packages/render/src/pool/render-worker.ts",
  ],
  entryNames: "[name]",
  outdir: OUTPUT_DIRECTORY,
  bundle: true,
  splitting: true,
  format: "esm",
  platform: "node",
  target: "node20",
  // Leaves out the `module` condition, which Node does not know.
  conditions: [],
  sourcemap: true,
  plugins: [externalDependencies],
  logLevel: "warning",
});
