export interface UserCaller {
  kind: "user";
  id: string;
  name: string;
  email: string;
  avatarId: string | null;
  sessionId: string;
}

export interface GuestCaller {
  kind: "guest";
  id: string;
  name: string;
  email: string;
  /** Null while the address is only typed, not proven. */
  confirmedAt: string | null;
  reviewerId: string | null;
  projectId: string;
  shareLinkId: string;
  permission: "view" | "comment";
  allowDownload: boolean;
}

/** An API key, or another integration acting through a job or a signed URL. */
export interface IntegrationCaller {
  kind: "integration";
  id: string;
  name: string;
  workspaceId: string;
  canWrite: boolean;
}

export type Caller = UserCaller | GuestCaller | IntegrationCaller;

/** Identifies a caller's credential. A user has one for each sign-in. */
export type CallerReference =
  | Pick<UserCaller, "kind" | "sessionId">
  | Pick<GuestCaller | IntegrationCaller, "kind" | "id">;

export function getCredentialId(caller: CallerReference): string {
  return caller.kind === "user" ? caller.sessionId : caller.id;
}

export const SYSTEM_ACTOR = { kind: "system", id: null, name: "Cropmark" } as const;

/** Who an ActivityEvent is attributed to. */
export type Actor = Caller | typeof SYSTEM_ACTOR;
