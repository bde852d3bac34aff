// Ghostscript's overprint simulation draws a spot ink as white unless it has learnt the ink's
// colour. It learns none inside a tiling pattern, and a wrong one from a DeviceN space whose colour
// is carried by `None` components, as in a placed Photoshop monotone.
import { PdfArray, PdfDict } from "@libpdf/core";
import { RenderError } from "../../../render-error.ts";
import {
  getContentStreams,
  listValues,
  readName,
  type PageContent,
  type Resolver,
} from "../structure/pdf-objects.ts";

interface SpotSpace {
  definition: PdfArray;
  inkNames: string[];
  /** Whether the space tells the colour of each ink on its own. */
  definesInks: boolean;
}

/**
 * - `separate`: each spot ink gets a plate.
 * - `declare`: the same, in a copy of the page that `declareSpotInks` has edited.
 * - `convert`: spot inks become process inks, which still overprint.
 */
type SpotHandling = "separate" | "declare" | "convert";

const NON_SPOT_NAMES = new Set(["Cyan", "Magenta", "Yellow", "Black", "All", "None"]);
const TILING_PATTERN_TYPE = 1;

function listColorantNames(definition: PdfArray, resolve: Resolver): string[] {
  const [family, colorants] = listValues(definition, resolve);
  if (readName(family) === "Separation") return [readName(colorants)];
  return readName(family) === "DeviceN" ? listValues(colorants, resolve).map(readName) : [];
}

function listSpotSpaces({ colorSpaces, resolve }: PageContent): SpotSpace[] {
  return colorSpaces.flatMap((definition) => {
    const names = listColorantNames(definition, resolve);
    const inkNames = names.filter((name) => !NON_SPOT_NAMES.has(name));
    if (inkNames.length === 0) return [];
    const attributes = definition.at(4, resolve);
    const hasColorants = attributes instanceof PdfDict && attributes.has("Colorants");
    return { definition, inkNames, definesInks: hasColorants || !names.includes("None") };
  });
}

export function selectSpotHandling(content: PageContent): SpotHandling {
  const spaces = listSpotSpaces(content);
  const definedNames = new Set(
    spaces.flatMap((space) => (space.definesInks ? space.inkNames : [])),
  );
  const undefinedName = spaces
    .flatMap((space) => space.inkNames)
    .find((name) => !definedNames.has(name));
  if (undefinedName !== undefined) {
    if (definedNames.size === 0) return "convert";
    // Converting would make the other spot inks knock out where they overprint.
    throw new RenderError("undefined_spot_color", `The ink ${undefinedName} has no colour`);
  }
  const hasTilingPattern = content.objects.some(
    (object) => object.getNumber("PatternType", content.resolve)?.value === TILING_PATTERN_TYPE,
  );
  return spaces.some((space) => hasTilingPattern || !space.definesInks) ? "declare" : "separate";
}

/** Selects each defining colour space once before the page's own content, and paints nothing. */
export function declareSpotInks(content: PageContent): void {
  const { document, page, resolve } = content;
  const resources = page.getResources();
  const namedSpaces = new PdfDict(resources.getDict("ColorSpace", resolve));
  const definingSpaces = listSpotSpaces(content).filter((space) => space.definesInks);
  let operators = "";
  for (const [index, { definition }] of definingSpaces.entries()) {
    namedSpaces.set(`DeclaredInk${index}`, definition);
    operators += `q /DeclaredInk${index} cs Q\n`;
  }
  resources.set("ColorSpace", namedSpaces);
  const declarations = document.createStream({}, Buffer.from(operators));
  page.dict.set("Contents", PdfArray.of(declarations, ...getContentStreams(content)));
}
