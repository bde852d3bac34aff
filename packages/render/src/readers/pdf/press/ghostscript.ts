import { execFile, spawn } from "node:child_process";
import { once } from "node:events";
import path from "node:path";
import { PROCESS_MEMORY_LIMIT_BYTES, TASK_TIMEOUT_MS } from "../../../limits.ts";
import { getGhostscriptPath } from "../../../processes/worker-settings.ts";
import { RenderError } from "../../../render-error.ts";
import { getFontPath } from "../../fonts.ts";
import { POINTS_PER_INCH } from "../../page-geometry.ts";
import type { PageAddress, Region, Size } from "../../reader.ts";

export interface GhostscriptPage extends PageAddress {
  /** The output intent, into which colours that are not yet CMYK are separated. */
  profilePath: string | undefined;
  /** The CropBox after rotation, in user space units. */
  size: Size;
  /** False converts spot inks to process inks before they are drawn. */
  hasSpotPlates: boolean;
}

/** Earlier releases lack overprint simulation in their PDF interpreter. */
const MIN_MAJOR_VERSION = 10;

/** Lets a preview be drawn in one pass, which is faster than in bands. */
const MAX_BITMAP_BYTES = 100_000_000;

const VERSION_TIMEOUT_MS = 30_000;

export function isGhostscriptAvailable(ghostscriptPath: string): Promise<boolean> {
  return new Promise((resolve) => {
    execFile(ghostscriptPath, ["--version"], { timeout: VERSION_TIMEOUT_MS }, (error, version) =>
      resolve(!error && Number.parseInt(version) >= MIN_MAJOR_VERSION),
    );
  });
}

/** Source and output share the profile, so that CMYK values pass through and can overprint. */
function buildProfileArguments(profilePath: string | undefined): string[] {
  if (profilePath === undefined) return [];
  const options = ["-sOutputICCProfile", "-sDefaultCMYKProfile", "--permit-file-read"];
  return options.map((option) => `${option}=${profilePath}`);
}

function buildArguments(page: GhostscriptPage, region: Region): string[] {
  const scaleX = region.pageWidth / page.size.width;
  const scaleY = region.pageHeight / page.size.height;
  const offsetX = -region.left / scaleX;
  const offsetY = -(region.pageHeight - region.top - region.height) / scaleY;
  const cjkFontPath = getFontPath("Noto Sans SC");
  return [
    ["-q", "-dSAFER", "-dBATCH", "-dNOPAUSE", `-K${PROCESS_MEMORY_LIMIT_BYTES / 1024 - 1}`],
    ["-sDEVICE=pamcmyk32", "-sOutputFile=-", "-sstdout=%stderr", `-dMaxBitmap=${MAX_BITMAP_BYTES}`],
    [`-dOverprint=${page.hasSpotPlates ? "/simulate" : "/enable"}`],
    buildProfileArguments(page.profilePath),
    ["-dUseCropBox", "-dNoUserUnit", "-dPrinted=false"],
    [`-dFirstPage=${page.pageNumber}`, `-dLastPage=${page.pageNumber}`],
    [`-r${scaleX * POINTS_PER_INCH}x${scaleY * POINTS_PER_INCH}`],
    [`-g${region.width}x${region.height}`, "-dFIXEDMEDIA"],
    [`-sCIDFSubstPath=${path.dirname(cjkFontPath)}${path.sep}`],
    [`-sCIDFSubstFont=${path.basename(cjkFontPath)}`, `--permit-file-read=${cjkFontPath}`],
    [`-sInputFile=${page.filePath}`, `--permit-file-read=${page.filePath}`],
    ["-c", `<< /Install { ${offsetX} ${offsetY} translate } >> setpagedevice`],
    // Unlike a file argument, runpdf never executes the input as PostScript.
    ["InputFile (r) file runpdf"],
  ].flat();
}

/** Streams `region` with overprint simulated, as a PAM image of 8-bit CMYK. */
export async function* streamSeparations(
  page: GhostscriptPage,
  region: Region,
): AsyncGenerator<Buffer> {
  const child = spawn(getGhostscriptPath(), buildArguments(page, region), {
    stdio: ["ignore", "pipe", "ignore"],
    timeout: TASK_TIMEOUT_MS,
    killSignal: "SIGKILL",
  });
  await once(child, "spawn");
  const closed = once(child, "close");
  yield* child.stdout;
  const [exitCode, signal] = await closed;
  if (exitCode !== 0) {
    throw new RenderError("crashed", `Ghostscript ended with ${signal ?? `exit code ${exitCode}`}`);
  }
}
