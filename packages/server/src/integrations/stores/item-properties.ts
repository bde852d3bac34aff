import { httpUrlSchema } from "@cropmark/contract/integrations/configs";
import { attempt, unescape, uniq } from "es-toolkit";
import { getUrlFileName } from "../../outbound/download.ts";
import { hasArtworkExtension } from "../imports/download-original.ts";

const MAX_NESTING_DEPTH = 5;
const URL_PATTERN = /(?:https?:|(?<=^|[\s,]))\/\/(?:[^\s"<>,]|,(?!\s|$|https?:))+/gi;

interface PropertyContent {
  artworkUrls: string[];
  texts: string[];
}

function toAbsoluteUrls(candidates: string[]): string[] {
  return candidates.flatMap((candidate) => {
    const url = URL.parse(candidate.replace(/^\/\//, "https://"));
    // A bare web address is something to print, such as a shop's home page.
    const namesFile = url !== null && url.href !== `${url.origin}/`;
    return namesFile && httpUrlSchema.safeParse(url.href).success ? url.href : [];
  });
}

function readAttributeUrls(html: string, attribute: "href" | "src"): string[] {
  const matches = html.matchAll(new RegExp(`\\s${attribute}=(?:"([^"]*)"|'([^']*)')`, "gi"));
  return toAbsoluteUrls([...matches].map((match) => unescape(match[1] ?? match[2] ?? "")));
}

function findArtworkUrls(text: string): string[] {
  // A linked image is a thumbnail of the link's target.
  for (const attribute of ["href", "src"] as const) {
    const urls = readAttributeUrls(text, attribute);
    if (urls.length > 0) return urls;
  }
  const urls = toAbsoluteUrls(text.match(URL_PATTERN) ?? []);
  if (/^[\s,]*$/.test(text.replaceAll(URL_PATTERN, ""))) return urls;
  // Among other words a URL is artwork only if it names an artwork file, which may hold spaces.
  const candidates = urls.length === 1 ? [...urls, ...toAbsoluteUrls([text])] : urls;
  return uniq(candidates).filter((url) => hasArtworkExtension(getUrlFileName(url)));
}

function listLeafTexts(value: unknown, depth: number): string[] {
  if (value === null || value === undefined || depth > MAX_NESTING_DEPTH) return [];
  if (typeof value === "object")
    return Object.values(value).flatMap((child) => listLeafTexts(child, depth + 1));
  const text = String(value).trim();
  const [, decoded] = /^[[{]\s*["{]/.test(text) ? attempt((): unknown => JSON.parse(text)) : [];
  if (decoded) return listLeafTexts(decoded, depth + 1);
  return text === "" ? [] : [text];
}

/** Upload apps give a URL plain, protocol-relative, as HTML, nested, or inside a JSON string. */
export function readPropertyValue(value: unknown): PropertyContent {
  const leaves = listLeafTexts(value, 0).map((text) => ({ text, urls: findArtworkUrls(text) }));
  return {
    artworkUrls: uniq(leaves.flatMap(({ urls }) => urls)),
    texts: leaves
      .filter(({ text, urls }) => urls.length === 0 || !/^(<|https?:|\/\/)/i.test(text))
      .map(({ text }) => text),
  };
}
