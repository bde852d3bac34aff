import type { Stage } from "../workspaces/schemas.ts";
import type { ProjectStatus, ProjectSummary } from "./schemas.ts";

/** The statuses in which a project can be overdue. */
export const OPEN_STATUSES: readonly ProjectStatus[] = ["active", "changes_requested"];

/** `today` is the calendar date in the viewer's time zone. */
export function isProjectOverdue(
  { status, dueDate }: Pick<ProjectSummary, "status" | "dueDate">,
  today: string,
): boolean {
  return dueDate !== null && dueDate < today && OPEN_STATUSES.includes(status);
}

interface StageMove {
  status: ProjectStatus;
  sourceStage: Pick<Stage, "isFinal">;
  targetStage: Pick<Stage, "isFinal">;
}

/** Reopening ends every standing decision, so the app asks for confirmation first. */
export function isReopeningMove({ status, sourceStage, targetStage }: StageMove): boolean {
  return sourceStage.isFinal && !targetStage.isFinal && status !== "active";
}
