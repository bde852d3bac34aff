import { getBoardPath } from "@cropmark/contract/app-paths";
import type { DetailChange, projectEvents } from "@cropmark/contract/projects/events";
import { t } from "i18next";
import Archive from "lucide-react-native/icons/archive";
import ArchiveRestore from "lucide-react-native/icons/archive-restore";
import Pencil from "lucide-react-native/icons/pencil";
import Plus from "lucide-react-native/icons/plus";
import SquareKanban from "lucide-react-native/icons/square-kanban";
import { formatDate } from "@/i18n/format";
import { type EventDescribers, getFilesTabPath } from "./description";

function formatDetail(field: DetailChange["field"], value: string | null): string {
  if (value === null) return t("activity.project.noValue");
  return field === "dueDate" ? formatDate(value) : value;
}

function describeChange({ field, value, previousValue }: DetailChange): string {
  return t("activity.project.change", {
    field: t(`projects.fields.${field}`),
    previousValue: formatDetail(field, previousValue),
    value: formatDetail(field, value),
  });
}

export const projectDescribers: EventDescribers<keyof typeof projectEvents> = {
  "project.created": ({ actor }, projectId) => ({
    icon: Plus,
    sentence: t("activity.project.created", { actor }),
    path: getFilesTabPath(projectId),
  }),
  "project.updated": ({ actor, payload }, projectId) => ({
    icon: Pencil,
    sentence: t("activity.project.updated", { actor }),
    quotes: payload.changes.map(describeChange),
    path: getFilesTabPath(projectId),
  }),
  "project.moved": ({ actor, payload, workspaceId }) => ({
    icon: SquareKanban,
    sentence: payload.isManual
      ? t("activity.project.moved", { actor, ...payload })
      : t("activity.project.movedAutomatically", payload),
    path: getBoardPath(workspaceId),
  }),
  "project.reordered": ({ actor, payload, workspaceId }) => ({
    icon: SquareKanban,
    sentence: t("activity.project.reordered", { actor, ...payload }),
    path: getBoardPath(workspaceId),
  }),
  "project.archived": ({ actor }) => ({
    icon: Archive,
    sentence: t("activity.project.archived", { actor }),
  }),
  "project.restored": ({ actor }, projectId) => ({
    icon: ArchiveRestore,
    sentence: t("activity.project.restored", { actor }),
    path: getFilesTabPath(projectId),
  }),
};
