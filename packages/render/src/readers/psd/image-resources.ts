// Photoshop writes the same image resource blocks into a PSD's own section and into a TIFF tag.

export type ImageResources = Map<number, Buffer>;

export const RESOURCE_IDS = {
  resolution: 1005,
  legacyDisplayInfo: 1007,
  iccProfile: 1039,
  transparentIndex: 1047,
  alphaIdentifiers: 1053,
  versionInfo: 1057,
  alternateSpotColors: 1067,
  displayInfo: 1077,
};

function padToEven(length: number): number {
  return length + (length % 2);
}

/** Each block holds a signature, an id, a Pascal string and length-prefixed data. */
export function parseImageResources(section: Buffer): ImageResources {
  const resources: ImageResources = new Map();
  for (let offset = 0; offset + 12 <= section.length;) {
    const lengthOffset = offset + 6 + padToEven(1 + section.readUInt8(offset + 6));
    const length = section.readUInt32BE(lengthOffset);
    const start = lengthOffset + 4;
    resources.set(section.readUInt16BE(offset + 4), section.subarray(start, start + length));
    offset = start + padToEven(length);
  }
  return resources;
}
