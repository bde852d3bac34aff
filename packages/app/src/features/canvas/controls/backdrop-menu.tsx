import Contrast from "lucide-react-native/icons/contrast";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Menu } from "@/components/ui/overlays/menu";
import type { Backdrop } from "../page/backdrops";
import { FloatingBar } from "./floating-bar";

const BACKDROPS: readonly Backdrop[] = ["light", "grey", "dark"];

interface BackdropMenuProps {
  value: Backdrop;
  onChange: (backdrop: Backdrop) => void;
}

export function BackdropMenu({ value, onChange }: BackdropMenuProps): ReactNode {
  const { t } = useTranslation();
  return (
    <FloatingBar>
      <Menu
        label={t("canvas.backdrop.title")}
        icon={Contrast}
        items={BACKDROPS.map((backdrop) => ({
          label: t(`canvas.backdrop.${backdrop}`),
          checked: backdrop === value,
          onSelect: () => onChange(backdrop),
        }))}
      />
    </FloatingBar>
  );
}
