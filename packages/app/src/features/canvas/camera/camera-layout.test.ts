import { containsPoint, expandBox, getBoxCenter } from "@cropmark/contract/geometry/boxes";
import { toFrameBox, toPagePoint } from "@cropmark/contract/geometry/frames";
import fc from "fast-check";
import { describe, expect, test } from "vitest";
import {
  numberBetween,
  pageBoxArbitrary,
} from "../../../../../../test/support/geometry-arbitraries";
import { constrainCamera, getFitCamera, toViewportBox } from "./camera";
import { adaptCamera, createCameraLayout, revealTarget, zoomWithinLayout } from "./camera-layout";

const POSTER = { width: 1000, height: 2000, resolution: 16 };

function createLayout(width, height, content = POSTER) {
  const insets = { top: 20, bottom: 80, horizontal: 10 };
  return createCameraLayout({ viewport: { width, height }, insets, content, pixelRatio: 2 });
}

function getFrame(camera, layout) {
  return toViewportBox(camera, { x: 0, y: 0, ...layout.content });
}

function containsBox(outer, inner) {
  const corners = [inner, { x: inner.x + inner.width, y: inner.y + inner.height }];
  return corners.every((corner) => containsPoint(expandBox(outer, 1e-6), corner));
}

const layoutArbitrary = fc
  .tuple(
    numberBetween(200, 2500),
    numberBetween(60, 1500),
    fc.record({
      width: numberBetween(16, 20_000),
      height: numberBetween(16, 20_000),
      resolution: fc.constantFrom(1, 16),
    }),
  )
  .map((values) => createLayout(...values));

const cameraArbitrary = fc.record({
  x: numberBetween(-20_000, 20_000),
  y: numberBetween(-20_000, 20_000),
  scale: numberBetween(0.01, 20),
});

describe("fitting", () => {
  test("shows the whole content inside the area", () => {
    fc.assert(
      fc.property(layoutArbitrary, (layout) =>
        containsBox(layout.area, getFrame(getFitCamera(layout), layout)),
      ),
    );
  });

  test("does not enlarge a small image beyond its pixels", () => {
    expect(createLayout(1440, 900, { width: 300, height: 250, resolution: 1 }).fitScale).toBe(1);
  });
});

describe("limits", () => {
  test("a resting camera has content at the area's centre", () => {
    fc.assert(
      fc.property(layoutArbitrary, cameraArbitrary, (layout, camera) =>
        containsPoint(getFrame(constrainCamera(camera, layout), layout), getBoxCenter(layout.area)),
      ),
    );
  });

  test("100% is reachable for any content", () => {
    fc.assert(
      fc.property(layoutArbitrary, (layout) => {
        expect(zoomWithinLayout(getFitCamera(layout), { layout, scale: 1 }).scale).toBe(1);
      }),
    );
  });

  test("zooming stops when the sharpest tiles match the device's pixels", () => {
    const layout = createLayout(390, 700);
    expect(zoomWithinLayout(getFitCamera(layout), { layout, scale: 99 }).scale).toBe(8);
  });
});

describe("adaptCamera", () => {
  const portrait = createLayout(390, 700);
  const landscape = createLayout(840, 300);
  const rotation = { previous: portrait, next: landscape, isCovered: false };

  test("a fitted page stays fitted through a rotation", () => {
    expect(adaptCamera(getFitCamera(portrait), rotation)).toEqual(getFitCamera(landscape));
  });

  test("a zoomed page keeps the same point at the centre through a rotation", () => {
    const camera = { x: -900, y: -1500, scale: 2 };
    const frame = getFrame(adaptCamera(camera, rotation), landscape);
    expect(toPagePoint(getBoxCenter(landscape.area), frame)).toEqual(
      toPagePoint(getBoxCenter(portrait.area), getFrame(camera, portrait)),
    );
  });

  test("a keyboard does not shrink the page", () => {
    const change = { previous: portrait, next: createLayout(390, 260), isCovered: true };
    expect(adaptCamera(getFitCamera(portrait), change).scale).toBe(portrait.fitScale);
  });
});

describe("revealTarget", () => {
  test("brings any box wholly into the area", () => {
    fc.assert(
      fc.property(layoutArbitrary, cameraArbitrary, pageBoxArbitrary, (layout, camera, pageBox) => {
        const box = toFrameBox(pageBox, { x: 0, y: 0, ...layout.content });
        const target = { box, minLength: 48 };
        const revealed = revealTarget(constrainCamera(camera, layout), { layout, target });
        return containsBox(layout.area, toViewportBox(revealed, box));
      }),
      { numRuns: 1000 },
    );
  });

  const layout = createLayout(390, 700);

  test("does not move for a box that is already visible", () => {
    const camera = { x: -300, y: -600, scale: 1 };
    const target = { box: { x: 400, y: 800, width: 100, height: 100 }, minLength: 48 };
    expect(revealTarget(camera, { layout, target })).toEqual(camera);
  });

  test("zooms in until a tiny box has the minimum length", () => {
    const target = { box: { x: 400, y: 800, width: 12, height: 4 }, minLength: 48 };
    expect(revealTarget(getFitCamera(layout), { layout, target }).scale).toBe(4);
  });
});
