import { getLongSide, scaleSize } from "../readers/page-geometry.ts";
import type { PageInfo, Size } from "../readers/reader.ts";

/** 240 dpi, at which a digit of 6 pt text is 14 pixels high. */
const VECTOR_PIXELS_PER_MM = 240 / 25.4;
/** The same 240 dpi for an SVG that is sized in CSS pixels. */
const MIN_VECTOR_SCALE = 2.5;
const MIN_VECTOR_SIDE = 1600;

/** Keeps two pages within a render process's memory limit. An A0 sheet gets 176 dpi. */
const MAX_PIXEL_COUNT = 48_000_000;

/** The pixel sizes at which two pages are assumed to show their artwork at the same scale. */
export interface ScalePlan {
  older: Size;
  newer: Size;
}

function isVector(page: PageInfo): boolean {
  return page.fullSize.width !== page.width;
}

function getHighestUsefulWidth(page: PageInfo): number {
  const vectorWidth = Math.max(
    (page.physicalSize?.widthMm ?? 0) * VECTOR_PIXELS_PER_MM,
    (MIN_VECTOR_SIDE * page.width) / getLongSide(page),
    MIN_VECTOR_SCALE * page.width,
  );
  const widthAtPixelLimit = Math.sqrt((MAX_PIXEL_COUNT * page.width) / page.height);
  return Math.min(isVector(page) ? vectorWidth : page.width, widthAtPixelLimit);
}

/** `widthRatio` is the newer page's width divided by the older page's, in the artwork's scale. */
function createPlan(older: PageInfo, newer: PageInfo, widthRatio: number): ScalePlan {
  const olderWidth = Math.min(
    getHighestUsefulWidth(older),
    getHighestUsefulWidth(newer) / widthRatio,
  );
  return {
    older: scaleSize(older, olderWidth / older.width),
    newer: scaleSize(newer, (olderWidth * widthRatio) / newer.width),
  };
}

/**
 * Pages of different sizes are either one canvas exported at two resolutions, or two canvases at
 * one scale, as when bleed is added. The sizes alone cannot tell which, so each is a plan.
 */
export function listScalePlans(older: PageInfo, newer: PageInfo): [ScalePlan, ...ScalePlan[]] {
  const plans: [ScalePlan, ...ScalePlan[]] = [createPlan(older, newer, 1)];
  const widthRatios = [];
  if (older.physicalSize && newer.physicalSize)
    widthRatios.push(newer.physicalSize.widthMm / older.physicalSize.widthMm);
  if (isVector(older) === isVector(newer)) widthRatios.push(newer.width / older.width);
  for (const widthRatio of widthRatios) {
    const plan = createPlan(older, newer, widthRatio);
    const isNew = plans.every(
      (other) => other.older.width !== plan.older.width || other.newer.width !== plan.newer.width,
    );
    if (isNew) plans.push(plan);
  }
  return plans;
}
