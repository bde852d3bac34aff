import { describe, expect, test } from "vitest";
import { themes } from "./themes";

const SURFACES = ["background", "surface", "surfaceSunken", "surfaceOverlay", "sidebar"];

function parseColor(hex) {
  return hex.match(/\w\w/g).map((pair) => Number.parseInt(pair, 16) / 255);
}

/** The WCAG relative luminance of `layers`, composited from the first (opaque) to the last. */
function getLuminance(layers) {
  const channels = layers.map(parseColor).reduce((below, above) => {
    const alpha = above[3] ?? 1;
    return below.map((channel, index) => channel * (1 - alpha) + above[index] * alpha);
  });
  const [red, green, blue] = channels.map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(foreground, ...backgroundLayers) {
  const luminances = [getLuminance([foreground]), getLuminance(backgroundLayers)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test("the contrast formula matches a published value", () => {
  expect(getContrast("#767676", "#ffffff")).toBeCloseTo(4.54, 2);
});

describe.each(Object.entries(themes))("the %s theme", (_name, { colors, tones }) => {
  test.each(SURFACES)("text of each tone reaches 4.5:1 on %s, also in a chip", (surface) => {
    for (const { text, fill } of Object.values(tones)) {
      expect(getContrast(text, colors[surface]), text).toBeGreaterThanOrEqual(4.5);
      expect(getContrast(text, colors[surface], fill), text).toBeGreaterThanOrEqual(4.5);
    }
  });

  test.each(SURFACES)("body and muted text reach 4.5:1 on a hovered %s", (surface) => {
    for (const text of [colors.text, colors.textMuted]) {
      expect(getContrast(text, colors[surface], colors.hover)).toBeGreaterThanOrEqual(4.5);
    }
  });

  test("a chip reaches 4.5:1 in the highlighted row of a menu", () => {
    for (const { text, fill } of Object.values(tones)) {
      const contrast = getContrast(text, colors.surfaceOverlay, colors.hover, fill);
      expect(contrast, text).toBeGreaterThanOrEqual(4.5);
    }
  });

  test.each(["accent", "dangerFill"])("a button label reaches 4.5:1 on %s", (fill) => {
    expect(getContrast(colors.onAccent, colors[fill])).toBeGreaterThanOrEqual(4.5);
  });

  test("an input's outline reaches 3:1", () => {
    expect(getContrast(colors.borderInput, colors.background)).toBeGreaterThanOrEqual(3);
  });
});
