/** Each keeps a contrast of 4.5:1 with the text that `getLabelTextColor` chooses. */
export const MARK_COLORS = [
  { name: "red", value: "#dc2626" },
  { name: "yellow", value: "#facc15" },
  { name: "green", value: "#15803d" },
  { name: "blue", value: "#2563eb" },
  { name: "black", value: "#18181b" },
] as const;
