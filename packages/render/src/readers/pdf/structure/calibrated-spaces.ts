// PDFium draws CalRGB as if it were sRGB, and Ghostscript tints it unless its white point is D50.
// Both honour the equivalent ICC profile.
import { PdfDict, PdfName, PdfNumber, type PdfArray } from "@libpdf/core";
import { createCalibratedProfile } from "../../../color/rgb-profile.ts";
import { readName, readNumbers, type PageContent } from "./pdf-objects.ts";

interface CalibratedSpace {
  definition: PdfArray;
  parameters: PdfDict;
}

export function listCalibratedSpaces({ colorSpaces, resolve }: PageContent): CalibratedSpace[] {
  return colorSpaces.flatMap((definition) => {
    if (readName(definition.at(0, resolve)) !== "CalRGB") return [];
    const parameters = definition.at(1, resolve);
    return parameters instanceof PdfDict && parameters.has("Matrix")
      ? { definition, parameters }
      : [];
  });
}

export function convertCalibratedSpaces(content: PageContent): void {
  const { document, resolve } = content;
  for (const { definition, parameters } of listCalibratedSpaces(content)) {
    const profile = createCalibratedProfile({
      colorants: readNumbers(parameters.getArray("Matrix", resolve)),
      whitePoint: readNumbers(parameters.getArray("WhitePoint", resolve)),
      gamma: readNumbers(parameters.getArray("Gamma", resolve))[0] ?? 1,
    });
    definition.set(0, PdfName.of("ICCBased"));
    definition.set(1, document.createStream({ N: PdfNumber.of(3) }, profile));
  }
}
