import { fitText } from "../fit-text.ts";

type Escape = (text: string) => string;

const ZERO_WIDTH_SPACE = "\u200B";

/** Splits `@name`, `<tag>`, `](url)` and `{{macro}}` invisibly. An e-mail address stays whole. */
export function splitControlSequences(text: string): string {
  return text.replaceAll(
    /(?<![A-Za-z\d])@|@(?=everyone|here|channel|all)|<|\](?=\()|\{(?=\{)/g,
    `$&${ZERO_WIDTH_SPACE}`,
  );
}

export function escapeEntities(text: string): string {
  return splitControlSequences(text)
    .replaceAll("&", "&amp;")
    .replaceAll("<", "&lt;")
    .replaceAll(">", "&gt;");
}

export function escapeMarkdown(text: string): string {
  return text.replaceAll(/[\\`*_~|[\]]/g, "\\$&").replaceAll(/^([ \t]*)([#>+=-])/gm, "$1\\$2");
}

/** Shortens `text` before escaping it, so that the limit never cuts an escape sequence. */
export function escapeWithinLimit(
  text: string,
  { escape, maxLength }: { escape: Escape; maxLength: number },
): string {
  const fittedText = fitText(text, maxLength);
  const escapedText = escape(fittedText);
  if (escapedText.length <= maxLength) return escapedText;
  const shorterLength = Math.floor((fittedText.length * maxLength) / escapedText.length);
  return escapeWithinLimit(fitText(fittedText, shorterLength), { escape, maxLength });
}
