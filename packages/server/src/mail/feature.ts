import type { Feature } from "../feature.ts";

export const mailFeature: Feature = {};
