import { accountRoutes } from "./accounts/routes.ts";
import { activityRoutes } from "./activity/routes.ts";
import { approvalRoutes } from "./approvals/routes.ts";
import { comparisonRoutes } from "./comparisons/routes.ts";
import { feedbackRoutes } from "./feedback/routes.ts";
import { fileRoutes } from "./files/routes.ts";
import { integrationRoutes } from "./integrations/routes.ts";
import { notificationRoutes } from "./notifications/routes.ts";
import { projectRoutes } from "./projects/routes.ts";
import { pushRoutes } from "./push/routes.ts";
import { reportRoutes } from "./reports/routes.ts";
import { sharingRoutes } from "./sharing/routes.ts";
import { systemRoutes } from "./system/routes.ts";
import { workspaceRoutes } from "./workspaces/routes.ts";

/** Every API route by name. Server validation, client types and OpenAPI all derive from it. */
export const routes = {
  ...systemRoutes,
  ...accountRoutes,
  ...workspaceRoutes,
  ...projectRoutes,
  ...fileRoutes,
  ...feedbackRoutes,
  ...comparisonRoutes,
  ...sharingRoutes,
  ...approvalRoutes,
  ...activityRoutes,
  ...notificationRoutes,
  ...pushRoutes,
  ...reportRoutes,
  ...integrationRoutes,
};

export type RouteName = keyof typeof routes;
