import type { Feature } from "../feature.ts";

export const activityFeature: Feature = {};
