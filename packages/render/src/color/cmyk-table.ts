// Interpolating CMYK from a sampled table is far faster than Little CMS in WebAssembly.
// Each ink has 17 nodes, 16 units apart, and a node holds its colour as 0xRRGGBB. The inner loop
// uses these numbers as literals, because the compiler does not fold a bundle's constants.

type Conversion = (cmyk: Uint8Array | Uint16Array) => Uint8Array;

const GRID_SIZE = 17;
const NODE_COUNT = GRID_SIZE ** 4;

/** Stretches 0–255 to 0–256, so that a solid ink falls exactly on the last node. */
function toGridUnits(ink = 0): number {
  return ink + (ink >> 7);
}

function sampleTable(convertExactly: Conversion): Int32Array {
  const inks = new Uint8Array(4 * NODE_COUNT).map((_, offset) => {
    const nodeIndex = Math.floor((offset >> 2) / GRID_SIZE ** (offset % 4)) % GRID_SIZE;
    return Math.round((nodeIndex * 255) / 16);
  });
  const colors = Buffer.from(convertExactly(inks));
  // A solid ink reads past the last node, with a weight of 0.
  const table = new Int32Array(NODE_COUNT + 2 * GRID_SIZE ** 3);
  for (let node = 0; node < NODE_COUNT; node++) table[node] = colors.readUIntBE(3 * node, 3);
  return table;
}

/** Math.max without a branch, which noisy pixels would mispredict. */
function getMax(first: number, second: number): number {
  return first - ((first - second) & ((first - second) >> 31));
}

/** Simplex interpolation: steps from the lower node along each ink's axis, largest remainder first. */
function interpolatePixels(table: Int32Array, cmyk: ArrayLike<number>): Uint8Array {
  const rgb = new Uint8Array((cmyk.length / 4) * 3);
  const sortedAxes = new Int32Array(5);
  for (let from = 0, to = 0; from < cmyk.length; from += 4, to += 3) {
    const c = toGridUnits(cmyk[from]);
    const m = toGridUnits(cmyk[from + 1]);
    const y = toGridUnits(cmyk[from + 2]);
    const k = toGridUnits(cmyk[from + 3]);
    // Each axis is its remainder above its stride in the table, so one sort orders both.
    const cAxis = ((c & 15) << 16) | 1;
    const mAxis = ((m & 15) << 16) | 17;
    const yAxis = ((y & 15) << 16) | (17 * 17);
    const kAxis = ((k & 15) << 16) | (17 * 17 * 17);
    const cmHigh = getMax(cAxis, mAxis);
    const ykHigh = getMax(yAxis, kAxis);
    const first = getMax(cmHigh, ykHigh);
    const lowerHigh = cmHigh + ykHigh - first;
    const higherLow = getMax(cAxis + mAxis - cmHigh, yAxis + kAxis - ykHigh);
    const second = getMax(lowerHigh, higherLow);
    const third = lowerHigh + higherLow - second;
    sortedAxes[0] = first;
    sortedAxes[1] = second;
    sortedAxes[2] = third;
    sortedAxes[3] = cAxis + mAxis + yAxis + kAxis - first - second - third;

    let node = (c >> 4) + 17 * ((m >> 4) + 17 * ((y >> 4) + 17 * (k >> 4)));
    // Each sum starts at half of the total weight of 16, which rounds the result.
    let redAndBlue = 0x080008;
    let green = 0x000800;
    let remainder = 16;
    for (let step = 0; step < 5; step++) {
      const axis = sortedAxes[step] ?? 0;
      const weight = remainder - (axis >> 16);
      const color = table[node] ?? 0;
      redAndBlue += weight * (color & 0xff00ff);
      green += weight * (color & 0x00ff00);
      remainder -= weight;
      node += axis & 0xffff;
    }
    rgb[to] = redAndBlue >> 20;
    rgb[to + 1] = green >> 12;
    rgb[to + 2] = redAndBlue >> 4;
  }
  return rgb;
}

/** Gives a fast approximation of `convertExactly`, which maps 8-bit CMYK to 8-bit RGB. */
export function tabulateCmykConversion(convertExactly: Conversion): Conversion {
  const table = sampleTable(convertExactly);
  return (cmyk) => interpolatePixels(table, cmyk);
}
