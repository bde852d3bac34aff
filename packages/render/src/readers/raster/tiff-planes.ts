import { registerTag, type GeoTIFFImage } from "geotiff";
import type { Sharp } from "sharp";
import type { Samples } from "../../color/color-converter.ts";
import { RenderError } from "../../render-error.ts";
import { quantizeSamples, separatePlanes } from "./planes.ts";

/** sharp's raw output would drop the extra channels of gray, and cannot hold packed Lab. */
const OUTPUT_SPACES: Record<string, string> = { "b-w": "srgb", grey16: "rgb16", lab: "labs" };

const SIGN_BIT = 0x8000;

// Makes geotiff load these two eagerly. Its lazy loader assumes little-endian byte order.
registerTag(324, "TileOffsets", "LONG", true, true);
registerTag(325, "TileByteCounts", "LONG", true, true);

/** libvips gives L* from 0 to 32,767 and signed a* and b*. ICC uses the unsigned range for all. */
function convertToIccLab(planes: Samples[]): Samples[] {
  return planes.map((plane, index) => {
    const isChroma = index === 1 || index === 2;
    return plane.map((sample) =>
      isChroma ? Math.min((sample ^ SIGN_BIT) + 0x80, 0xffff) : 2 * sample,
    );
  });
}

/** Every channel as a plane, with gray as three equal ones. Resizing would treat the last as alpha. */
export async function decodePlanesWithSharp(image: Sharp): Promise<Samples[]> {
  const { space, depth } = await image.metadata();
  const outputSpace = OUTPUT_SPACES[space] ?? space;
  const isLab = outputSpace === "labs";
  const isFloat = depth === "float";
  const { data, info } = await image
    .pipelineColourspace(outputSpace)
    .toColourspace(outputSpace)
    .raw({ depth: isLab ? "short" : depth })
    .toBuffer({ resolveWithObject: true });

  if (isLab) return convertToIccLab(separatePlanes(new Uint16Array(data.buffer), info.channels));
  if (isFloat) return separatePlanes(quantizeSamples(new Float32Array(data.buffer)), info.channels);
  return separatePlanes(depth === "ushort" ? new Uint16Array(data.buffer) : data, info.channels);
}

/** Slower than sharp, which refuses tiles that each hold one channel. */
export async function decodeTiledPlanes(image: GeoTIFFImage): Promise<Samples[]> {
  return (await image.readRasters()).map((plane) => {
    if (plane instanceof Uint8Array || plane instanceof Uint16Array) return plane;
    if (plane instanceof Float32Array) return quantizeSamples(plane);
    throw new RenderError("unsupported_color", `TIFF samples of type ${plane.constructor.name}`);
  });
}
