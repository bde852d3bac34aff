import { execFile } from "node:child_process";
import { mkdir, mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { promisify } from "node:util";

const ARCHIVE_PATH = "packages/app/public/extensions/cropmark-inkscape.zip";

const runProgram = promisify(execFile);

/** Unzips the built extension into a new Inkscape profile. */
export async function installExtension() {
  const directory = await mkdtemp(path.join(tmpdir(), "cropmark-inkscape-"));
  const profileDirectory = path.join(directory, "profile");
  const extensionsDirectory = path.join(profileDirectory, "extensions");
  const env = {
    ...process.env,
    INKSCAPE_PROFILE_DIR: profileDirectory,
    XDG_CONFIG_HOME: directory,
  };
  await mkdir(extensionsDirectory, { recursive: true });
  await runProgram("unzip", [ARCHIVE_PATH, "-d", extensionsDirectory]);

  return {
    directory,

    /** Has Inkscape apply "Send drawing", which reads its dialog's values from the preferences. */
    async sendFromInkscape(svgPath: string, values: Record<string, string>) {
      const attributes = Object.entries({ ...values, confirm: "0" }).map(
        ([name, value]) => `app.cropmark.send.${name}="${value}"`,
      );
      const preferences = `<inkscape><group id="extensions" ${attributes.join(" ")}/></inkscape>`;
      await writeFile(path.join(profileDirectory, "preferences.xml"), preferences);
      // An error opens a dialog that nobody closes, so the run has a timeout.
      const command = [
        "timeout",
        "120",
        "inkscape",
        "--batch-process",
        "--actions=app.cropmark.send.noprefs",
        svgPath,
      ];
      await runProgram("xvfb-run", ["--auto-servernum", ...command], { env });
    },

    /** Runs the script as Inkscape does, and returns the text that Inkscape would show in a dialog. */
    async runScript(svgPath: string, values: Record<string, string>) {
      const options = Object.entries(values).map(([name, value]) => `--${name}=${value}`);
      const scriptPath = path.join(extensionsDirectory, "cropmark/cropmark.mjs");
      const { stderr } = await runProgram(scriptPath, [...options, svgPath], {
        env: { ...env, DOCUMENT_PATH: svgPath },
      }).catch((error) => error);
      return stderr.trim();
    },

    remove: () => rm(directory, { recursive: true }),
  };
}
