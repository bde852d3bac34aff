import { rm } from "node:fs/promises";
import { build, type Plugin } from "esbuild";

const OUTPUT_DIRECTORY = "packages/server/dist";

// Workspace packages are TypeScript source, so they are bundled. All others load from node_modules.
const externalDependencies: Plugin = {
  name: "external-dependencies",
  setup(pluginBuild) {
    pluginBuild.onResolve({ filter: /^[^./]/ }, ({ path, kind }) =>
      kind === "entry-point" || path.startsWith("@cropmark/") ? undefined : { external: true },
    );
  },
};

await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
await build({
  entryPoints: ["packages/server/src/main.ts", "packages/render/src/pool/render-worker.ts"],
  entryNames: "[name]",
  outdir: OUTPUT_DIRECTORY,
  bundle: true,
  splitting: true,
  format: "esm",
  platform: "node",
  target: "node20",
  sourcemap: true,
  plugins: [externalDependencies],
  logLevel: "warning",
});
