import { hash } from "node:crypto";
import { rmSync } from "node:fs";
import { LRUCache } from "lru-cache";
import { createColorConverter, type ColorConverter } from "../../../color/color-converter.ts";
import { writeScratchFile } from "../../../processes/scratch-file.ts";

/** The press and paper that a CMYK profile describes. */
export interface PressCondition {
  /** Undefined when Ghostscript separates with its own default profile. */
  profilePath: string | undefined;
  converter: ColorConverter;
}

const TAG_TABLE_SEARCH_BYTES = 1024;

/** A studio uses the same few profiles for all of its files. */
const conditions = new LRUCache<string, PressCondition>({
  max: 16,
  dispose: ({ profilePath, converter }) => {
    converter.close();
    if (profilePath) rmSync(profilePath);
  },
});

/** A compact profile has no B2A table, so it converts from CMYK only. */
function canSeparate(profile: Uint8Array): boolean {
  return Buffer.from(profile.subarray(0, TAG_TABLE_SEARCH_BYTES)).includes("B2A0");
}

/** Gives a function that looks up the condition of `profile`, which is valid until the next call. */
export function createConditionLookup(profile: Uint8Array | undefined): () => PressCondition {
  const key = profile ? hash("sha256", profile) : "default";

  function createCondition(): PressCondition {
    const condition = {
      profilePath: profile && canSeparate(profile) ? writeScratchFile(profile) : undefined,
      converter: createColorConverter({
        model: "cmyk",
        profile,
        bytesPerSample: 1,
        hasAlpha: false,
      }),
    };
    conditions.set(key, condition);
    return condition;
  }

  return () => conditions.get(key) ?? createCondition();
}
