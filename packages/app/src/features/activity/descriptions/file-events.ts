import { getViewerPath } from "@cropmark/contract/app-paths";
import type { fileEvents } from "@cropmark/contract/files/events";
import { t } from "i18next";
import EyeOff from "lucide-react-native/icons/eye-off";
import Image from "lucide-react-native/icons/image";
import ImageOff from "lucide-react-native/icons/image-off";
import Pencil from "lucide-react-native/icons/pencil";
import Upload from "lucide-react-native/icons/upload";
import { type EventDescribers, getFilesTabPath } from "./description";

export const fileDescribers: EventDescribers<keyof typeof fileEvents | "file.import_failed"> = {
  "version.created": ({ actor, payload }, projectId) => ({
    icon: Upload,
    tone: "info",
    sentence: t("activity.file.uploaded", { actor, ...payload }),
    path: getViewerPath(projectId, payload),
  }),
  "version.rendered": ({ payload }, projectId) => ({
    icon: Image,
    sentence: t("activity.file.rendered", payload),
    path: getViewerPath(projectId, payload),
  }),
  "version.render_failed": ({ payload }, projectId) => ({
    icon: ImageOff,
    tone: "danger",
    sentence: t("activity.file.renderFailed", payload),
    quotes: [payload.renderError],
    path: getViewerPath(projectId, payload),
  }),
  "asset.renamed": ({ actor, payload }, projectId) => ({
    icon: Pencil,
    sentence: t("activity.file.renamed", { actor, ...payload }),
    path: getFilesTabPath(projectId),
  }),
  "asset.withdrawn": ({ actor, payload }, projectId) => ({
    icon: EyeOff,
    sentence: t("activity.file.withdrawn", { actor, ...payload }),
    path: getFilesTabPath(projectId),
  }),
  "file.import_failed": ({ payload }, projectId) => ({
    icon: ImageOff,
    tone: "danger",
    sentence: t("activity.file.importFailed", payload),
    quotes: [payload.reason],
    path: getFilesTabPath(projectId),
  }),
};
