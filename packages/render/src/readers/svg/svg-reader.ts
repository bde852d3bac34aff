import { readFile } from "node:fs/promises";
import type { Element } from "@xmldom/xmldom";
import sharp from "sharp";
import { decodeXml } from "../../file-format.ts";
import { extractPixels } from "../../images/pixels.ts";
import { RenderError } from "../../render-error.ts";
import {
  getLongSide,
  getPhysicalSize,
  getVectorFullSize,
  MAX_VECTOR_DPI,
} from "../page-geometry.ts";
import type { DocumentReader, PageReader, Pixels, Region, Size } from "../reader.ts";
import { checkCompleteness } from "./svg-checks.ts";
import { findElements, parseSvg, readInlineStyle, SVG_NAMESPACE } from "./svg-document.ts";
import { convertEmbeddedImages } from "./svg-embedded-images.ts";
import { configureSvgFonts } from "./svg-fonts.ts";
import { measureFilterReach } from "./svg-geometry.ts";
import { clipImageFills } from "./svg-image-fills.ts";
import { measureMaxPatternScale, recenterPatterns } from "./svg-patterns.ts";
import { simplifySvg } from "./svg-simplify.ts";
import { CSS_PIXELS_PER_INCH, hasPhysicalUnits, readSvgSize } from "./svg-size.ts";

/** All lengths are in CSS pixels. */
interface Artwork {
  size: Size;
  markup: string;
  filterReach: number;
  maxScale: number;
}

const BLOCK_SIZE = 1024;

/** Far larger lengths crash librsvg. */
const MAX_SIDE = 1e9;

/** libvips draws an SVG once for every 2,000 px, so a block with its margins stays within that. */
const MAX_FILTER_MARGIN = (2000 - BLOCK_SIZE) / 2;

/** A page of this many pixels can be drawn whatever its patterns measure. */
const MIN_PATTERNED_SIDE = 8192;

const FILTER_PATTERN = /filter\s*[:=]/;
const PLAIN_COLOR_PATTERN = /^(?:#?\w+|(?:rgb|hsl)a?\([\d\s.,%/]+\))$/;

configureSvgFonts();

/** Browsers paint the root's CSS background, and librsvg does not. */
function createBackground(root: Element, { width, height }: Size): string {
  const color = readInlineStyle(root, "background-color") ?? readInlineStyle(root, "background");
  if (!color || !PLAIN_COLOR_PATTERN.test(color)) return "";
  return `<path d="M0 0H${width}V${height}H0" style="fill:none;fill:${color};stroke:none"/>`;
}

function prepareArtwork(root: Element): Artwork {
  const size = readSvgSize(root);
  if (getLongSide(size) > MAX_SIDE) {
    throw new RenderError("damaged", `${size.width}x${size.height} exceeds ${MAX_SIDE} px a side`);
  }
  root.setAttribute("width", String(size.width));
  root.setAttribute("height", String(size.height));
  // The root is about to be nested, where these two would start to apply.
  root.removeAttribute("x");
  root.removeAttribute("y");
  if (!root.hasAttribute("font-size")) root.setAttribute("font-size", "16");
  clipImageFills(root);
  recenterPatterns(root);

  // librsvg omits text on a path.
  const hasTextPath = findElements(root, "textPath").length > 0;
  const hasPattern = findElements(root, "pattern").length > 0;
  const needsSimplifying = hasTextPath || hasPattern || FILTER_PATTERN.test(root.toString());
  const simplifiedRoot = needsSimplifying ? simplifySvg(root) : root;
  const markup = (hasTextPath ? simplifiedRoot : root).toString();
  const filterReach = measureFilterReach(simplifiedRoot);
  const maxScale = Math.min(
    MAX_VECTOR_DPI / CSS_PIXELS_PER_INCH,
    MAX_FILTER_MARGIN / filterReach,
    Math.max(measureMaxPatternScale(simplifiedRoot), MIN_PATTERNED_SIDE / getLongSide(size)),
  );
  return { size, markup: createBackground(root, size) + markup, filterReach, maxScale };
}

/** Draws a margin around `region` too, because a blur reads pixels from beyond its edges. */
function renderArtwork({ size, markup, filterReach }: Artwork, region: Region): Promise<Pixels> {
  const scaleX = region.pageWidth / size.width;
  const scaleY = region.pageHeight / size.height;
  const margin = Math.ceil(filterReach * scaleX);
  const left = Math.max(region.left - margin, 0);
  const top = Math.max(region.top - margin, 0);
  const width = Math.min(region.left + region.width + margin, region.pageWidth) - left;
  const height = Math.min(region.top + region.height + margin, region.pageHeight) - top;
  const transform = `translate(${-left} ${-top}) scale(${scaleX} ${scaleY})`;
  const viewport = `<svg xmlns="${SVG_NAMESPACE}" width="${width}" height="${height}">
    <g transform="${transform}"><svg width="${size.width}" height="${size.height}">${markup}</svg></g>
  </svg>`;
  // Given a buffer instead of a path, librsvg reads no neighbouring files.
  const image = sharp(Buffer.from(viewport), { unlimited: true });
  return extractPixels(
    image.extract({ ...region, left: region.left - left, top: region.top - top }),
  );
}

async function openArtwork(filePath: string): Promise<PageReader> {
  const root = parseSvg(decodeXml(await readFile(filePath)));
  checkCompleteness(root);
  await convertEmbeddedImages(root);
  const pixelsPerInch = hasPhysicalUnits(root) ? CSS_PIXELS_PER_INCH : undefined;
  const artwork = prepareArtwork(root);
  return {
    info: {
      ...artwork.size,
      physicalSize: getPhysicalSize(artwork.size, pixelsPerInch),
      fullSize: getVectorFullSize(artwork.size, artwork.maxScale),
      pressView: "not_needed",
    },
    blockSize: BLOCK_SIZE,
    renderRegion: (region) => renderArtwork(artwork, region),
  };
}

export function openSvg(filePath: string): DocumentReader {
  return { pageCount: 1, openPage: () => openArtwork(filePath) };
}
