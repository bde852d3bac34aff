import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { SingleChoiceProps } from "./option";
import { Badge } from "./status/badge";
import { Text } from "./text";
import { Touchable } from "./touchable";

export function Tabs<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SingleChoiceProps<Value>): ReactNode {
  return (
    <View role="tablist" aria-label={label} style={styles.list}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            disabled={option.disabled}
            onPress={() => onChange(option.value)}
            style={styles.tab}
          >
            <Text variant="label" color={isSelected ? "default" : "muted"} numberOfLines={1}>
              {option.label}
            </Text>
            <Badge count={option.badgeCount ?? 0} />
            {isSelected && <View style={styles.indicator} />}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  list: {
    flexDirection: "row",
    paddingHorizontal: theme.spacing[1],
    borderBottomWidth: 1,
    borderColor: theme.colors.border,
  },
  tab: {
    flexDirection: "row",
    flexGrow: { xs: 1, md: 0 },
    flexShrink: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: theme.spacing[1.5],
    minHeight: theme.sizes.touchTarget,
    paddingHorizontal: theme.spacing[3],
  },
  indicator: {
    position: "absolute",
    left: theme.spacing[3],
    right: theme.spacing[3],
    bottom: -1,
    height: 2,
    backgroundColor: theme.colors.accentText,
  },
}));
