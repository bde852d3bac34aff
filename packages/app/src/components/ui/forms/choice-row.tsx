import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Text } from "../text";
import { Touchable } from "../touchable";

export interface ToggleProps {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

interface ChoiceRowProps extends ToggleProps {
  role: "checkbox" | "radio" | "switch";
  indicator: ReactNode;
}

/** The row of a checkbox, radio button or switch. The whole row is the touch target. */
export function ChoiceRow({
  role,
  label,
  description,
  value,
  onChange,
  disabled,
  indicator,
}: ChoiceRowProps): ReactNode {
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={value}
      accessibilityHint={description}
      disabled={disabled}
      feedback="fade"
      onPress={() => onChange(!value)}
      style={[styles.row, role === "switch" && styles.reversed]}
    >
      {indicator}
      <View style={styles.text}>
        <Text>{label}</Text>
        {description ? (
          <Text variant="small" color="muted">
            {description}
          </Text>
        ) : null}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: theme.spacing[3],
    minHeight: theme.sizes.control,
    paddingVertical: theme.spacing[1.5],
    borderRadius: theme.radius.sm,
    _web: { outlineOffset: 2, userSelect: "none" },
  },
  reversed: { flexDirection: "row-reverse" },
  text: { flexGrow: 1, flexShrink: 1 },
}));
