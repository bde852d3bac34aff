/** Each arrow key with its unit vector in viewport coordinates. */
export const ARROW_KEYS = [
  { key: "ArrowLeft", direction: "left", x: -1, y: 0 },
  { key: "ArrowRight", direction: "right", x: 1, y: 0 },
  { key: "ArrowUp", direction: "up", x: 0, y: -1 },
  { key: "ArrowDown", direction: "down", x: 0, y: 1 },
] as const;
