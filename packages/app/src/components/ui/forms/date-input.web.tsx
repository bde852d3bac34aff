import type { CSSProperties, ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { tokens } from "@/styles/tokens";
import { Text } from "../text";
import type { DateInputProps } from "./date-input";
import { useImmediateText } from "./use-immediate-text";

const inputStyle: CSSProperties = {
  flex: 1,
  minWidth: 0,
  padding: `0 ${tokens.spacing[3]}px`,
  border: 0,
  borderRadius: tokens.radius.md - 1,
  outlineOffset: 0,
  background: "none",
  color: "inherit",
  font: "inherit",
};

export function DateInput({ label, value, onChange, minimumDate }: DateInputProps): ReactNode {
  const text = useImmediateText(value ?? "", (date) => onChange(date || null));
  return (
    <Text color={value ? "default" : "muted"} style={styles.container}>
      <input
        type="date"
        aria-label={label}
        value={text.value}
        min={minimumDate}
        // Without a maximum, browsers accept six-digit years.
        max="9999-12-31"
        onChange={(event) => text.onChangeText(event.target.value)}
        style={inputStyle}
      />
    </Text>
  );
}

const styles = StyleSheet.create({ container: { display: "flex", flex: 1, alignSelf: "stretch" } });
