import type { MailPurpose } from "@cropmark/contract/approvals/schemas";
import type { LinkPermission } from "@cropmark/contract/sharing/schemas";

export interface ReviewerRow {
  id: string;
  projectId: string;
  email: string;
  name: string;
  userId: string | null;
  invitedAt: string | null;
  invitationMessage: string | null;
  step: number;
  isHeld: boolean;
  isAwaited: boolean;
  notifiedSequence: number | null;
  lastMailId: string | null;
  lastMailPurpose: MailPurpose | null;
  reminderCount: number;
  silentSince: string | null;
  openedAt: string | null;
  confirmedAt: string | null;
  createdAt: string;
  removedAt: string | null;
  removalReason: string | null;
}

export interface ShareLinkRow {
  id: string;
  projectId: string;
  reviewerId: string | null;
  tokenHash: string;
  encryptedToken: string;
  permission: LinkPermission;
  allowDownload: boolean;
  expiresAt: string | null;
  revoked: boolean;
  creatorName: string;
  isCreatedByUser: boolean;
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
  removedAt: string | null;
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
