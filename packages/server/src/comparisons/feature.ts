import type { Feature } from "../feature.ts";
import { handleRead } from "../http/handlers.ts";
import { getComparison } from "./get-comparison.ts";

export const comparisonsFeature: Feature = { routes: [handleRead("getComparison", getComparison)] };
