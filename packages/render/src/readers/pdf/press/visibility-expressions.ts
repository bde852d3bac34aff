// Ghostscript ignores a layer's visibility expression, and so draws content that is hidden.
import { PdfArray, PdfName, PdfRef, type PdfDict, type PdfObject } from "@libpdf/core";
import { listValues, readName, type PageContent } from "../structure/pdf-objects.ts";

export function listExpressionMemberships({ optionalContent }: PageContent): PdfDict[] {
  return optionalContent.filter((membership) => membership.has("VE"));
}

/** Replaces each expression with a plain condition on one layer that has the same result. */
export function resolveVisibilityExpressions(content: PageContent): void {
  const { document, resolve } = content;
  const properties = document.getCatalog().getDict("OCProperties", resolve);
  const configuration = properties?.getDict("D", resolve);
  const firstLayer = properties?.getArray("OCGs", resolve)?.at(0);
  if (!configuration || !(firstLayer instanceof PdfRef)) return;
  const isOnByDefault = readName(configuration.get("BaseState", resolve)) !== "OFF";
  const exceptions = new Set(
    listValues(configuration.get(isOnByDefault ? "OFF" : "ON", resolve), resolve),
  );

  function isVisible(expression: PdfObject): boolean {
    if (!(expression instanceof PdfArray)) return isOnByDefault !== exceptions.has(expression);
    const [operator, ...operands] = listValues(expression, resolve);
    if (readName(operator) === "And") return operands.every(isVisible);
    return readName(operator) === "Or" ? operands.some(isVisible) : !operands.some(isVisible);
  }

  const isFirstLayerOn = isVisible(resolve(firstLayer) ?? firstLayer);
  for (const membership of listExpressionMemberships(content)) {
    const result = isVisible(membership.getArray("VE", resolve) ?? membership);
    membership.set("OCGs", PdfArray.of(firstLayer));
    membership.set("P", PdfName.of(result === isFirstLayerOn ? "AllOn" : "AllOff"));
    membership.delete("VE");
  }
}
