import type { Page } from "@cropmark/contract/files/schemas";

export type Backdrop = NonNullable<Page["backdrop"]> | "grey";

/** Neutral and independent of the theme, so that everybody judges the same picture. */
export const BACKDROP_COLORS: Record<Backdrop, string> = {
  light: "#ffffff",
  grey: "#808080",
  dark: "#141414",
};
