import { getReportPath, getViewerPath } from "@cropmark/contract/app-paths";
import type { approvalEvents } from "@cropmark/contract/approvals/events";
import { t } from "i18next";
import BadgeCheck from "lucide-react-native/icons/badge-check";
import Check from "lucide-react-native/icons/check";
import ListOrdered from "lucide-react-native/icons/list-ordered";
import Mail from "lucide-react-native/icons/mail";
import PenLine from "lucide-react-native/icons/pen-line";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import UserMinus from "lucide-react-native/icons/user-minus";
import UserPlus from "lucide-react-native/icons/user-plus";
import { type EventDescribers, getFilesTabPath } from "./description";

export const approvalDescribers: EventDescribers<keyof typeof approvalEvents> = {
  "reviewer.invited": ({ actor, payload: { email, isHeld } }, projectId) => ({
    icon: UserPlus,
    sentence: t(isHeld ? "activity.reviewer.held" : "activity.reviewer.invited", { actor, email }),
    path: getFilesTabPath(projectId),
  }),
  "reviewer.notified": ({ payload }, projectId) => ({
    icon: Mail,
    sentence: t(`activity.reviewer.notified.${payload.purpose}`, payload),
    path: getFilesTabPath(projectId),
  }),
  "reviewer.step_changed": ({ actor, payload }, projectId) => ({
    icon: ListOrdered,
    sentence: t("activity.reviewer.stepChanged", { actor, ...payload }),
    path: getFilesTabPath(projectId),
  }),
  "reviewer.removed": ({ actor, payload }, projectId) => ({
    icon: UserMinus,
    sentence: t("activity.reviewer.removed", { actor, ...payload }),
    quotes: [payload.reason],
    path: getFilesTabPath(projectId),
  }),
  "decision.created": ({ payload }, projectId) => {
    const { kind, confirmation, reviewerName: name } = payload;
    const reviewerName = confirmation === "none" ? t("activity.unconfirmed", { name }) : name;
    return {
      icon: kind === "approved" ? Check : PenLine,
      tone: kind === "approved" ? "success" : "warning",
      sentence: t(`activity.decision.${kind}`, { ...payload, reviewerName }),
      quotes: [payload.note],
      path: getViewerPath(projectId, payload),
    };
  },
  "project.approved": (_event, projectId) => ({
    icon: BadgeCheck,
    tone: "success",
    sentence: t("activity.project.approved"),
    path: getReportPath(projectId),
  }),
  "project.approval_lost": (_event, projectId) => ({
    icon: RotateCcw,
    sentence: t("activity.project.approvalLost"),
    path: getFilesTabPath(projectId),
  }),
  "project.changes_requested": (_event, projectId) => ({
    icon: PenLine,
    sentence: t("activity.project.changesRequested"),
    path: getFilesTabPath(projectId),
  }),
  "project.reopened": ({ actor }, projectId) => ({
    icon: RotateCcw,
    sentence: t("activity.project.reopened", { actor }),
    path: getFilesTabPath(projectId),
  }),
};
