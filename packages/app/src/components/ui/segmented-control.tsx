import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Icon } from "./icon";
import type { SingleChoiceProps } from "./option";
import { Text } from "./text";
import { Touchable } from "./touchable";

interface SegmentedControlProps<Value extends string | number> extends SingleChoiceProps<Value> {
  /** Hides the options' labels, which remain their accessible names. */
  iconsOnly?: boolean;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  iconsOnly = false,
}: SegmentedControlProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? "default" : "muted";
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            disabled={option.disabled}
            feedback="fade"
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            {isSelected && <View style={styles.thumb} />}
            {option.icon && <Icon icon={option.icon} color={color} />}
            {!iconsOnly && (
              <Text variant="label" color={color} numberOfLines={1}>
                {option.label}
              </Text>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  track: {
    flexDirection: "row",
    borderRadius: theme.radius.md,
    backgroundColor: theme.colors.hover,
  },
  segment: {
    flexDirection: "row",
    flexGrow: 1,
    flexShrink: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: theme.spacing[1.5],
    minHeight: theme.sizes.control,
    minWidth: theme.sizes.control,
    paddingHorizontal: theme.spacing[3],
    borderRadius: theme.radius.md,
  },
  thumb: {
    position: "absolute",
    inset: 2,
    borderRadius: theme.radius.sm,
    borderWidth: 1,
    borderColor: theme.colors.borderStrong,
    backgroundColor: theme.colors.background,
  },
}));
