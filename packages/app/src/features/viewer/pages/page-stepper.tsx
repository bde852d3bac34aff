import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useShortcuts } from "@/keyboard/use-shortcuts";

interface PageStepperProps {
  pageNumber: number;
  pageCount: number;
  /** Called with 1 or -1. */
  onStep: (step: number) => void;
  /** Whether the picker that the page number opens is showing. */
  isPickerOpen: boolean;
  onTogglePicker: () => void;
  /** Replaces the forward arrow on the last page. */
  lastPageAction?: ReactNode;
}

/** Page arrows around the page number, with their shortcuts. A single page needs none. */
export function PageStepper(props: PageStepperProps): ReactNode {
  const { pageNumber, pageCount, onStep, isPickerOpen, onTogglePicker, lastPageAction } = props;
  const { t } = useTranslation();
  const previous = {
    keys: ["ArrowLeft", "PageUp"],
    description: t("viewer.pages.previous"),
    enabled: pageNumber > 1,
    run: () => onStep(-1),
  };
  const next = {
    keys: ["ArrowRight", "PageDown"],
    description: t("viewer.pages.next"),
    enabled: pageNumber < pageCount,
    run: () => onStep(1),
  };
  useShortcuts(t("viewer.pages.title"), [previous, next]);
  if (pageCount <= 1) return lastPageAction;
  return (
    <View style={styles.stepper}>
      <IconButton
        icon={ChevronLeft}
        label={previous.description}
        disabled={!previous.enabled}
        onPress={previous.run}
      />
      <Touchable
        aria-label={t("viewer.pages.position", { number: pageNumber, total: pageCount })}
        aria-expanded={isPickerOpen}
        onPress={onTogglePicker}
        style={styles.position}
      >
        <Text variant="label" aria-live="polite" style={styles.number}>
          {`${pageNumber} / ${pageCount}`}
        </Text>
      </Touchable>
      {lastPageAction && !next.enabled ? (
        lastPageAction
      ) : (
        <IconButton
          icon={ChevronRight}
          label={next.description}
          disabled={!next.enabled}
          onPress={next.run}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  stepper: { flexDirection: "row", alignItems: "center" },
  position: {
    minWidth: theme.sizes.control,
    minHeight: theme.sizes.control,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: theme.spacing[1.5],
    borderRadius: theme.radius.md,
  },
  number: { fontVariant: ["tabular-nums"] },
}));
