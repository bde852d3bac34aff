import { getReportPath } from "@cropmark/contract/app-paths";
import type { reportEvents } from "@cropmark/contract/reports/events";
import { t } from "i18next";
import FileText from "lucide-react-native/icons/file-text";
import type { EventDescribers } from "./description";

export const reportDescribers: EventDescribers<keyof typeof reportEvents> = {
  "report.created": ({ actor, payload }, projectId) => ({
    icon: FileText,
    sentence: t(`reports.activity.${payload.trigger}`, { actor }),
    path: getReportPath(projectId, payload.reportId),
  }),
};
