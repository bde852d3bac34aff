import type { ShapingOptions } from "./text/words.ts";

export const COLORS = {
  text: "#1a1a1e",
  muted: "#62626b",
  rule: "#dcdce0",
  surround: "#ececee",
  accent: "#a3218e",
  active: "#1d5fc2",
  changes_requested: "#92500a",
  approved: "#166f3d",
  archived: "#62626b",
};

export interface TextStyle extends ShapingOptions {
  size: number;
  color: string;
  align?: "center" | "right";
}

const body: TextStyle = { size: 9.5, color: COLORS.text, weight: "regular", direction: "ltr" };

export const TEXT_STYLES = {
  title: { ...body, size: 22, weight: "bold" },
  section: { ...body, size: 14, weight: "bold" },
  heading: { ...body, size: 11, weight: "bold" },
  strong: { ...body, weight: "bold" },
  body,
  message: { ...body, direction: "auto" },
  small: { ...body, size: 8.5 },
  caption: { ...body, size: 8.5, color: COLORS.muted },
  /** Fits a SHA-256 digest on one line beside a figure. */
  hash: { ...body, size: 7.5, color: COLORS.muted },
} satisfies Record<string, TextStyle>;
