import { getBoxCenter } from "@cropmark/contract/geometry/boxes";
import { getMarkBounds } from "@cropmark/contract/geometry/marks";
import type { Mark } from "@cropmark/contract/geometry/schemas";
import { minBy } from "es-toolkit/array";
import { t } from "i18next";

/** The centres of a three-by-three grid, which put a position into words for a screen reader. */
export const PAGE_REGIONS = [
  { name: "topLeft", x: 1 / 6, y: 1 / 6 },
  { name: "top", x: 3 / 6, y: 1 / 6 },
  { name: "topRight", x: 5 / 6, y: 1 / 6 },
  { name: "left", x: 1 / 6, y: 3 / 6 },
  { name: "center", x: 3 / 6, y: 3 / 6 },
  { name: "right", x: 5 / 6, y: 3 / 6 },
  { name: "bottomLeft", x: 1 / 6, y: 5 / 6 },
  { name: "bottom", x: 3 / 6, y: 5 / 6 },
  { name: "bottomRight", x: 5 / 6, y: 5 / 6 },
] as const;

/** Returns a description such as "Page 2 · Top left". */
export function describePosition(mark: Mark, page: number): string {
  const center = getBoxCenter(getMarkBounds(mark));
  const nearest = minBy(PAGE_REGIONS, ({ x, y }) => Math.hypot(x - center.x, y - center.y));
  const name = nearest?.name ?? "center";
  return t("viewer.position", { region: t(`viewer.regions.${name}`), page });
}
