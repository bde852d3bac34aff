/** Makes outside text storable and at most `maxLength` long, since its sender cannot correct it. */
export function fitText(text: string, maxLength: number): string {
  const cleanText = text.replaceAll("\0", "").trim();
  const fittedText =
    cleanText.length > maxLength ? `${cleanText.slice(0, maxLength - 1)}…` : cleanText;
  return fittedText.replaceAll(/\p{Surrogate}/gu, "");
}
