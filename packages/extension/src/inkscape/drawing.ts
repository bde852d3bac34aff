import { execFile } from "node:child_process";
import path from "node:path";
import { promisify } from "node:util";
import { UserError } from "../core/errors.ts";
import type { HostDocument } from "../core/host.ts";
import { t } from "../core/wording.ts";

/** A PDF carries the fonts, flowed text and linked pictures that the server lacks for an SVG. */
async function exportPdf(svgPath: string): Promise<ArrayBuffer> {
  const { stdout } = await promisify(execFile)(
    process.env.INKSCAPE_COMMAND ?? "inkscape",
    ["--export-type=pdf", "--export-dpi=300", "--export-filename=-", svgPath],
    // SELF_CALL keeps the new process from handing its work to the running Inkscape.
    { encoding: "buffer", maxBuffer: Infinity, env: { ...process.env, SELF_CALL: "true" } },
  );
  if (stdout.length === 0) throw new Error(`Inkscape exported no PDF for ${svgPath}`);
  return new Uint8Array(stdout).buffer;
}

export function getDrawing(svgPath: string): HostDocument {
  const documentPath = process.env.DOCUMENT_PATH;
  if (!documentPath) throw new UserError(t("inkscape.notSaved"));
  return {
    key: documentPath,
    name: path.parse(documentPath).name,
    exportFormat: "pdf",
    exportContent: () => exportPdf(svgPath),
  };
}
