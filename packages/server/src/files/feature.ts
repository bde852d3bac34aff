import type { Feature } from "../feature.ts";

export const filesFeature: Feature = {};
