import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { MarkBadge } from "@/features/canvas/marks/mark-badge";
import { useReview } from "../review/review-context";

/** Offers the other marks that lay under the tap which selected this one. */
export function StackPicker(): ReactNode {
  const { t } = useTranslation();
  const { listed, selected, stackedIds, selectAnnotation } = useReview();
  const stack = listed.filter(({ id }) => stackedIds.includes(id));
  if (!selected || stack.length < 2 || !stack.includes(selected)) return null;
  return (
    <View role="group" aria-label={t("viewer.stack.title")} style={styles.picker}>
      <Text variant="caption" color="muted">
        {t("viewer.stack.count", { total: stack.length })}
      </Text>
      <ScrollView horizontal keyboardShouldPersistTaps="handled">
        {stack.map(({ id, label, color }) => (
          <Touchable
            key={id}
            aria-label={t("viewer.thread.title", { label })}
            aria-pressed={id === selected.id}
            onPress={() => selectAnnotation(id)}
            style={[styles.option, id === selected.id && styles.selected]}
          >
            <MarkBadge label={label} color={color} />
          </Touchable>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  picker: {
    flexDirection: "row",
    alignItems: "center",
    gap: theme.spacing[2],
    paddingHorizontal: theme.spacing[4],
  },
  option: {
    minWidth: theme.sizes.control,
    height: theme.sizes.control,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: theme.radius.md,
  },
  selected: { backgroundColor: theme.colors.pressed },
}));
