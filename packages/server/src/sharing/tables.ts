export interface ReviewerRow {
  id: string;
  projectId: string;
  email: string;
  name: string;
  userId: string | null;
  invitedAt: string | null;
  isAwaited: boolean;
  createdAt: string;
  removedAt: string | null;
}

export interface ShareLinkRow {
  id: string;
  projectId: string;
  reviewerId: string | null;
  tokenHash: string;
  encryptedToken: string;
  permission: "view" | "comment";
  allowDownload: boolean;
  expiresAt: string | null;
  revoked: boolean;
  createdBy: string | null;
  createdAt: string;
}

export interface GuestRow {
  id: string;
  shareLinkId: string;
  reviewerId: string | null;
  name: string;
  email: string;
  confirmedAt: string | null;
  createdAt: string;
}

interface GuestTokenRow {
  tokenHash: string;
  guestId: string;
  createdAt: string;
}

declare module "knex/types/tables" {
  interface Tables {
    reviewers: ReviewerRow;
    shareLinks: ShareLinkRow;
    guests: GuestRow;
    guestTokens: GuestTokenRow;
  }
}
