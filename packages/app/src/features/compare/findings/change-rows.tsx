import type { ChangedRegion, TextChange } from "@cropmark/contract/comparisons/schemas";
import { hasArea } from "@cropmark/contract/geometry/boxes";
import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { describePosition } from "@/features/viewer/marks/page-regions";
import { CHANGE_COLOR } from "../change-color";
import { useCompare } from "../state/compare-context";

interface ChangeRowProps {
  kind: "region" | "text";
  index: number;
  label?: string;
  children: ReactNode;
}

function ChangeRow({ kind, index, label, children }: ChangeRowProps): ReactNode {
  const { selection, setSelection } = useCompare();
  const isSelected = selection?.kind === kind && selection.index === index;
  return (
    <Touchable
      aria-label={label}
      onPress={() => setSelection({ kind, index })}
      style={[styles.row, isSelected && styles.selected]}
    >
      {children}
    </Touchable>
  );
}

export function RegionRow({ index, region }: { index: number; region: ChangedRegion }): ReactNode {
  const { t } = useTranslation();
  const { pair } = useCompare();
  const side = hasArea(region.newer) ? "newer" : "older";
  return (
    <ChangeRow kind="region" index={index}>
      <View style={styles.line}>
        <View style={styles.marker}>
          <View style={styles.swatch} />
        </View>
        <Text variant="label">{t("compare.changes.name", { number: index + 1 })}</Text>
        <Text variant="small" color="muted" style={styles.text}>
          {describePosition({ shape: "rect", geometry: region[side] }, pair[side] ?? 1)}
        </Text>
      </View>
    </ChangeRow>
  );
}

const PHRASE_KINDS = [
  { name: "removed", icon: Minus, color: "danger" },
  { name: "added", icon: Plus, color: "success" },
] as const;

export function TextChangeRow({ index, change }: { index: number; change: TextChange }): ReactNode {
  const { t } = useTranslation();
  const phrases = PHRASE_KINDS.flatMap((kind) => {
    const text = change[kind.name]?.text;
    return text ? [{ ...kind, text }] : [];
  });
  const label = phrases.map(({ name, text }) => t(`compare.text.${name}`, { text })).join(", ");
  return (
    <ChangeRow kind="text" index={index} label={label}>
      {phrases.map(({ name, icon, color, text }) => (
        <View key={name} style={styles.line}>
          <View style={styles.marker}>
            <Icon icon={icon} color={color} />
          </View>
          <Text variant="small" color={color} style={styles.text}>
            {text}
          </Text>
        </View>
      ))}
    </ChangeRow>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: {
    gap: theme.spacing[1],
    paddingVertical: theme.spacing[3],
    paddingHorizontal: theme.spacing[4],
    borderBottomWidth: 1,
    borderColor: theme.colors.border,
  },
  selected: { backgroundColor: theme.colors.surfaceSunken },
  line: { flexDirection: "row", gap: theme.spacing[3] },
  marker: { width: 32, height: 20, alignItems: "center", justifyContent: "center" },
  swatch: { width: 18, height: 14, borderRadius: 2, borderWidth: 2, borderColor: CHANGE_COLOR },
  text: { flex: 1 },
}));
