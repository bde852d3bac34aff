import { expandBox, getBoundingBox, getBoxCenter } from "@cropmark/contract/geometry/boxes";
import { expect } from "@playwright/test";
import sharp from "sharp";
import { createProof } from "../../dev/scenario/proofs.ts";
import { getLaunchOptions, EAGER_SOURCE_POSITIONS_ARGUMENT } from "../support/browser/chromium.ts";
import { test } from "../support/browser/fixtures.ts";
import { readGreyLevel, readGreyLevels } from "../support/browser/pixels.ts";
import { zoomInAt } from "../support/browser/pointer.ts";
import { getProofFrame, openViewer } from "../support/browser/viewer.ts";

const PIXEL_RATIO = 2.625;

// With emulation alone, Chromium snaps layout to CSS pixels. A phone snaps it to device pixels.
test.use({
  deviceScaleFactor: PIXEL_RATIO,
  launchOptions: getLaunchOptions(
    EAGER_SOURCE_POSITIONS_ARGUMENT,
    `--force-device-scale-factor=${PIXEL_RATIO}`,
  ),
});

test(
  "tiles of translucent artwork leave no seam, and only the visible ones are mounted",
  { tag: "@phone" },
  async ({ page, team }) => {
    const background = { r: 0, g: 0, b: 0, alpha: 0.6 };
    const image = sharp({ create: { width: 4100, height: 4100, channels: 4, background } });
    const file = { name: "Veil.png", content: await image.png().toBuffer() };
    const { version } = await createProof(team, { file });
    const center = getBoxCenter(await openViewer(page, { account: team.owner, version }));
    await expect(page.getByRole("progressbar")).toBeHidden();
    const expected = await readGreyLevel(page, center);

    for (let pinch = 0; pinch < 2; pinch++) await zoomInAt(page, center);
    await getProofFrame(page);
    const tiles = page.locator('img[src*="/tiles/"]');

    // The viewport spans two columns and three rows of the 81 tiles, with a corner at its centre.
    await expect(tiles).toHaveCount(6);
    await tiles.evaluateAll((images) => Promise.all(images.map((tile) => tile.decode())));
    const levels = await readGreyLevels(page, expandBox(getBoundingBox([center]), 150));
    expect([...new Set(levels)].filter((level) => Math.abs(level - expected) > 2)).toEqual([]);
  },
);
