import { randomUUID } from "node:crypto";
import { writeFileSync } from "node:fs";
import path from "node:path";
import { getScratchDirectory } from "./worker-settings.ts";

/** Gives the path of a new file, which the caller removes. */
export function writeScratchFile(content: Uint8Array): string {
  const filePath = path.join(getScratchDirectory(), randomUUID());
  writeFileSync(filePath, content);
  return filePath;
}
