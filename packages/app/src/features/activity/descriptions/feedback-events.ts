import type { ActivityEvent } from "@cropmark/contract/activity/schemas";
import { getProjectPath, getViewerPath } from "@cropmark/contract/app-paths";
import type { feedbackEvents } from "@cropmark/contract/feedback/events";
import { mapValues } from "es-toolkit/object";
import { t } from "i18next";
import Check from "lucide-react-native/icons/check";
import MapPin from "lucide-react-native/icons/map-pin";
import MessageSquare from "lucide-react-native/icons/message-square";
import Pencil from "lucide-react-native/icons/pencil";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import Trash from "lucide-react-native/icons/trash";
import type { EventDescribers, EventDescription } from "./description";

type FeedbackEventType = keyof typeof feedbackEvents;

const ICONS = {
  "annotation.created": MapPin,
  "annotation.edited": Pencil,
  "annotation.resolved": Check,
  "annotation.reopened": RotateCcw,
  "annotation.deleted": Trash,
  "comment.created": MessageSquare,
  "comment.edited": Pencil,
  "comment.deleted": Trash,
};

function describeFeedback(
  { type, actor, payload }: ActivityEvent<FeedbackEventType>,
  projectId: string,
): EventDescription {
  const { versionId, label = "", assetTitle = "", versionNumber = 0 } = payload;
  const commentId = "commentId" in payload ? payload.commentId : null;
  const mark = t("activity.annotation.subject", { label, assetTitle, versionNumber });
  return {
    icon: ICONS[type],
    sentence: t(`activity.${type}`, { actor, mark, context: versionId ? undefined : "discussion" }),
    quotes: [
      "body" in payload ? payload.body : null,
      "previousBody" in payload ? t("activity.previousText", payload) : null,
    ],
    path: versionId
      ? getViewerPath(projectId, { ...payload, versionId })
      : getProjectPath({ projectId, tab: "discussion", commentId }),
  };
}

export const feedbackDescribers: EventDescribers<FeedbackEventType> = mapValues(
  ICONS,
  () => describeFeedback,
);
