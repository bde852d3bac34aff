import { accountsFeature } from "./accounts/feature.ts";
import { activityFeature } from "./activity/feature.ts";
import { approvalsFeature } from "./approvals/feature.ts";
import { cleanupFeature } from "./cleanup/feature.ts";
import { comparisonsFeature } from "./comparisons/feature.ts";
import type { Feature } from "./feature.ts";
import { feedbackFeature } from "./feedback/feature.ts";
import { filesFeature } from "./files/feature.ts";
import { integrationsFeature } from "./integrations/feature.ts";
import { mailFeature } from "./mail/feature.ts";
import { notificationsFeature } from "./notifications/feature.ts";
import { projectsFeature } from "./projects/feature.ts";
import { pushFeature } from "./push/feature.ts";
import { reportsFeature } from "./reports/feature.ts";
import { sharingFeature } from "./sharing/feature.ts";
import { systemFeature } from "./system/feature.ts";
import { workspacesFeature } from "./workspaces/feature.ts";
import { createWritesFeature } from "./writes/feature.ts";

const productFeatures: Feature[] = [
  accountsFeature,
  workspacesFeature,
  projectsFeature,
  filesFeature,
  feedbackFeature,
  comparisonsFeature,
  sharingFeature,
  approvalsFeature,
  activityFeature,
  notificationsFeature,
  pushFeature,
  reportsFeature,
  integrationsFeature,
  mailFeature,
  cleanupFeature,
  systemFeature,
];

const subscribers = productFeatures.flatMap((feature) => feature.subscribers ?? []);

export const features: Feature[] = [...productFeatures, createWritesFeature(subscribers)];
