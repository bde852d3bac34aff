import { hash } from "node:crypto";
import { rmSync, writeFileSync } from "node:fs";
import path from "node:path";
import { LRUCache } from "lru-cache";
import { createColorConverter, type ColorConverter } from "../../../color/color-converter.ts";
import { getScratchDirectory } from "../../../pool/worker-settings.ts";

/** The press and paper that a CMYK profile describes. */
export interface PressCondition {
  /** Undefined for the default profile. */
  profilePath: string | undefined;
  converter: ColorConverter;
}

/** A studio uses the same few profiles for all of its files. */
const conditions = new LRUCache<string, PressCondition>({
  max: 16,
  dispose: ({ profilePath, converter }) => {
    converter.close();
    if (profilePath) rmSync(profilePath);
  },
});

/** Gives a function that looks up the condition of `profile`, which is valid until the next call. */
export function createConditionLookup(profile: Uint8Array | undefined): () => PressCondition {
  const key = profile ? hash("sha256", profile) : "default";

  function createCondition(): PressCondition {
    const profilePath = path.join(getScratchDirectory(), `${key}.icc`);
    if (profile) writeFileSync(profilePath, profile);
    const condition = {
      profilePath: profile && profilePath,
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
