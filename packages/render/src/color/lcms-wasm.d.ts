// The package ships no types. Handles and pointers are addresses in WebAssembly memory.
declare module "lcms-wasm" {
  interface LittleCms {
    HEAPU8: Uint8Array;
    cwrap(name: string, result: "number", parameters: "number"[]): (...args: number[]) => number;
    cmsOpenProfileFromMem(bytes: Uint8Array, byteCount: number): number;
    cmsCreate_sRGBProfile(): number;
    cmsCreateLab4Profile(): number;
    cmsCloseProfile(profile: number): void;
    cmsFormatterForColorspaceOfProfile(profile: number, byteCount: number, isFloat: 0 | 1): number;
    cmsCreateTransform(
      inputProfile: number,
      inputFormat: number,
      outputProfile: number,
      outputFormat: number,
      intent: number,
      flags: number,
    ): number;
    cmsDeleteTransform(transform: number): void;
  }

  export function instantiate(): Promise<LittleCms>;
  export function EXTRA_SH(channelCount: number): number;
  export function T_CHANNELS(format: number): number;
  export const TYPE_RGB_8: number;
  export const INTENT_RELATIVE_COLORIMETRIC: number;
  export const cmsFLAGS_BLACKPOINTCOMPENSATION: number;
}
