import { readFileSync } from "node:fs";
import {
  cmsFLAGS_BLACKPOINTCOMPENSATION,
  EXTRA_SH,
  instantiate,
  INTENT_RELATIVE_COLORIMETRIC,
  T_CHANNELS,
  TYPE_RGB_8,
} from "lcms-wasm";
import { tabulateCmykConversion } from "./cmyk-table.ts";

export type Samples = Uint8Array | Uint16Array;

/** Describes interleaved samples. Gray comes as three equal channels, and alpha is the last. */
export interface SampleFormat {
  model: "gray" | "rgb" | "cmyk" | "lab";
  profile: Uint8Array | undefined;
  bytesPerSample: 1 | 2;
  hasAlpha: boolean;
}

type Conversion = (samples: Samples) => Uint8Array;

export interface ColorConverter {
  /** Gives 8-bit sRGB, with an alpha channel when the input has one. */
  convertToSrgb: Conversion;
  close(): void;
}

/** Approximates SWOP, which PDFium also assumes, so untagged CMYK matches across formats. */
const DEFAULT_CMYK_PROFILE_URL = new URL(
  import.meta.resolve("pdfjs-dist/iccs/CGATS001Compat-v2-micro.icc"),
);

const PROFILE_SPACES_BY_MODEL: Record<SampleFormat["model"], string[]> = {
  gray: ["GRAY", "RGB"],
  rgb: ["RGB"],
  cmyk: ["CMYK"],
  lab: [],
};

/** cmsFLAGS_CLUT_PRE_LINEARIZATION keeps the shadows of 16-bit linear-light images accurate. */
const PRE_LINEARIZATION_FLAG = 0x0010;

/** The 216 web-safe colours. Their samples also form whole pixels of four channels. */
const PROBE_LEVELS = [0, 51, 102, 153, 204, 255];
const PROBE_SAMPLES = Uint8Array.from(
  PROBE_LEVELS.flatMap((red) =>
    PROBE_LEVELS.flatMap((green) => PROBE_LEVELS.flatMap((blue) => [red, green, blue])),
  ),
);

const lcms = await instantiate();
const allocate = lcms.cwrap("malloc", "number", ["number"]);
const free = lcms.cwrap("free", "number", ["number"]);
// The package's own wrapper assumes equal extra channels in input and output.
const applyTransform = lcms.cwrap("cmsDoTransform", "number", Array(4).fill("number"));

function getChannelCount({ model, hasAlpha }: SampleFormat): number {
  return (model === "cmyk" ? 4 : 3) + Number(hasAlpha);
}

function openProfile(bytes: Uint8Array): number {
  return lcms.cmsOpenProfileFromMem(bytes, bytes.length);
}

function openDefaultProfile(model: SampleFormat["model"]): number {
  if (model === "cmyk") return openProfile(readFileSync(DEFAULT_CMYK_PROFILE_URL));
  return model === "lab" ? lcms.cmsCreateLab4Profile() : lcms.cmsCreate_sRGBProfile();
}

/** Takes ownership of `profile`. Gives 0 when it is unusable. */
function createTransform(profile: number, format: SampleFormat): number {
  const colorFormat = lcms.cmsFormatterForColorspaceOfProfile(profile, format.bytesPerSample, 0);
  const srgbProfile = lcms.cmsCreate_sRGBProfile();
  const transform = lcms.cmsCreateTransform(
    profile,
    colorFormat | EXTRA_SH(getChannelCount(format) - T_CHANNELS(colorFormat)),
    srgbProfile,
    TYPE_RGB_8 | EXTRA_SH(Number(format.hasAlpha)),
    INTENT_RELATIVE_COLORIMETRIC,
    cmsFLAGS_BLACKPOINTCOMPENSATION | (format.bytesPerSample === 2 ? PRE_LINEARIZATION_FLAG : 0),
  );
  lcms.cmsCloseProfile(srgbProfile);
  lcms.cmsCloseProfile(profile);
  return transform;
}

/** Gives 0 for a profile that is absent, malformed or meant for another colour model. */
function createEmbeddedTransform(format: SampleFormat): number {
  if (!format.profile) return 0;
  const profileSpace = Buffer.from(format.profile.subarray(16, 20)).toString("latin1").trim();
  if (!PROFILE_SPACES_BY_MODEL[format.model].includes(profileSpace)) return 0;
  const profile = openProfile(format.profile);
  return profile && createTransform(profile, format);
}

function copyAlpha(samples: Samples, output: Uint8Array): void {
  const channelCount = samples.length / (output.length / 4);
  const shift = 8 * (samples.BYTES_PER_ELEMENT - 1);
  for (let from = channelCount - 1, to = 3; to < output.length; from += channelCount, to += 4) {
    output[to] = (samples[from] ?? 0) >> shift;
  }
}

/** True when a spread of colours comes out as it went in, as it does for any sRGB profile. */
function isIdentity(convert: Conversion): boolean {
  return convert(PROBE_SAMPLES).every(
    (value, index) => Math.abs(value - (PROBE_SAMPLES[index] ?? 0)) <= 1,
  );
}

function accelerateConversion(convertExactly: Conversion, format: SampleFormat): Conversion {
  if (format.bytesPerSample === 2) return convertExactly;
  if (format.model === "cmyk") {
    return format.hasAlpha ? convertExactly : tabulateCmykConversion(convertExactly);
  }
  if (!isIdentity(convertExactly)) return convertExactly;
  return (samples) => new Uint8Array(samples.buffer, samples.byteOffset, samples.length);
}

/** Converts relative colorimetrically with black point compensation, as design tools display. */
export function createColorConverter(format: SampleFormat): ColorConverter {
  const transform =
    createEmbeddedTransform(format) || createTransform(openDefaultProfile(format.model), format);

  function convertExactly(samples: Samples): Uint8Array {
    const pixelCount = samples.length / getChannelCount(format);
    const outputLength = pixelCount * (format.hasAlpha ? 4 : 3);
    const inputPointer = allocate(samples.byteLength + outputLength);
    const outputPointer = inputPointer + samples.byteLength;
    const inputBytes = new Uint8Array(samples.buffer, samples.byteOffset, samples.byteLength);
    lcms.HEAPU8.set(inputBytes, inputPointer);
    applyTransform(transform, inputPointer, outputPointer, pixelCount);
    const output = lcms.HEAPU8.slice(outputPointer, outputPointer + outputLength);
    free(inputPointer);
    if (format.hasAlpha) copyAlpha(samples, output);
    return output;
  }

  return {
    convertToSrgb: accelerateConversion(convertExactly, format),
    close: () => lcms.cmsDeleteTransform(transform),
  };
}
