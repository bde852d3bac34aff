import { hasFinePointer } from "@/device/pointer";

export const breakpoints = { xs: 0, sm: 576, md: 720, lg: 992, xl: 1200 } as const;

/** Returns a breakpoint value: `desktop` in a wide window with a mouse, otherwise `touch`. */
export function selectByDensity(touch: number, desktop: number): { xs: number; md: number } {
  return { xs: touch, md: hasFinePointer ? desktop : touch };
}

/** The measurements that both themes share. LOOK.md explains them. */
export const tokens = {
  /** The key is the value divided by 4. */
  spacing: { 0.5: 2, 1: 4, 1.5: 6, 2: 8, 3: 12, 4: 16, 6: 24, 8: 32, 12: 48, 16: 64 },
  radius: { xs: 4, sm: 6, md: 8, lg: 12, xl: 16, full: 999 },
  fontSize: { xs: 12, sm: 14, md: 16, lg: 18, xl: 20, xxl: 26, body: selectByDensity(16, 14) },
  fontWeight: { regular: "400", medium: "500", semibold: "600" },
  sizes: {
    touchTarget: 44,
    control: selectByDensity(44, 32),
    header: selectByDensity(56, 48),
    sidebar: 260,
    panel: 360,
    dialog: 520,
    content: 720,
  },
  disabledOpacity: 0.5,
} as const;
