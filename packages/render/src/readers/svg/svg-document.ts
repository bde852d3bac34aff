import { DOMParser, onErrorStopParsing, type Attr, type Element } from "@xmldom/xmldom";
import { RenderError } from "../../render-error.ts";

export const SVG_NAMESPACE = "http://www.w3.org/2000/svg";

/** Markup copied out of a web page leaves these undeclared. */
const IMPLIED_NAMESPACES = { "": SVG_NAMESPACE, xlink: "http://www.w3.org/1999/xlink" };

const ENTITY_DECLARATION_PATTERN = /<!ENTITY\s+([\w.-]+)\s+(["'])(.*?)\2/gs;
const ENTITY_REFERENCE_PATTERN = /&([\w.-]+);/g;
const VARIABLE_DECLARATION_PATTERN = /[\s;{"'](--[\w-]+)\s*:([^;}"<]+)/g;
const VARIABLE_REFERENCE_PATTERN = /var\(\s*(--[\w-]+)\s*(?:,((?:[^()]|\([^()]*\))*))?\)/g;

/** How many levels of variables that refer to other variables are resolved. */
const MAX_VARIABLE_DEPTH = 4;

/** Illustrator declares its namespaces and styles as entities, which the parser does not expand. */
function expandEntities(markup: string): string {
  const declarations = markup.matchAll(ENTITY_DECLARATION_PATTERN);
  const values = new Map(Array.from(declarations, (match) => [match[1], match[3]]));
  return markup.replaceAll(
    ENTITY_REFERENCE_PATTERN,
    (reference, name: string) => values.get(name) ?? reference,
  );
}

/** librsvg has no CSS variables. The first declaration wins, as later ones are usually themes. */
function expandCssVariables(markup: string): string {
  const declarations = [...markup.matchAll(VARIABLE_DECLARATION_PATTERN)].toReversed();
  const values = new Map(declarations.map((match) => [match[1], match[2]]));
  let expandedMarkup = markup;
  for (let depth = 0; depth < MAX_VARIABLE_DEPTH; depth++) {
    expandedMarkup = expandedMarkup.replaceAll(
      VARIABLE_REFERENCE_PATTERN,
      (reference, name: string, fallback?: string) =>
        (values.get(name) ?? fallback ?? reference).trim(),
    );
  }
  return expandedMarkup;
}

/** Gives the root element. */
export function parseSvg(markup: string): Element {
  const parser = new DOMParser({
    locator: false,
    onError: onErrorStopParsing,
    xmlns: IMPLIED_NAMESPACES,
  });
  const expandedMarkup = expandCssVariables(expandEntities(markup.trim()));
  const root = parser.parseFromString(expandedMarkup, "image/svg+xml").documentElement;
  if (!root) throw new RenderError("damaged", "The SVG has no root element");
  return root;
}

export function findElements(parent: Element, localName: string): Element[] {
  return Array.from(parent.getElementsByTagNameNS("*", localName));
}

export function readNumbers(element: Element, attribute: string): number[] {
  const values = (element.getAttribute(attribute) ?? "").split(/[\s,]+/);
  return values.map((value) => Number.parseFloat(value)).filter(Number.isFinite);
}

/** The value of `property` in the element's `style` attribute. */
export function readInlineStyle(element: Element, property: string): string | undefined {
  const declarations = (element.getAttribute("style") ?? "").split(";");
  const pairs = declarations.map((declaration) => declaration.split(":"));
  return pairs.findLast(([name]) => name?.trim() === property)?.[1]?.trim();
}

export function isDisplayed(element: Element | null): boolean {
  if (!element) return true;
  const display = readInlineStyle(element, "display") ?? element.getAttribute("display");
  return display !== "none" && isDisplayed(element.parentElement);
}

/** Finds `href` with or without a namespace. */
export function findHref(element: Element): Attr | undefined {
  return Array.from(element.attributes).find(({ localName }) => localName === "href");
}
