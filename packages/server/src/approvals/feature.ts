import type { Feature } from "../feature.ts";

export const approvalsFeature: Feature = {};
