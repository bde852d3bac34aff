import { createRequire } from "node:module";

/** The path of a data file in an npm package, from source and from the production bundle alike. */
export function resolvePackageFile(specifier: string): string {
  return createRequire(import.meta.url).resolve(specifier);
}
