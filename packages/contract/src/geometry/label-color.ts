/** The highest relative luminance on which white text has a contrast of 4.5:1. */
const MAX_LUMINANCE_FOR_WHITE = 0.1833;

function getLinearChannel(color: string, index: number): number {
  const value = Number.parseInt(color.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
  return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
}

/** Returns black or white for text on `color`. The API accepts any `#rrggbb` for a mark. */
export function getLabelTextColor(color: string): string {
  const luminance =
    0.2126 * getLinearChannel(color, 0) +
    0.7152 * getLinearChannel(color, 1) +
    0.0722 * getLinearChannel(color, 2);
  return luminance > MAX_LUMINANCE_FOR_WHITE ? "#000000" : "#ffffff";
}
