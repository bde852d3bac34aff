import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { SingleChoiceProps } from "../option";
import { ChoiceRow } from "./choice-row";
import { Field, type FieldProps } from "./field";

export function RadioGroup<Value extends string | number>({
  options,
  value,
  onChange,
  ...field
}: SingleChoiceProps<Value> & FieldProps): ReactNode {
  return (
    <Field {...field}>
      <View role="radiogroup" aria-label={field.label}>
        {options.map((option) => (
          <ChoiceRow
            key={option.value}
            role="radio"
            label={option.label}
            description={option.description}
            disabled={option.disabled}
            value={option.value === value}
            onChange={() => onChange(option.value)}
            indicator={<View style={[styles.circle, option.value === value && styles.checked]} />}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create((theme) => ({
  circle: {
    width: 20,
    height: 20,
    borderWidth: 1,
    borderRadius: theme.radius.full,
    borderColor: theme.colors.borderInput,
  },
  checked: {
    borderWidth: 6,
    borderColor: theme.colors.accent,
    backgroundColor: theme.colors.onAccent,
  },
}));
