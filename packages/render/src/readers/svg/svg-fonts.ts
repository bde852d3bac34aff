import { writeFileSync } from "node:fs";
import path from "node:path";
import { getScratchDirectory } from "../../processes/worker-settings.ts";
import { getFontPath, SCRIPT_FAMILIES, TEXT_FAMILIES } from "../fonts.ts";

/** Every other missing family becomes Arimo. */
const FAMILIES_BY_SUBSTITUTE = {
  Arimo: ["sans-serif", "Arial", "Helvetica"],
  Tinos: ["serif", "Times", "Times New Roman", "Georgia", "Garamond", "Minion Pro"],
  Cousine: ["monospace", "Courier", "Courier New", "Menlo", "Consolas"],
  "DejaVu Sans": ["Verdana"],
};

export function listFontPaths(): string[] {
  return [false, true].flatMap((isBold) => [
    ...TEXT_FAMILIES.map((family) => getFontPath(family, { isBold })),
    ...TEXT_FAMILIES.map((family) => getFontPath(family, { isBold, isItalic: true })),
    ...SCRIPT_FAMILIES.map((family) => getFontPath(family, { isBold })),
    getFontPath("DejaVu Sans", { isBold }),
  ]);
}

/**
 * Points librsvg at the bundled fonts alone, so that every server draws text alike. It must run
 * before the process draws any text.
 */
export function configureSvgFonts(): void {
  const directories = listFontPaths().map(
    (fontPath) => `<dir><![CDATA[${path.dirname(fontPath)}]]></dir>`,
  );
  const aliases = Object.entries(FAMILIES_BY_SUBSTITUTE).flatMap(([substitute, families]) =>
    families.map(
      (family) =>
        `<alias binding="same"><family>${family}</family><prefer><family>${substitute}</family></prefer></alias>`,
    ),
  );
  const configuration = `<fontconfig>
    ${[...directories, ...aliases].join("\n")}
    <match><edit name="family" mode="append_last" binding="strong"><string>Arimo</string></edit></match>
    <cachedir><![CDATA[${getScratchDirectory()}]]></cachedir>
  </fontconfig>`;
  process.env.FONTCONFIG_FILE = path.join(getScratchDirectory(), "fonts.conf");
  process.env.PANGOCAIRO_BACKEND = "fontconfig";
  writeFileSync(process.env.FONTCONFIG_FILE, configuration);
}
