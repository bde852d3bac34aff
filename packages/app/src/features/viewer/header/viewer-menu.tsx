import { compact } from "es-toolkit/array";
import Download from "lucide-react-native/icons/download";
import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import Keyboard from "lucide-react-native/icons/keyboard";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Menu, type MenuItem } from "@/components/ui/overlays/menu";
import { hasFinePointer } from "@/device/pointer";
import { downloadVersion } from "@/features/files/download-version";
import { openShortcutHelp } from "@/keyboard/shortcut-help";
import { useShortcuts } from "@/keyboard/use-shortcuts";
import { useReview } from "../review/review-context";

export function ViewerMenu({ extraItems }: { extraItems?: readonly MenuItem[] }): ReactNode {
  const { t } = useTranslation();
  const { proof, areMarksHidden, setAreMarksHidden } = useReview();
  const { version } = proof;
  const marksItem = {
    label: t(areMarksHidden ? "viewer.showMarks" : "viewer.hideMarks"),
    icon: areMarksHidden ? Eye : EyeOff,
    onSelect: () => setAreMarksHidden(!areMarksHidden),
  };
  useShortcuts(t("viewer.list.title"), [
    { keys: "h", description: marksItem.label, run: marksItem.onSelect },
  ]);
  const items = compact([
    version.renderState === "ready" && marksItem,
    version.downloadUrl !== undefined && {
      label: t("canvas.download"),
      icon: Download,
      onSelect: () => downloadVersion(version),
    },
    hasFinePointer && {
      label: t("shell.shortcuts.title"),
      icon: Keyboard,
      onSelect: openShortcutHelp,
    },
    ...(extraItems ?? []),
  ]);
  return items.length > 0 && <Menu label={t("common.moreActions")} items={items} />;
}
