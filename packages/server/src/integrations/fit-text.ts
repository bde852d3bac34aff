/** PostgreSQL stores neither NUL nor a lone surrogate. */
export function toStorableText(text: string): string {
  return text
    .replaceAll("\0", "")
    .replaceAll(/\p{Surrogate}/gu, "")
    .trim();
}

/** Makes outside text storable and at most `maxLength` long, since its sender cannot correct it. */
export function fitText(text: string, maxLength: number): string {
  const cleanText = toStorableText(text);
  const fittedText =
    cleanText.length > maxLength ? `${cleanText.slice(0, maxLength - 1)}…` : cleanText;
  // The cut can split a surrogate pair.
  return toStorableText(fittedText);
}
