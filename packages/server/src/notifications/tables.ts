import type { MailPreferences, NotificationType } from "@cropmark/contract/notifications/schemas";

export interface NotificationRow {
  id: string;
  recipientId: string;
  recipientKind: "user" | "reviewer" | "guest";
  type: NotificationType;
  targetId: string;
  projectId: string;
  versionId: string | null;
  annotationId: string | null;
  actorId: string | null;
  actorName: string;
  read: boolean;
  mailTo: string | null;
  createdAt: string;
}

declare module "knex/types/tables" {
  interface Tables {
    notifications: NotificationRow;
    projectFollowers: { projectId: string; userId: string };
    mailPreferences: MailPreferences;
    guestMailOptIns: { guestId: string; createdAt: string };
  }
}
