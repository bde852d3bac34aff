export interface UserRow {
  id: string;
  email: string;
  displayName: string;
  passwordHash: string | null;
  createdAt: string;
  deletedAt: string | null;
}

interface SessionRow {
  id: string;
  userId: string;
  createdAt: string;
}

interface SessionTokenRow {
  tokenHash: string;
  sessionId: string;
  kind: "access" | "refresh";
  expiresAt: string;
}

declare module "knex/types/tables" {
  interface Tables {
    users: UserRow;
    sessions: SessionRow;
    sessionTokens: SessionTokenRow;
  }
}
