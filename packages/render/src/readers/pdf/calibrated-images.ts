// PDFium draws a CalRGB image as if it were sRGB, but honours the equivalent ICC profile.
import { PDF, PdfArray, PdfDict, PdfName, PdfNumber, type PdfObject } from "@libpdf/core";
import { createCalibratedProfile } from "../../color/rgb-profile.ts";
import { collectPageContent, type PageContent, type Resolver } from "./pdf-objects.ts";

interface CalibratedSpace {
  definition: PdfArray;
  parameters: PdfDict;
}

function findCalibratedSpace(
  definition: PdfObject | undefined,
  resolve: Resolver,
): CalibratedSpace | undefined {
  if (!(definition instanceof PdfArray)) return undefined;
  const family = definition.at(0, resolve);
  const parameters = definition.at(1, resolve);
  if (!(family instanceof PdfName)) return undefined;
  if (family.value === "Indexed") return findCalibratedSpace(parameters, resolve);
  const isCalibrated =
    family.value === "CalRGB" && parameters instanceof PdfDict && parameters.has("Matrix");
  return isCalibrated ? { definition, parameters } : undefined;
}

export function listCalibratedSpaces({ objects, resolve }: PageContent): CalibratedSpace[] {
  return objects.flatMap(
    (object) => findCalibratedSpace(object.get("ColorSpace", resolve), resolve) ?? [],
  );
}

/** Gives a copy of the PDF in which the page's CalRGB images are ICC-based. */
export async function convertCalibratedImages(bytes: Buffer, pageNumber: number): Promise<Buffer> {
  const document = await PDF.load(bytes);
  const content = collectPageContent(document, pageNumber);
  for (const { definition, parameters } of listCalibratedSpaces(content)) {
    const readNumbers = (key: string): number[] =>
      Array.from(parameters.getArray(key, content.resolve) ?? [], (item) =>
        item instanceof PdfNumber ? item.value : 0,
      );
    const profile = createCalibratedProfile({
      colorants: readNumbers("Matrix"),
      whitePoint: readNumbers("WhitePoint"),
      gamma: readNumbers("Gamma")[0] ?? 1,
    });
    definition.set(0, PdfName.of("ICCBased"));
    definition.set(1, document.createStream({ N: PdfNumber.of(3) }, profile));
  }
  return Buffer.from(await document.save({ incremental: true }));
}
