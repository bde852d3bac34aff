import type { CodeRequest } from "./accounts/schemas.ts";

type QueryValues = Record<string, string | number | null | undefined>;

function appendQuery(path: string, values: QueryValues): string {
  const query = new URLSearchParams();
  for (const [name, value] of Object.entries(values)) {
    if (value !== undefined && value !== null) query.set(name, String(value));
  }
  const queryString = query.toString();
  return queryString ? `${path}?${queryString}` : path;
}

export function getBoardPath(workspaceId: string): string {
  return `/workspaces/${workspaceId}`;
}

export function getNewProjectPath(workspaceId: string): string {
  return `${getBoardPath(workspaceId)}/new-project`;
}

export type ProjectTab = "files" | "discussion" | "activity";

interface ProjectTarget {
  projectId: string;
  tab?: ProjectTab;
  commentId?: string | null;
}

export function getProjectPath({ projectId, tab, commentId }: ProjectTarget): string {
  return appendQuery(`/projects/${projectId}`, { tab, comment: commentId });
}

export interface ViewerTarget {
  versionId: string;
  page?: number;
  annotationId?: string | null;
}

export function getViewerPath(
  projectId: string,
  { versionId, page, annotationId }: ViewerTarget,
): string {
  return appendQuery(`/projects/${projectId}/versions/${versionId}`, {
    page,
    annotation: annotationId,
  });
}

export function getReviewPath(token: string, target?: ViewerTarget): string {
  return appendQuery(`/review/${token}`, {
    version: target?.versionId,
    page: target?.page,
    annotation: target?.annotationId,
  });
}

export interface CompareTarget {
  olderVersionId: string;
  newerVersionId: string;
  page?: number;
}

export function getComparePath(projectId: string, target: CompareTarget): string {
  return appendCompareTarget(`/projects/${projectId}`, target);
}

export function getReviewComparePath(token: string, target: CompareTarget): string {
  return appendCompareTarget(`/review/${token}`, target);
}

function appendCompareTarget(basePath: string, target: CompareTarget): string {
  return appendQuery(`${basePath}/compare`, {
    older: target.olderVersionId,
    newer: target.newerVersionId,
    page: target.page,
  });
}

/** Without `reportId`, the screen makes a new report. */
export function getReportPath(projectId: string, reportId?: string): string {
  return appendQuery(`/projects/${projectId}/report`, { report: reportId });
}

export function getSettingsPath(workspaceId: string, section?: string): string {
  return `${getBoardPath(workspaceId)}/settings${section ? `/${section}` : ""}`;
}

export function getInvitationPath(invitationId: string): string {
  return `/invitations/${invitationId}`;
}

export function getUnsubscribePath(token: string): string {
  return `/unsubscribe/${token}`;
}

/** `next` is the path to open after signing in. */
export function getSignInPath(target: Partial<CodeRequest> = {}): string {
  return appendQuery("/sign-in", target);
}

export function getSignInCodePath(target: Partial<CodeRequest> & { code?: string }): string {
  return appendQuery("/sign-in/code", target);
}

/** Opens a review in the phone app, whichever server the app was built for. */
export function getReviewAppLink(token: string, serverUrl: string): string {
  return appendQuery(`cropmark:/${getReviewPath(token)}`, { server: serverUrl });
}
