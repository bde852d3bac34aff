import type { Feature } from "../feature.ts";

export const feedbackFeature: Feature = {};
