import type { sharingEvents } from "@cropmark/contract/sharing/events";
import { t } from "i18next";
import Eye from "lucide-react-native/icons/eye";
import Link from "lucide-react-native/icons/link";
import MailCheck from "lucide-react-native/icons/mail-check";
import Pencil from "lucide-react-native/icons/pencil";
import Unlink from "lucide-react-native/icons/unlink";
import { formatDateTime } from "@/i18n/format";
import { type EventDescribers, getFilesTabPath } from "./description";

export const sharingDescribers: EventDescribers<keyof typeof sharingEvents> = {
  "share_link.created": ({ actor, payload: { permission, expiresAt } }) => ({
    icon: Link,
    sentence: t(`activity.link.created.${permission}`, { actor }),
    quotes: [expiresAt && t("activity.link.expiry", { date: formatDateTime(expiresAt) })],
    opensShareLinks: true,
  }),
  "share_link.revoked": ({ actor, payload }) => ({
    icon: Unlink,
    sentence: t(`activity.link.revoked.${payload.permission}`, { actor }),
    opensShareLinks: true,
  }),
  "guest.entered": ({ payload: { name, email, isConfirmed } }, projectId) => ({
    icon: Eye,
    sentence: t("activity.guest.entered", {
      name: isConfirmed ? name : t("activity.unconfirmed", { name }),
    }),
    quotes: [email],
    // Only an invited reviewer enters confirmed. Anyone else came through a share link.
    ...(isConfirmed ? { path: getFilesTabPath(projectId) } : { opensShareLinks: true }),
  }),
  "guest.confirmed": ({ payload }, projectId) => ({
    icon: MailCheck,
    sentence: t("activity.guest.confirmed", payload),
    path: getFilesTabPath(projectId),
  }),
  "guest.renamed": ({ payload }) => ({
    icon: Pencil,
    sentence: t("activity.guest.renamed", payload),
  }),
};
