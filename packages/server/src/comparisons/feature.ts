import type { Feature } from "../feature.ts";

export const comparisonsFeature: Feature = {};
