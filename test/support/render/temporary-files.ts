import { randomUUID } from "node:crypto";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { afterAll } from "vitest";

/** The saved files are removed after the test file. */
export function setUpTemporaryFiles() {
  const directory = mkdtempSync(path.join(tmpdir(), "cropmark-test-"));
  afterAll(() => rmSync(directory, { recursive: true }));

  function saveFile(content: Uint8Array | string) {
    const filePath = path.join(directory, randomUUID());
    writeFileSync(filePath, content);
    return filePath;
  }

  return { saveFile };
}
