import { range } from "es-toolkit/math";
import { t } from "i18next";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { getAdjacentItem } from "@/features/viewer/get-adjacent-item";
import { useShortcuts } from "@/keyboard/use-shortcuts";
import { type CompareState, useCompare } from "../state/compare-context";

function describeChanges({ versions, pair, comparisonQuery, selection }: CompareState): string {
  if (pair.older === null) return t("compare.changes.onlyIn", { number: versions.newer.number });
  if (pair.newer === null) return t("compare.changes.onlyIn", { number: versions.older.number });
  const count = comparisonQuery.data?.regions.length;
  if (count === undefined) {
    return t(comparisonQuery.isFetching ? "compare.changes.finding" : "compare.changes.failed");
  }
  if (selection?.kind !== "region") return t("compare.changes.count", { count });
  return t("compare.changes.position", { number: selection.index + 1, total: count });
}

interface ChangeBarProps {
  /** Makes the summary open and close the list below it. */
  toggle?: { isOpen: boolean; onPress: () => void };
}

/** How many changes the pair on screen has, and the buttons that step through them. */
export function ChangeBar({ toggle }: ChangeBarProps): ReactNode {
  const state = useCompare();
  const summary = (
    <Text weight="semibold" aria-live="polite" style={styles.text}>
      {describeChanges(state)}
    </Text>
  );
  return (
    <View style={styles.bar}>
      {toggle ? (
        <Touchable
          aria-expanded={toggle.isOpen}
          feedback="fade"
          onPress={toggle.onPress}
          style={styles.summary}
        >
          {summary}
          <Icon icon={toggle.isOpen ? ChevronDown : ChevronUp} />
        </Touchable>
      ) : (
        <View style={styles.summary}>{summary}</View>
      )}
      <StepButtons />
    </View>
  );
}

function StepButtons(): ReactNode {
  const { pairs, pair, stepPair, comparisonQuery, selection, setSelection } = useCompare();
  const count = comparisonQuery.data?.regions.length ?? 0;
  const current = selection?.kind === "region" ? selection.index : undefined;
  // After a page's last change the same button continues on the next page.
  const turnsPage = pair !== pairs.at(-1) && (count === 0 || current === count - 1);

  function stepChange(step: number): void {
    const index = getAdjacentItem(range(count), { current, step });
    if (step > 0 && turnsPage) stepPair(1);
    else if (index !== undefined) setSelection({ kind: "region", index });
  }

  const enabled = !comparisonQuery.isLoading;
  useShortcuts(t("compare.title"), [
    { keys: "j", description: t("compare.changes.next"), enabled, run: () => stepChange(1) },
    { keys: "k", description: t("compare.changes.previous"), enabled, run: () => stepChange(-1) },
  ]);

  if (comparisonQuery.isLoadingError) {
    return <Button label={t("common.retry")} onPress={() => comparisonQuery.refetch()} />;
  }
  if (enabled && count === 0 && !turnsPage) return null;
  return (
    <>
      {count > 1 && (
        <IconButton
          variant="secondary"
          icon={ChevronLeft}
          label={t("compare.changes.previous")}
          shortcut="k"
          onPress={() => stepChange(-1)}
        />
      )}
      <Button
        variant="primary"
        label={t(turnsPage && enabled ? "compare.changes.nextPage" : "compare.changes.next")}
        loading={!enabled}
        onPress={() => stepChange(1)}
      />
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: theme.spacing[2],
    padding: theme.spacing[2],
    borderBottomWidth: 1,
    borderColor: theme.colors.border,
  },
  summary: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: theme.spacing[1.5],
    minHeight: theme.sizes.control,
    paddingLeft: theme.spacing[2],
  },
  text: { flexShrink: 1 },
}));
