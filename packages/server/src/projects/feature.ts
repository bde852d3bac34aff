import type { Feature } from "../feature.ts";

export const projectsFeature: Feature = {};
