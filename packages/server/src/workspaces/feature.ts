import type { Feature } from "../feature.ts";

export const workspacesFeature: Feature = {};
