export interface UserRow {
  id: string;
  email: string;
  displayName: string;
  passwordHash: string | null;
  /** In E.164 form, and stored only after its code was confirmed. */
  phoneNumber: string | null;
  avatarId: string | null;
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
  generation: number;
  expiresAt: string;
}

interface VerificationCodeRow {
  purpose: string;
  address: string;
  codeHash: string;
  expiresAt: string;
}

declare module "knex/types/tables" {
  interface Tables {
    users: UserRow;
    sessions: SessionRow;
    sessionTokens: SessionTokenRow;
    verificationCodes: VerificationCodeRow;
  }
}
