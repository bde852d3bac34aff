const KEPT_LENGTH = 22;

/** Leaves out the middle of a long name, because files of one job tend to differ at the end. */
export function shortenFileName(name: string): string {
  const characters = Array.from(name);
  if (characters.length <= 2 * KEPT_LENGTH + 2) return name;
  // The space lets the line break there.
  return `${characters.slice(0, KEPT_LENGTH).join("")}… ${characters.slice(-KEPT_LENGTH).join("")}`;
}
