import { logoPaths } from "@cropmark/contract/logo-paths";
// Redraws the committed app icons, splash images and favicon from the logo's paths.
import sharp from "sharp";

const ACCENT = "#a3218e";
const WHITE = "#ffffff";

interface IconStyle {
  /** The logo's width as a fraction of the image's. */
  scale: number;
  background?: string;
  cornerRadius?: number;
  markColor?: string;
  tickColor?: string;
}

function buildSvg({
  scale,
  background = "none",
  cornerRadius = 0,
  markColor = WHITE,
  tickColor = WHITE,
}: IconStyle): string {
  const { cropMarks, tick } = logoPaths;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 32 32">
  <rect width="32" height="32" rx="${cornerRadius}" fill="${background}"/>
  <g fill="none" transform="translate(16 16) scale(${scale}) translate(-16 -16)">
    <path d="${cropMarks.d}" stroke="${markColor}" stroke-width="${cropMarks.strokeWidth}"/>
    <path d="${tick.d}" stroke="${tickColor}" stroke-width="${tick.strokeWidth}"/>
  </g>
</svg>
`;
}

const square = { scale: 0.62, background: ACCENT };
const rounded = { ...square, cornerRadius: 7 };

const images: [filePath: string, size: number, style: IconStyle][] = [
  ["assets/icon.png", 1024, square],
  // Android masks an adaptive icon to a circle of 61% of its width.
  ["assets/adaptive-icon.png", 1024, { scale: 0.42 }],
  ["assets/notification-icon.png", 96, { scale: 0.9 }],
  ["assets/splash-light.png", 512, { scale: 0.8, markColor: "#1a1a1e", tickColor: ACCENT }],
  ["assets/splash-dark.png", 512, { scale: 0.8, markColor: "#fafafa", tickColor: "#ee92dd" }],
  ["public/icons/favicon.png", 48, { ...rounded, scale: 0.76 }],
  ["public/icons/apple-touch-icon.png", 180, square],
  ["public/icons/icon-192.png", 192, rounded],
  ["public/icons/icon-512.png", 512, rounded],
  ["public/icons/maskable-512.png", 512, { ...square, scale: 0.52 }],
];

for (const [filePath, size, style] of images) {
  const svg = Buffer.from(buildSvg(style));
  await sharp(svg).resize(size).png({ compressionLevel: 9 }).toFile(`packages/app/${filePath}`);
}
