import Maximize from "lucide-react-native/icons/maximize";
import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import ScanSearch from "lucide-react-native/icons/scan-search";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";
import { IconButton } from "@/components/ui/icon-button";
import { Menu } from "@/components/ui/overlays/menu";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { hasFinePointer } from "@/device/pointer";
import { useShortcuts } from "@/keyboard/use-shortcuts";
import { ARROW_KEYS } from "../arrow-keys";
import type { CameraController } from "../camera/use-camera";
import { FloatingBar } from "./floating-bar";

const ZOOM_STEP = 1.5;
const PAN_STEP = 120;
const MIN_WIDTH_FOR_STEP_BUTTONS = 560;

/** The zoom level with its menu, and the keyboard's equivalents of every camera gesture. */
export function ZoomControl({ camera }: { camera: CameraController }): ReactNode {
  const { t } = useTranslation();
  const { layout, zoomTo, zoomBy, panBy } = camera;
  const zoomIn = {
    keys: ["+", "="],
    label: t("canvas.zoom.in"),
    icon: Plus,
    onSelect: () => zoomBy(ZOOM_STEP),
  };
  const zoomOut = {
    keys: "-",
    label: t("canvas.zoom.out"),
    icon: Minus,
    onSelect: () => zoomBy(1 / ZOOM_STEP),
  };
  const commands = [
    {
      keys: "0",
      label: t("canvas.zoom.fit"),
      icon: Maximize,
      onSelect: () => zoomTo(layout.fitScale),
    },
    { keys: "1", label: t("canvas.zoom.actualSize"), icon: ScanSearch, onSelect: () => zoomTo(1) },
    zoomIn,
    zoomOut,
  ];
  useShortcuts(t("canvas.zoom.title"), [
    ...commands.map(({ keys, label, onSelect }) => ({ keys, description: label, run: onSelect })),
    ...ARROW_KEYS.map(({ key, direction, x, y }) => ({
      keys: `shift+${key}`,
      description: t(`canvas.pan.${direction}`),
      run: () => panBy({ x: -x * PAN_STEP, y: -y * PAN_STEP }),
    })),
  ]);

  const percent = Math.max(1, Math.round((camera.rendered?.scale ?? layout.fitScale) * 100));
  const showsSteps = hasFinePointer && camera.viewport.width >= MIN_WIDTH_FOR_STEP_BUTTONS;
  return (
    <FloatingBar>
      {showsSteps && (
        <IconButton icon={Minus} label={zoomOut.label} shortcut="-" onPress={zoomOut.onSelect} />
      )}
      <Menu
        label={t("canvas.zoom.title")}
        items={commands}
        placement="top-end"
        renderTrigger={(props) => (
          <Touchable
            {...props}
            aria-label={t("canvas.zoom.level", { percent })}
            style={styles.level}
          >
            <Text variant="label" maxFontSizeMultiplier={1.2} style={styles.percent}>
              {t("canvas.zoom.percent", { percent })}
            </Text>
          </Touchable>
        )}
      />
      {showsSteps && (
        <IconButton icon={Plus} label={zoomIn.label} shortcut="+" onPress={zoomIn.onSelect} />
      )}
    </FloatingBar>
  );
}

const styles = StyleSheet.create((theme) => ({
  level: {
    minWidth: 50,
    minHeight: theme.sizes.control,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: theme.radius.md,
  },
  percent: { fontVariant: ["tabular-nums"] },
}));
